import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import { localNoon, spellDay, type Day } from '../../../domain/days';
import type { User, WorkOrder } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';

export interface ArchiveFilter {
  status: 'approved' | 'archived';
  /** The log was approved, or corrected after approval, on a day from `from` to `to`. Either end may be open. */
  from: Day | null;
  to: Day | null;
}

export type FilterParams = { from?: string; to?: string; status?: string };

const dayParam = z.iso.date().nullable().catch(null);

/** Only administrators reach archived logs, whatever an address says. */
export function filterFrom({ from, to, status }: FilterParams, me: User): ArchiveFilter {
  return {
    status: status === 'archived' && me.role === 'admin' ? 'archived' : 'approved',
    from: dayParam.parse(from),
    to: dayParam.parse(to),
  };
}

export function paramsOf({ from, to, status }: ArchiveFilter): FilterParams {
  return { from: from ?? undefined, to: to ?? undefined, status: status === 'approved' ? undefined : status };
}

export function periodProblem({ from, to }: ArchiveFilter): string | undefined {
  return from !== null && to !== null && to < from ? 'The last day is before the first' : undefined;
}

export function spellPeriod({ from, to }: ArchiveFilter): string | null {
  if (from === null) {
    return to === null ? null : `Until ${spellDay(to)}`;
  }
  return to === null ? `From ${spellDay(from)}` : `${spellDay(from)} to ${spellDay(to)}`;
}

/** The period as instants that compare as text, `since` included and `before` not. Days are this device's. */
export function periodBounds({ from, to }: ArchiveFilter): { since: string; before: string } {
  const dawn = (day: Day, later: number): string => startOfDay(addDays(localNoon(day), later)).toISOString();
  // An instant past the year 9999 is written with a leading "+", and would sort first.
  return { since: from === null ? '' : dawn(from, 0), before: to === null || to >= '9999' ? 'Z' : dawn(to, 1) };
}

/** A device also keeps the logs that its user once wrote or approved; billing's archive leaves those out. */
export function isInArchiveOf(me: User, roster: Roster, order: WorkOrder): boolean {
  return me.role !== 'billing' || roster.isAssigned(me.id, order.id);
}
