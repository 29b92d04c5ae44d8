import type { User, WorkOrder } from '../../../domain/directory';
import { formatFeet, fromHundredths } from '../../../domain/feet';
import { counted } from '../../../domain/plural';
import { byText, type Roster } from '../../../domain/Roster';
import { matching } from '../../../domain/search';
import { isInArchiveOf } from './archiveFilter';

/** Footage is in hundredths of a foot, so that sums are exact. */
export interface Tally {
  logs: number;
  drilled: number;
  installed: number;
}

export interface ArchiveRow {
  id: string;
  level: 'company' | 'division' | 'order';
  name: string;
  tally: Tally;
  /** The company and division that it sits under. */
  parents: string[];
}

export const NO_LOGS: Tally = { logs: 0, drilled: 0, installed: 0 };

export function spellTally({ logs, drilled, installed }: Tally): string {
  const feet = (hundredths: number): string => formatFeet(fromHundredths(hundredths)).replace(' ', '\u00a0');
  return `${counted(logs, 'log')} · ${feet(drilled)} drilled · ${feet(installed)} installed`;
}

function add(sum: Tally, tally: Tally): Tally {
  return {
    logs: sum.logs + tally.logs,
    drilled: sum.drilled + tally.drilled,
    installed: sum.installed + tally.installed,
  };
}

function grouped(orders: readonly WorkOrder[], key: 'company_id' | 'division_id'): Map<string, WorkOrder[]> {
  const groups = new Map<string, WorkOrder[]>();
  for (const order of orders) {
    const group = groups.get(order[key]) ?? [];
    group.push(order);
    groups.set(order[key], group);
  }
  return groups;
}

/** Company, then its divisions, each with its work orders: only those with logs that the search finds. */
export function archiveTree(
  me: User,
  roster: Roster,
  tallies: ReadonlyMap<string, Tally>,
  search: string,
): ArchiveRow[] {
  const companyName = (id: string): string => roster.companies.get(id)?.name ?? 'Unknown company';
  const divisionName = (id: string): string => roster.divisions.get(id)?.name ?? 'Unknown division';
  const tallyOf = (orders: WorkOrder[]): Tally => orders.map(({ id }) => tallies.get(id) ?? NO_LOGS).reduce(add);
  const found = matching(
    [...roster.workOrders.values()].filter(order => tallies.has(order.id) && isInArchiveOf(me, roster, order)),
    search,
    order => `${order.number} ${order.job_name} ${companyName(order.company_id)} ${divisionName(order.division_id)}`,
  );
  const rows: ArchiveRow[] = [];
  for (const [company, ofCompany] of [...grouped(found, 'company_id')].sort(byText(([id]) => companyName(id)))) {
    rows.push({ id: company, level: 'company', name: companyName(company), tally: tallyOf(ofCompany), parents: [] });
    for (const [division, orders] of [...grouped(ofCompany, 'division_id')].sort(byText(([id]) => divisionName(id)))) {
      const name = divisionName(division);
      rows.push({ id: division, level: 'division', name, tally: tallyOf(orders), parents: [company] });
      for (const order of orders) {
        const label = roster.orderLabel(order.id);
        rows.push({ id: order.id, level: 'order', name: label, tally: tallyOf([order]), parents: [company, division] });
      }
    }
  }
  return rows;
}
