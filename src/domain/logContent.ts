import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { idSchema } from './directory';
import { LIMITS } from './limits';

export const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Direction = (typeof DIRECTIONS)[number];

function boundedText(limit: number): z.ZodString {
  return z.string('Must be text').max(limit, `At most ${limit.toLocaleString('en-US')} characters`);
}

const amount = z
  .number('Must be a number')
  .min(-LIMITS.magnitude, 'That number is too large')
  .max(LIMITS.magnitude, 'That number is too large')
  .nullable();
const shortText = boundedText(LIMITS.shortText).nullable();

export const stationSchema = z.object({
  station: shortText.default(null),
  depth_ft: amount.default(null),
  offset_ft: amount.default(null),
  direction: z
    .enum(DIRECTIONS, `One of ${DIRECTIONS.join(', ')}`)
    .nullable()
    .default(null),
  note: shortText.default(null),
});
export type Station = z.infer<typeof stationSchema>;

/** What a correction may change. Only shape and size are checked; `validation.ts` has the rest. */
export const measuredFields = {
  work_order_id: idSchema.nullable(),
  log_date: z.iso.date('Must be a real day, as YYYY-MM-DD').nullable(),
  drilled_ft: amount,
  installed_ft: amount,
  conduit_size_in: amount,
  conduit_type: shortText,
  conduit_count: amount,
  notes: boundedText(LIMITS.notes).nullable(),
  // The length is checked first, so that an oversized list is refused without reading its rows.
  stations: z
    .array(z.unknown(), 'Must be a list')
    .max(LIMITS.stations, 'At most 2,000 stations in one log')
    .pipe(z.array(stationSchema)),
};
export const snapshotSchema = z.object(measuredFields);
export type LogSnapshot = z.infer<typeof snapshotSchema>;

export const logContentSchema = z.object({
  work_order_id: measuredFields.work_order_id.default(null),
  log_date: measuredFields.log_date.default(null),
  drilled_ft: amount.default(null),
  installed_ft: amount.default(null),
  conduit_size_in: amount.default(null),
  conduit_type: shortText.default(null),
  conduit_count: amount.default(null),
  notes: measuredFields.notes.default(null),
  stations: measuredFields.stations.default([]),
  /** Text that did not parse, by field path ("stations.3.depth_ft"). Its field is null. */
  typed: z
    .record(z.string(), z.unknown())
    .refine(typed => Object.keys(typed).length <= LIMITS.stations * 4, 'Too many entries')
    .pipe(z.record(z.string().max(40), boundedText(LIMITS.shortText)))
    .default({}),
});
/** Everything that an author types. */
export type LogContent = z.infer<typeof logContentSchema>;

export function snapshotOf(log: LogSnapshot): LogSnapshot {
  return {
    work_order_id: log.work_order_id,
    log_date: log.log_date,
    drilled_ft: log.drilled_ft,
    installed_ft: log.installed_ft,
    conduit_size_in: log.conduit_size_in,
    conduit_type: log.conduit_type,
    conduit_count: log.conduit_count,
    notes: log.notes,
    stations: log.stations,
  };
}

export function contentOf(log: LogContent): LogContent {
  return { ...snapshotOf(log), typed: log.typed };
}

export function sameContent(a: LogContent, b: LogContent): boolean {
  return isEqual(contentOf(a), contentOf(b));
}

/** The fields of `after` that differ from `before`. */
export function changedFields(before: LogSnapshot, after: LogSnapshot): Partial<LogSnapshot> {
  const entries = Object.entries(snapshotOf(after));
  return Object.fromEntries(entries.filter(([field, value]) => !isEqual(value, before[field as keyof LogSnapshot])));
}
