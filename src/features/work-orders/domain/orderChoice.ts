import type { User, WorkOrder } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';

/** A person's orders with the likeliest first: the one last worked on, then open before closed, newest first. */
export function likeliestOrders(roster: Roster, me: User, lastWorkedOn: string | null = null): WorkOrder[] {
  const rank = (order: WorkOrder): number => (order.status === 'closed' ? 2 : order.id === lastWorkedOn ? 0 : 1);
  return roster
    .ordersOf(me.id)
    .sort((a, b) => rank(a) - rank(b) || Date.parse(b.created_at) - Date.parse(a.created_at));
}
