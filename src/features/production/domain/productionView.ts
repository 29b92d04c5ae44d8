import { z } from 'zod';
import type { Day } from '../../../domain/days';
import type { Roster } from '../../../domain/Roster';
import { periodAround, type DayRange } from './dayRange';
import { SIDE_GROUPS, type LogGroup } from './logGroups';

export const SORT_COLUMNS = ['name', 'logs', 'drilled', 'installed', 'days', 'rate', 'change'] as const;
export type SortColumn = (typeof SORT_COLUMNS)[number];

export const FILTERS = ['worker', 'supervisor', 'company', 'division', 'order'] as const;
export type Filter = (typeof FILTERS)[number];

export const FILTER_LABELS: Record<Filter, string> = {
  worker: 'Worker',
  supervisor: 'Supervisor',
  company: 'Company',
  division: 'Division',
  order: 'Work order',
};

/** Everything that decides what Production shows. Each filter holds an id. */
export interface ProductionView extends DayRange, Partial<Record<Filter, string>> {
  by: 'worker' | 'supervisor';
  /** Archived logs count too. */
  archived: boolean;
  sort: SortColumn;
  dir: 'asc' | 'desc';
  /** Which logs the detail screen breaks down. */
  show: LogGroup;
}

export type ViewParams = Record<string, string | undefined>;

export interface ParsedView {
  /** With a default in place of whatever could not be read. */
  view: ProductionView;
  /** While either is set, `view` is not what was asked for, and no totals are shown. */
  rangeProblem?: string;
  linkProblem?: string;
}

const DEFAULTS = { by: 'worker', archived: false, sort: 'drilled', dir: 'desc', show: 'counted' } as const;
const daySchema = z.iso.date();

export function thisWeek(today: Day): ProductionView {
  return { ...DEFAULTS, ...periodAround('week', today) };
}

function knownFor(filter: Filter, { users, companies, divisions, workOrders }: Roster): Map<string, unknown> {
  return { worker: users, supervisor: users, company: companies, division: divisions, order: workOrders }[filter];
}

function readRange(params: ViewParams, usual: DayRange): [DayRange, string?] {
  if (params.from === undefined && params.to === undefined) {
    return [usual];
  }
  const [from, to] = [daySchema.safeParse(params.from).data, daySchema.safeParse(params.to).data];
  if (!from || !to) {
    const range = { from: from ?? to ?? usual.from, to: to ?? from ?? usual.to };
    return [range, `The ${from ? 'end' : 'start'} date is missing or is not a real day. Choose both dates.`];
  }
  return from > to ? [{ from, to }, 'The start date is after the end date. Change one of them.'] : [{ from, to }];
}

/** Reads a view from a route's parameters, which in a browser anyone may have typed. */
export function parseView(params: ViewParams, today: Day, roster: Roster): ParsedView {
  const problems: string[] = [];
  const oneOf = <Value extends string>(name: string, values: readonly Value[]): Value | undefined => {
    const value = values.find(allowed => allowed === String(params[name]).toLowerCase());
    if (params[name] && !value) {
      problems.push(`“${name}” must be one of: ${values.join(', ')}.`);
    }
    return value;
  };
  const [range, rangeProblem] = readRange(params, periodAround('week', today));
  const view: ProductionView = {
    ...range,
    by: oneOf('by', ['worker', 'supervisor']) ?? DEFAULTS.by,
    archived: oneOf('archived', ['true', 'false']) === 'true',
    sort: oneOf('sort', SORT_COLUMNS) ?? DEFAULTS.sort,
    dir: oneOf('dir', ['asc', 'desc']) ?? DEFAULTS.dir,
    show: oneOf('show', ['counted', ...SIDE_GROUPS]) ?? DEFAULTS.show,
  };
  for (const filter of FILTERS.filter(name => params[name])) {
    const id = String(params[filter]).toLowerCase();
    if (knownFor(filter, roster).has(id)) {
      view[filter] = id;
    } else {
      problems.push(`It names a ${FILTER_LABELS[filter].toLowerCase()} that this device does not know.`);
    }
  }
  return { view, rangeProblem, linkProblem: problems.join(' ') || undefined };
}

/** The dates and `by` are always named, so that a copied link shows the same thing next week. */
export function viewParams(view: ProductionView): ViewParams {
  const params: ViewParams = { from: view.from, to: view.to, by: view.by };
  for (const name of [...FILTERS, 'archived', 'sort', 'dir', 'show'] as const) {
    const usual: unknown = (DEFAULTS as Partial<ProductionView>)[name];
    if (view[name] !== usual) {
      params[name] = String(view[name]);
    }
  }
  return params;
}

/** A second tap on a column turns its order round. */
export function sortedBy(view: ProductionView, sort: SortColumn): Pick<ProductionView, 'sort' | 'dir'> {
  const ascending = sort === view.sort ? view.dir === 'desc' : sort === 'name';
  return { sort, dir: ascending ? 'asc' : 'desc' };
}
