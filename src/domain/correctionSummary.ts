import { spellDay } from './days';
import { formatAmount, formatFeet } from './feet';
import type { LogSnapshot, Station } from './logContent';

export interface Change {
  label: string;
  from: string;
  to: string;
}

type Spelling<Subject> = [label: string, spell: (subject: Subject) => string];

const NOTHING = '—';

const LOG_FIELDS: Spelling<LogSnapshot>[] = [
  ['Date', log => spellDay(log.log_date)],
  ['Drilled ft', log => formatAmount(log.drilled_ft)],
  ['Installed ft', log => formatAmount(log.installed_ft)],
  ['Conduit size in', log => formatAmount(log.conduit_size_in)],
  ['Conduit type', log => log.conduit_type || NOTHING],
  ['Conduit count', log => formatAmount(log.conduit_count)],
  ['Notes', log => log.notes || NOTHING],
];

const ROW_FIELDS: Spelling<Station>[] = [
  ['Depth ft', row => formatAmount(row.depth_ft)],
  ['Offset ft', row => formatAmount(row.offset_ft)],
  ['Direction', row => row.direction ?? NOTHING],
  ['Note', row => row.note || NOTHING],
];

function differences<Subject>(fields: Spelling<Subject>[], before: Subject, after: Subject): Change[] {
  return fields
    .map(([label, spell]) => ({ label, from: spell(before), to: spell(after) }))
    .filter(change => change.from !== change.to);
}

function stationOf(row: Station): string {
  return row.station ?? NOTHING;
}

function spellRow(row: Station): string {
  const offset = row.offset_ft === null ? null : `offset ${formatFeet(row.offset_ft)}`;
  return [`depth ${formatFeet(row.depth_ft)}`, offset, row.direction, row.note].filter(Boolean).join(', ');
}

/**
 * For each row of `after`, the index that it had in `before`. Rows have no ids, so they are known by
 * being untouched, then by their station, then by standing where an unclaimed row stood.
 */
function traceRows(before: Station[], after: Station[]): (number | undefined)[] {
  const origins: (number | undefined)[] = after.map(() => undefined);
  const unclaimed = new Set(before.keys());
  const claim = (index: number, origin: number | undefined): void => {
    if (origin !== undefined && unclaimed.delete(origin)) {
      origins[index] = origin;
    }
  };
  for (const keyOf of [(row: Station): string => `${stationOf(row)} ${spellRow(row)}`, stationOf]) {
    const candidates = new Map<string, number[]>();
    before.forEach((row, origin) => {
      if (unclaimed.has(origin)) {
        const key = keyOf(row);
        candidates.set(key, [...(candidates.get(key) ?? []), origin]);
      }
    });
    after.forEach((row, index) => origins[index] ?? claim(index, candidates.get(keyOf(row))?.shift()));
  }
  after.forEach((_, index) => origins[index] ?? claim(index, (origins[index - 1] ?? -1) + 1));
  return origins;
}

/** One change for any reordering, naming only the stretch of rows that it touched. */
function orderChange(before: Station[], origins: number[]): Change[] {
  const sorted = [...origins].sort((a, b) => a - b);
  const moved = origins.map((origin, index) => origin !== sorted[index]);
  const spell = (order: number[]): string =>
    order
      .slice(moved.indexOf(true), moved.lastIndexOf(true) + 1)
      .map(origin => before[origin]?.station)
      .join(', ');
  return moved.includes(true) ? [{ label: 'Station order', from: spell(sorted), to: spell(origins) }] : [];
}

function stationChanges(before: Station[], after: Station[]): Change[] {
  const origins = traceRows(before, after);
  const kept = new Set(origins.filter(origin => origin !== undefined));
  const changedOrAdded = after.flatMap((row, index): Change[] => {
    const was = before[origins[index] ?? -1];
    if (!was) {
      return [{ label: `Station ${stationOf(row)} added`, from: NOTHING, to: spellRow(row) }];
    }
    return [
      ...differences([['Station', stationOf]], was, row),
      ...differences(ROW_FIELDS, was, row).map(change => ({
        ...change,
        label: `${change.label} at ${stationOf(row)}`,
      })),
    ];
  });
  const removed = before
    .filter((_, origin) => !kept.has(origin))
    .map(row => ({ label: `Station ${stationOf(row)} removed`, from: spellRow(row), to: NOTHING }));
  return [...changedOrAdded, ...removed, ...orderChange(before, [...kept])];
}

/** What a correction changed, in the words that the history, the PDF and spreadsheets all use. */
export function describeChanges(
  before: LogSnapshot,
  after: LogSnapshot,
  orderNumberOf?: (workOrderId: string) => string | undefined,
): Change[] {
  const numberOf = (log: LogSnapshot): string | undefined => orderNumberOf?.(log.work_order_id ?? '');
  const move = {
    label: 'Work order',
    from: numberOf(before) ?? 'Previous work order',
    to: numberOf(after) ?? 'Another work order',
  };
  return [
    ...(before.work_order_id === after.work_order_id ? [] : [move]),
    ...differences(LOG_FIELDS, before, after),
    ...stationChanges(before.stations, after.stations),
  ];
}

/** "Drilled ft: 400 → 420". */
export function spellChange({ label, from, to }: Change): string {
  return `${label}: ${from} → ${to}`;
}
