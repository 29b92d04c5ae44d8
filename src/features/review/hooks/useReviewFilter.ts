import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import type { LogFilter } from '../../bore-logs';

/** The logs that await this user's review, oldest first. */
export function useReviewFilter(): LogFilter {
  const { me, roster } = useSignedIn();
  const supervised = me.role === 'supervisor' ? roster.ordersOf(me.id) : [];
  return { statuses: ['submitted'], workOrderIds: supervised.map(order => order.id), order: 'longest-waiting' };
}
