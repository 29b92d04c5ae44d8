import type { User, WorkOrder } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';

/** The likeliest first: the order last worked on, then open before closed, the latest assignment first. */
export function likeliestOrders(roster: Roster, me: User, lastWorkedOn: string | null = null): WorkOrder[] {
  const rank = (order: WorkOrder): number => (order.status === 'closed' ? 2 : order.id === lastWorkedOn ? 0 : 1);
  const orders = roster.latestOrdersOf(me.id);
  return [0, 1, 2].flatMap(place => orders.filter(order => rank(order) === place));
}
