import type { LogContent } from '../../../domain/logContent';
import { HEAD_FIELDS, ROW_FIELDS, type Field, type HeadField, type RowField } from './fields';

export type FormHead = Record<HeadField | 'reason', string>;

export interface FormRow extends Record<RowField, string> {
  /** Stays with the row wherever it moves. */
  key: number;
  /** The editor filled it in, and nothing but its depth has been typed since. */
  suggested: boolean;
}

/** A log as the text in its fields. Never changed in place. */
export interface LogForm {
  head: FormHead;
  order: readonly number[];
  rows: Readonly<Record<number, FormRow>>;
  nextKey: number;
}

/** Names a place in the form, whatever moves around it: "drilled_ft", "depth_ft@7", or "stations" for the table. */
export type Cell = string;

export function cellOf(field: RowField, rowKey: number): Cell {
  return `${field}@${rowKey}`;
}

export function placeOf(cell: Cell): { field: Field; rowKey: number | null } {
  // Every drawn cell asks this several times for each key, and `split` is slow.
  const at = cell.indexOf('@');
  return at === -1
    ? { field: cell as Field, rowKey: null }
    : { field: cell.slice(0, at) as Field, rowKey: Number(cell.slice(at + 1)) };
}

/** The cell that a path such as "stations.3.depth_ft" points at now. */
export function cellAtPath(form: LogForm, path: string): Cell {
  const [name = path, index, field = 'station'] = path.split('.');
  const rowKey = form.order[Number(index)];
  return name === 'stations' && rowKey !== undefined ? cellOf(field as RowField, rowKey) : name;
}

export function textAt(form: LogForm, cell: Cell): string {
  const { field, rowKey } = placeOf(cell);
  return (rowKey === null ? form.head[field as HeadField] : form.rows[rowKey]?.[field as RowField]) ?? '';
}

export function blankRow(key: number): FormRow {
  return { key, suggested: true, station: '', depth_ft: '', offset_ft: '', direction: '', note: '' };
}

export function rowsOf(form: LogForm, keys: readonly number[] = form.order): FormRow[] {
  return keys.map(key => form.rows[key] as FormRow);
}

/** It holds nothing that a person typed. */
export function isSpare(row: FormRow): boolean {
  return row.suggested ? row.depth_ft.trim() === '' : ROW_FIELDS.every(field => row[field].trim() === '');
}

/** How many rows belong to the log. Spare rows at the end are only an offer. */
export function keptCount({ order, rows }: LogForm): number {
  let count = order.length;
  while (count > 0 && isSpare(rows[order[count - 1] as number] as FormRow)) {
    count--;
  }
  return count;
}

function textsOf<Name extends Field>(
  fields: readonly Name[],
  values: Record<Name, string | number | null>,
  typedAt: (field: Name) => string | undefined,
): Record<Name, string> {
  const entries = fields.map(field => [field, typedAt(field) ?? String(values[field] ?? '')]);
  return Object.fromEntries(entries) as Record<Name, string>;
}

export function formOf(content: LogContent): LogForm {
  const typedRows = content.stations.map((station, key) => ({
    key,
    suggested: false,
    ...textsOf(ROW_FIELDS, station, field => content.typed[`stations.${key}.${field}`]),
  }));
  const rows = typedRows.length > 0 ? typedRows : [blankRow(0)];
  return {
    head: { ...textsOf(HEAD_FIELDS, content, field => content.typed[field]), reason: '' },
    order: rows.map(row => row.key),
    rows: { ...rows },
    nextKey: rows.length,
  };
}
