import { formatAmount } from '../../../domain/feet';
import { LIMITS } from '../../../domain/limits';
import type { LogSnapshot, Station } from '../../../domain/logContent';
import {
  readConduitCount,
  readConduitSize,
  readDepth,
  readFootage,
  readOffset,
  readStation,
  type Reading,
} from './readings';

export type RowField = keyof Station;
export type HeadField = Exclude<keyof LogSnapshot, 'stations'>;
/** `reason` belongs to a correction, not to the log. */
export type Field = RowField | HeadField | 'reason';

export const ROW_FIELDS: readonly RowField[] = ['station', 'depth_ft', 'offset_ft', 'direction', 'note'];
export const HEAD_FIELDS: readonly HeadField[] = [
  'work_order_id',
  'log_date',
  'notes',
  'conduit_size_in',
  'conduit_type',
  'conduit_count',
  'drilled_ft',
  'installed_ft',
];

export interface Measure {
  label: string;
  unit: string;
  read: (text: string) => Reading<string | number>;
}

/** The fields whose text is parsed. Any other is stored as it was typed or chosen. */
export const MEASURES = {
  station: { label: 'Station', unit: '', read: readStation },
  depth_ft: { label: 'Depth', unit: ' ft', read: readDepth },
  offset_ft: { label: 'Offset', unit: ' ft', read: readOffset },
  conduit_size_in: { label: 'Conduit size', unit: ' in', read: readConduitSize },
  conduit_count: { label: 'Conduit count', unit: '', read: readConduitCount },
  drilled_ft: { label: 'Drilled ft', unit: ' ft', read: readFootage },
  installed_ft: { label: 'Installed ft', unit: ' ft', read: readFootage },
} satisfies Partial<Record<Field, Measure>>;
export type MeasuredField = keyof typeof MEASURES;

export function isMeasured(field: string): field is MeasuredField {
  return field in MEASURES;
}

export function readField(field: Field, text: string): Reading<string | number> {
  return isMeasured(field) ? MEASURES[field].read(text) : { value: text === '' ? null : text };
}

/** The plain spelling of readable text; unreadable text as it is. */
export function tidyText(field: Field, text: string): string {
  const { value, problem } = readField(field, text);
  return problem ? text : String(value ?? '');
}

/** `4'6" → 4.5 ft`, or null while the text means nothing. */
export function spellReading(field: MeasuredField, text: string): string | null {
  const { value } = readField(field, text);
  const meaning = `${value}${MEASURES[field].unit}`;
  return value === null ? null : String(value) === text.trim() ? meaning : `${text.trim()} → ${meaning}`;
}

export function lengthProblem(field: Field, text: string): string | undefined {
  const limit = field === 'notes' || field === 'reason' ? LIMITS.notes : LIMITS.shortText;
  return text.length > limit
    ? `At most ${formatAmount(limit)} characters fit here. That made ${formatAmount(text.length)}, so it was not added`
    : undefined;
}
