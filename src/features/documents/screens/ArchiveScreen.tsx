import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkCard, ListPage, SearchField } from '../../../components';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { SYNC } from '../../../infrastructure/tokens';
import { ArchiveBranch } from '../components/ArchiveBranch';
import { ArchiveEmpty } from '../components/ArchiveEmpty';
import { ArchiveFilters } from '../components/ArchiveFilters';
import { paramsOf } from '../domain/archiveFilter';
import { spellTally, type ArchiveRow } from '../domain/archiveTree';
import { useArchive } from '../hooks/useArchive';

export function ArchiveScreen(): ReactElement {
  const navigator = useNavigator();
  const sync = useService(SYNC);
  const { query, rows, search, setSearch, filter, setFilter, folded, toggle } = useArchive();
  const renderRow = (row: ArchiveRow): ReactElement =>
    row.level === 'order' ? (
      <View className="ml-5">
        <LinkCard
          title={row.name}
          detail={spellTally(row.tally)}
          onPress={() => navigator.navigate('ArchiveOrder', { id: row.id, ...paramsOf(filter) })}
        />
      </View>
    ) : (
      <ArchiveBranch row={row} open={!folded.includes(row.id)} onPress={() => toggle(row.id)} />
    );
  return (
    <ListPage
      title="Records archive"
      subtitle={filter.status === 'approved' ? 'Approved logs and their PDFs' : 'Archived logs and their PDFs'}
      rows={rows}
      keyOf={row => `${row.parents.join()}/${row.id}`}
      renderRow={renderRow}
      empty={<ArchiveEmpty query={query} filter={filter} search={search} />}
      onRefresh={() => sync.retryNow()}
    >
      <SearchField
        label="Search the archive"
        placeholder="Work order, job or company"
        value={search}
        onChangeText={setSearch}
      />
      <ArchiveFilters filter={filter} onChange={setFilter} />
    </ListPage>
  );
}
