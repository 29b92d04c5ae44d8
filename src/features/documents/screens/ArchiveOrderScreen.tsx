import type { ReactElement } from 'react';
import { AppText, ArchiveIcon, EmptyState, FirstSyncUnfinished, ListPage, Page } from '../../../components';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { SYNC } from '../../../infrastructure/tokens';
import { ArchiveEmpty } from '../components/ArchiveEmpty';
import { ArchiveFilters } from '../components/ArchiveFilters';
import { ArchiveLogCard } from '../components/ArchiveLogCard';
import { ZipBar } from '../components/ZipBar';
import { spellTally } from '../domain/archiveTree';
import { useArchiveOrder } from '../hooks/useArchiveOrder';

export function ArchiveOrderScreen(): ReactElement {
  const sync = useService(SYNC);
  const synced = useFirstSyncDone();
  const { order, filter, setFilter, tally, query, loadMore, zip } = useArchiveOrder();
  if (!order) {
    const missing = (
      <EmptyState
        glyph={ArchiveIcon}
        title="This work order is not in your archive"
        detail="Ask an administrator to assign it to you."
      />
    );
    return <Page title="Records archive">{synced ? missing : <FirstSyncUnfinished />}</Page>;
  }
  const logs = query.data ?? [];
  return (
    <ListPage
      title={order.number}
      subtitle={order.job_name}
      rows={logs}
      keyOf={log => log.id}
      renderRow={log => <ArchiveLogCard log={log} />}
      empty={<ArchiveEmpty query={query} filter={filter} />}
      footer={logs.length > 0 ? <ZipBar zip={zip} /> : undefined}
      onEndReached={loadMore}
      onRefresh={() => sync.retryNow()}
    >
      <ArchiveFilters filter={filter} onChange={setFilter} />
      {tally && <AppText variant="label">{spellTally(tally)}</AppText>}
    </ListPage>
  );
}
