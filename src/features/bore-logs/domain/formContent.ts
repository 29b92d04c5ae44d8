import type { LogContent, LogSnapshot, Station } from '../../../domain/logContent';
import { stationSpan } from '../../../domain/stationing';
import { findProblems, reasonSchema, stationProblems } from '../../../domain/validation';
import { HEAD_FIELDS, readField, ROW_FIELDS, type Field } from './fields';
import { cellOf, keptCount, placeOf, rowsOf, type Cell, type FormHead, type FormRow, type LogForm } from './logForm';

type ByField = Partial<Record<Field, string>>;

interface Understood<Values> {
  values: Values;
  /** The text that did not parse. */
  typed: ByField;
  problems: ByField;
}

function understand<Name extends Field, Values>(
  fields: readonly Name[],
  texts: Record<Name, string>,
  check: (values: Values) => ByField,
): Understood<Values> {
  const readings = fields.map(field => ({ field, ...readField(field, texts[field]) }));
  const values = Object.fromEntries(readings.map(({ field, value }) => [field, value])) as Values;
  const understood: Understood<Values> = { values, typed: {}, problems: check(values) };
  for (const { field, problem } of readings.filter(reading => reading.problem)) {
    understood.typed[field] = texts[field];
    understood.problems[field] = problem;
  }
  return understood;
}

/** A keystroke replaces one row or the head, so everything else is parsed only once. */
function remembered<Part extends object, Result>(work: (part: Part) => Result): (part: Part) => Result {
  const results = new WeakMap<Part, Result>();
  return part => results.get(part) ?? (results.set(part, work(part)).get(part) as Result);
}

export const readRow = remembered((row: FormRow) => understand(ROW_FIELDS, row, stationProblems));

export const readHead = remembered((head: FormHead) =>
  understand(HEAD_FIELDS, head, (values: Omit<LogSnapshot, 'stations'>) => ({
    ...findProblems({ ...values, stations: [], typed: {} }),
    reason: reasonSchema.safeParse(head.reason).error?.issues[0]?.message,
  })),
);

function keptRows(form: LogForm): FormRow[] {
  return rowsOf(form, form.order.slice(0, keptCount(form)));
}

export function stationsOf(form: LogForm): Station[] {
  return keptRows(form).map(row => readRow(row).values);
}

export function contentOfForm(form: LogForm): LogContent {
  const head = readHead(form.head);
  const typed: LogContent['typed'] = { ...head.typed };
  const stations = keptRows(form).map((row, index) => {
    const understood = readRow(row);
    for (const [field, text] of Object.entries(understood.typed)) {
      typed[`stations.${index}.${field}`] = text;
    }
    return understood.values;
  });
  return { ...head.values, stations, typed };
}

/** What is wrong at one cell, blank or not. */
export function problemAt(form: LogForm, cell: Cell): string | undefined {
  const { field, rowKey } = placeOf(cell);
  if (rowKey === null) {
    return cell === 'stations' && keptCount(form) > 0 ? undefined : readHead(form.head).problems[field];
  }
  const row = form.rows[rowKey];
  const problem = row && readRow(row).problems[field];
  return problem && form.order.lastIndexOf(rowKey) < keptCount(form) ? problem : undefined;
}

/** From the top of the form. */
export function firstFaultyCell(form: LogForm): Cell | undefined {
  const cells = [
    'work_order_id',
    'log_date',
    'stations',
    ...keptRows(form).flatMap(row => ROW_FIELDS.map(field => cellOf(field, row.key))),
    ...HEAD_FIELDS,
  ];
  return cells.find(cell => problemAt(form, cell));
}

/** The feet between the first and last rows, if both are readable. */
export function spanFeet(form: LogForm): number | null {
  const count = keptCount(form);
  const ends = count < 2 ? [] : rowsOf(form, [form.order[0] as number, form.order[count - 1] as number]);
  const span = stationSpan(ends.map(row => readRow(row).values));
  return span && span.from !== span.to ? Math.abs(span.to - span.from) : null;
}
