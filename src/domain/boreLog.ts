import { z } from 'zod';
import { snapshotSchema, type LogContent } from './logContent';

export const STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'archived'] as const;
export type LogStatus = (typeof STATUSES)[number];

export const STATUS_ACTIONS = ['submit', 'approve', 'reject', 'archive'] as const;
export type StatusAction = (typeof STATUS_ACTIONS)[number];

export const logEventSchema = z.object({
  /** "deliver": an administrator sent in a disabled author's queued work. */
  action: z.enum([...STATUS_ACTIONS, 'deliver']),
  by: z.string(),
  at: z.string(),
  version: z.number(),
  reason: z.string().optional(),
});
export type LogEvent = z.infer<typeof logEventSchema>;

/** The part of a log that the workflow sets, never its author's typing. */
export const logStandingFields = {
  id: z.string(),
  client_key: z.string(),
  author_id: z.string(),
  status: z.enum(STATUSES),
  reject_reason: z.string().nullable(),
  approver_id: z.string().nullable(),
  approved_at: z.string().nullable(),
  /** 1 at first, raised only by a correction. */
  version: z.number(),
  /** The server's count of accepted writes; 0 until it has the log. */
  revision: z.number(),
  /** It arrived after the order closed or the author's assignment ended. */
  late: z.boolean(),
  /** The log that this one lost a conflict with. */
  copy_of: z.string().nullable(),
  author_signature: z.string().nullable(),
  approver_signature: z.string().nullable(),
  events: z.array(logEventSchema),
  created_at: z.string(),
  updated_at: z.string(),
};
export type BoreLog = z.infer<z.ZodObject<typeof logStandingFields>> & LogContent;

export const correctionSchema = z.object({
  id: z.string(),
  bore_log_id: z.string(),
  editor_id: z.string(),
  reason: z.string(),
  /** The version that this correction made. */
  version: z.number(),
  before: snapshotSchema,
  after: snapshotSchema,
  created_at: z.string(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const pdfDocumentSchema = z.object({
  id: z.string(),
  bore_log_id: z.string(),
  version: z.number(),
  storage_key: z.string(),
  generated_at: z.string(),
  generated_by: z.string(),
});
export type PdfDocument = z.infer<typeof pdfDocumentSchema>;

export function lastEvent(log: Pick<BoreLog, 'events'>, action: LogEvent['action']): LogEvent | undefined {
  return log.events.filter(event => event.action === action).pop();
}

/** Every version from the approved one on is owed a PDF. */
export function wasApprovedAt(log: Pick<BoreLog, 'events' | 'version'>, version: number): boolean {
  const approval = lastEvent(log, 'approve');
  return approval !== undefined && version >= approval.version && version <= log.version;
}

export function isEditable(status: LogStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

export function isCorrectable(status: LogStatus): boolean {
  return status === 'submitted' || status === 'approved';
}
