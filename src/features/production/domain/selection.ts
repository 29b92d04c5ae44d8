import type { User, WorkOrder } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';
import type { DayRange } from './dayRange';
import type { ProductionView } from './productionView';

export interface Viewer {
  me: Pick<User, 'id' | 'role'>;
  roster: Roster;
}

export interface Supervision {
  userId: string;
  /** The work orders that they are assigned to now. */
  orderIds: string[];
}

/** Which logs a view is about, whatever their status. Every part that is given must match. */
export interface Selection extends DayRange {
  countArchived: boolean;
  authorId?: string;
  orderIds?: string[];
  /** Logs that this person approved, and logs on their orders that nobody has approved. */
  approver?: Supervision;
  /** Logs on this person's orders, and logs that they approved anywhere. */
  scope?: Supervision;
}

function supervisionOf(userId: string, roster: Roster): Supervision {
  return { userId, orderIds: roster.ordersOf(userId).map(order => order.id) };
}

export function matchingOrders(
  { company, division, order }: Pick<ProductionView, 'company' | 'division' | 'order'>,
  roster: Roster,
): WorkOrder[] {
  return [...roster.workOrders.values()].filter(
    ({ id, company_id, division_id }) =>
      (company ?? company_id) === company_id && (division ?? division_id) === division_id && (order ?? id) === id,
  );
}

export function seesCrews({ role }: Viewer['me']): boolean {
  return role === 'supervisor' || role === 'admin';
}

export function selectionFor(view: ProductionView, { me, roster }: Viewer): Selection {
  const narrowed = view.company ?? view.division ?? view.order;
  return {
    from: view.from,
    to: view.to,
    countArchived: view.archived,
    authorId: seesCrews(me) ? view.worker : me.id,
    orderIds: narrowed ? matchingOrders(view, roster).map(order => order.id) : undefined,
    approver: view.supervisor ? supervisionOf(view.supervisor, roster) : undefined,
    // Their device also holds logs that they wrote on orders they have left, which are not theirs to report on.
    scope: me.role === 'supervisor' ? supervisionOf(me.id, roster) : undefined,
  };
}
