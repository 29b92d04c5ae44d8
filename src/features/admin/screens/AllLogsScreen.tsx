import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ClipboardListIcon, EmptyState, SearchField } from '../../../components';
import { STATUSES } from '../../../domain/boreLog';
import { counted } from '../../../domain/plural';
import { matching } from '../../../domain/search';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator, useParams } from '../../../infrastructure/react/routes';
import { LogListPage, useLogCount, useLogList, type LogFilter } from '../../bore-logs';
import { useSyncOnFocus } from '../../sync';
import { orderWords } from '../domain/places';

export function AllLogsScreen(): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const asked = useParams<'AdminLogs'>()?.status;
  const status = STATUSES.find(known => known === asked);
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const filter: LogFilter = {
    statuses: status && [status],
    workOrderIds: searching
      ? matching([...roster.workOrders.values()], query, order => orderWords(roster, order)).map(order => order.id)
      : undefined,
  };
  const list = useLogList(filter);
  const count = useLogCount(filter);
  useSyncOnFocus();
  const empty =
    status || searching
      ? { title: 'Nothing matches', detail: 'Try another status or other words.' }
      : { title: 'No bore logs yet', detail: 'They show here once crews have synced them.' };
  return (
    <LogListPage
      title="All bore logs"
      subtitle={count === undefined ? ' ' : counted(count, 'log')}
      list={list}
      empty={<EmptyState glyph={ClipboardListIcon} {...empty} />}
    >
      <SearchField label="Search by work order" value={query} onChangeText={setQuery} />
      <View className="flex-row flex-wrap gap-2">
        {[undefined, ...STATUSES].map(choice => (
          <Chip
            key={choice ?? 'all'}
            label={choice ? choice.charAt(0).toUpperCase() + choice.slice(1) : 'All'}
            selected={choice === status}
            onPress={() => navigator.setParams({ status: choice })}
          />
        ))}
      </View>
    </LogListPage>
  );
}
