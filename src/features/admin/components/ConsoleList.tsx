import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import {
  Banner,
  EmptyState,
  ListPage,
  NeedsConnection,
  SearchField,
  SearchIcon,
  FirstSyncUnfinished,
} from '../../../components';
import { matching } from '../../../domain/search';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useFirstSyncDone, useIsOnline, useSyncActivity } from '../../../infrastructure/react/useDeviceState';
import { SYNC } from '../../../infrastructure/tokens';
import { useSyncOnFocus } from '../../sync';

/** A list this short is read faster than it is searched. */
const SHORT_LIST = 5;

export function StaleNotice(): ReactElement {
  const { problem } = useSyncActivity();
  return useIsOnline() && problem ? (
    <Banner tone="warning" title="This may be out of date" message={problem} />
  ) : (
    <NeedsConnection message="You can look, but changes need a connection." />
  );
}

type ListProps<Row> = Omit<ComponentProps<typeof ListPage<Row>>, 'keyOf' | 'onRefresh'>;

interface ConsoleListProps<Row> extends ListProps<Row> {
  searchLabel: string;
  textOf: (row: Row) => string;
  children?: ReactNode;
}

/** A console's page: a searchable list that says when it is loading, empty or out of date. */
export function ConsoleList<Row extends { id: string }>({
  rows,
  searchLabel,
  textOf,
  empty,
  children,
  ...page
}: ConsoleListProps<Row>): ReactElement {
  const sync = useService(SYNC);
  const ready = useFirstSyncDone();
  const [query, setQuery] = useState('');
  useSyncOnFocus();
  const noMatch = <EmptyState glyph={SearchIcon} title="Nothing matches" detail="Try fewer or other words." />;
  return (
    <ListPage
      {...page}
      rows={matching(rows, query, textOf)}
      keyOf={row => row.id}
      onRefresh={() => sync.retryNow()}
      empty={rows.length > 0 ? noMatch : ready ? empty : <FirstSyncUnfinished />}
    >
      <StaleNotice />
      {children}
      {(rows.length > SHORT_LIST || query !== '') && (
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      )}
    </ListPage>
  );
}
