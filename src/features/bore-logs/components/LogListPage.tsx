import type { ReactElement, ReactNode } from 'react';
import { FirstSyncUnfinished, ListPage, Unloaded, type PageFrameProps } from '../../../components';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { SYNC } from '../../../infrastructure/tokens';
import type { LogList } from '../hooks/useLogList';
import { LogCard } from './LogCard';

interface LogListPageProps extends PageFrameProps {
  list: LogList;
  /** Shown only once the list is known to be empty. */
  empty: ReactElement;
  withinOrder?: boolean;
  children?: ReactNode;
}

/** A page of log cards that reads more as it scrolls and syncs when it is pulled down. */
export function LogListPage({ list, empty, withinOrder, ...page }: LogListPageProps): ReactElement {
  const sync = useService(SYNC);
  const settled = useFirstSyncDone() ? empty : <FirstSyncUnfinished />;
  return (
    <ListPage
      rows={list.logs}
      keyOf={log => log.id}
      renderRow={log => <LogCard log={log} withinOrder={withinOrder} />}
      empty={list.loaded ? settled : <Unloaded query={list.query} />}
      onEndReached={list.loadMore}
      onRefresh={() => sync.retryNow()}
      {...page}
    />
  );
}
