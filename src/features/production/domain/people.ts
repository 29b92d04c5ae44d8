import type { User } from '../../../domain/directory';
import { byText, type Roster } from '../../../domain/Roster';
import type { ProductionView, SortColumn } from './productionView';
import { matchingOrders, seesCrews, type Viewer } from './selection';
import { addUp, dailyRate, NO_LOGS, type PersonTally, type Tally } from './tally';

export interface Figures extends Tally {
  days: number;
  rate: number | null;
  drilledBefore: number;
  change: number;
}

export interface PersonLabel {
  name: string;
  /** What tells two people of one name apart, and whether the account is disabled. Often empty. */
  note: string;
}

export interface PersonRow extends Figures, PersonLabel {
  id: string;
}

export function personLabeller(roster: Roster): (userId: string) => PersonLabel {
  const nameKey = (user: User): string => user.full_name.normalize().toLowerCase().split(/\s+/).join(' ').trim();
  const bearers = new Map<string, number>();
  roster.users.forEach(user => bearers.set(nameKey(user), (bearers.get(nameKey(user)) ?? 0) + 1));
  return userId => {
    const user = roster.users.get(userId);
    const ambiguous = !user || bearers.get(nameKey(user)) !== 1;
    const notes = [ambiguous && (user?.email ?? `ID ${userId.slice(-6)}`), user?.active === false && 'disabled'];
    return { name: roster.nameOf(userId), note: notes.filter(Boolean).join(', ') };
  };
}

export function spellPerson({ name, note }: PersonLabel): string {
  return note ? `${name} (${note})` : name;
}

/** Who is listed even with nothing: the person filtered for, or the active people on the orders in view. */
function expectedPeople(view: ProductionView, { me, roster }: Viewer): string[] {
  const only = seesCrews(me) ? view[view.by] : me.id;
  if (only) {
    return [only];
  }
  const onEveryOrder = [view.worker, view.supervisor, me.role === 'supervisor' ? me.id : undefined];
  return matchingOrders(view, roster)
    .filter(order => onEveryOrder.every(userId => !userId || roster.isAssigned(userId, order.id)))
    .flatMap(order => roster.assignmentsOn(order.id))
    .filter(({ role_on_order, user_id }) => role_on_order === view.by && roster.users.get(user_id)?.active)
    .map(assignment => assignment.user_id);
}

function figuresOf({ logs, drilled, installed }: Tally, days: number, drilledBefore: number): Figures {
  return {
    logs,
    drilled,
    installed,
    days,
    rate: dailyRate({ drilled, days }),
    drilledBefore,
    change: drilled - drilledBefore,
  };
}

/** Someone who drilled only in the period before is listed too, so that the changes add up to the total's. */
export function peopleRows(
  now: PersonTally[],
  before: PersonTally[],
  view: ProductionView,
  viewer: Viewer,
): PersonRow[] {
  const [current, previous] = [new Map(now.map(row => [row.key, row])), new Map(before.map(row => [row.key, row]))];
  const labelOf = personLabeller(viewer.roster);
  return [...new Set([...current.keys(), ...previous.keys(), ...expectedPeople(view, viewer)])].map(id => ({
    id,
    ...labelOf(id),
    ...figuresOf(current.get(id) ?? NO_LOGS, current.get(id)?.days ?? 0, previous.get(id)?.drilled ?? 0),
  }));
}

/** Its days are person-days: two people on one day make two. */
export function totalOf(rows: readonly Figures[]): Figures {
  const sum = (field: 'days' | 'drilledBefore'): number => rows.reduce((total, row) => total + row[field], 0);
  return figuresOf(addUp(rows), sum('days'), sum('drilledBefore'));
}

const byName = byText<PersonRow>(row => `${row.name} ${row.id}`);

export function sortPeople(
  rows: readonly PersonRow[],
  { sort, dir }: Pick<ProductionView, 'sort' | 'dir'>,
): PersonRow[] {
  const compare = (a: PersonRow, b: PersonRow): number =>
    sort === 'name' ? byName(a, b) : (a[sort] ?? -1) - (b[sort] ?? -1);
  return [...rows].sort((a, b) => (dir === 'asc' ? compare(a, b) : compare(b, a)) || byName(a, b));
}

export type FigureColumn = Exclude<SortColumn, 'name'>;
