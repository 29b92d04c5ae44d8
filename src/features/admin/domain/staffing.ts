import {
  ORDER_ROLES,
  type Assignment,
  type Division,
  type OrderRole,
  type User,
  type WorkOrder,
} from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';

/** A disabled supervisor cannot review, and so does not count. */
export function lacksSupervisor(roster: Roster, order: WorkOrder): boolean {
  const reviews = ({ role_on_order, user_id }: Assignment): boolean =>
    role_on_order === 'supervisor' && Boolean(roster.users.get(user_id)?.active);
  return order.status === 'open' && !roster.assignmentsOn(order.id).some(reviews);
}

export function divisionsOf(roster: Roster, companyId: string | null | undefined): Division[] {
  return [...roster.divisions.values()].filter(division => division.company_id === companyId);
}

export type CrewMember = User & { role: OrderRole };

/** Who may be on an order: active people other than administrators, and whoever is on it already. Those come first. */
export function candidatesFor(roster: Roster, orderId: string): CrewMember[] {
  const assigned = new Set(roster.assignmentsOn(orderId).map(assignment => assignment.user_id));
  const rank = (person: CrewMember): number =>
    ORDER_ROLES.indexOf(person.role) + (assigned.has(person.id) ? 0 : ORDER_ROLES.length);
  const people = [...roster.users.values()].filter(
    (user): user is CrewMember => user.role !== 'admin' && (user.active || assigned.has(user.id)),
  );
  // Hermes does not promise a stable sort, so the order by name is kept explicitly.
  return people
    .map((person, place) => ({ person, place }))
    .sort((a, b) => rank(a.person) - rank(b.person) || a.place - b.place)
    .map(({ person }) => person);
}

/** User id → on or off the order. Only what was ticked is held, so another administrator's changes are kept. */
export type CrewTicks = Record<string, boolean>;

export function crewAfter(roster: Roster, orderId: string, ticks: CrewTicks): CrewMember[] {
  return candidatesFor(roster, orderId).filter(({ id }) => ticks[id] ?? roster.isAssigned(id, orderId));
}
