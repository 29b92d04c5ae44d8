import type { WorkOrder } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { SYNC } from '../../../infrastructure/tokens';
import { useLogList, type ListedLog, type LogList } from '../../bore-logs';
import { likeliestOrders } from '../domain/orderChoice';

export interface Home {
  orders: WorkOrder[];
  /** The log that "Next bore" starts from. */
  lastBore: ListedLog | undefined;
  /** At most one of the user's logs, to tell whether they have any. */
  anyLog: LogList;
  firstSyncDone: boolean;
  refresh: () => Promise<void>;
}

export function useHome(): Home {
  const { me, roster } = useSignedIn();
  const sync = useService(SYNC);
  const [last] = useLogList({ authorId: me.id, statuses: ['submitted', 'approved', 'rejected'] }, 1).logs;
  return {
    orders: likeliestOrders(roster, me, last?.work_order_id),
    lastBore: last && roster.takesLogsFrom(me, last.work_order_id) ? last : undefined,
    anyLog: useLogList({ authorId: me.id }, 1),
    firstSyncDone: useFirstSyncDone(),
    refresh: () => sync.retryNow(),
  };
}
