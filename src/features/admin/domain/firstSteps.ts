import type { Roster } from '../../../domain/Roster';

export const FIRST_STEPS = ['company', 'division', 'crew', 'order'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

/** What a new server needs before anyone can record a log. Later deactivations do not bring the steps back. */
export function stepsDone(roster: Roster): Record<FirstStep, boolean> {
  return {
    company: roster.companies.size > 0,
    division: roster.divisions.size > 0,
    crew: [...roster.users.values()].some(user => user.role !== 'admin'),
    order: [...roster.workOrders.keys()].some(id => roster.assignmentsOn(id).length > 0),
  };
}
