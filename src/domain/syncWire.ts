import { z } from 'zod';
import { correctionSchema, pdfDocumentSchema } from './boreLog';
import { assignmentSchema, companySchema, divisionSchema, idSchema, userSchema, workOrderSchema } from './directory';
import { LIMITS } from './limits';
import { baseFields } from './logWrites';
import { packedLogSchema } from './packedLog';

/** On every reply. One without it came from a portal or a proxy; one with another id, from another server. */
export const SERVER_ID_HEADER = 'x-server-id';
/** On a device's sync requests: how many of its logs are waiting, those in this request included. */
export const WAITING_HEADER = 'x-waiting-logs';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export const ENTITIES = [
  'companies',
  'divisions',
  'users',
  'work_orders',
  'assignments',
  'bore_logs',
  'corrections',
  'pdf_documents',
] as const;
export type Entity = (typeof ENTITIES)[number];

export const pullQuerySchema = z.object({
  since: z.string().max(1000).optional(),
  /** The most logs wanted in the page. */
  limit: z.coerce.number().int().min(1).max(LIMITS.logsPerPage).optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullPageSchema = z.object({
  server_id: z.string(),
  /** Changed by a restore. A cursor from another epoch is answered from the very start. */
  epoch: z.string(),
  cursor: z.string(),
  has_more: z.boolean(),
  /** About how many logs are still to come; given when `has_more`. */
  remaining: z.number().optional(),
  companies: z.array(companySchema).optional(),
  divisions: z.array(divisionSchema).optional(),
  users: z.array(userSchema).optional(),
  work_orders: z.array(workOrderSchema).optional(),
  assignments: z.array(assignmentSchema).optional(),
  bore_logs: z.array(packedLogSchema).optional(),
  corrections: z.array(correctionSchema).optional(),
  pdf_documents: z.array(pdfDocumentSchema).optional(),
  /** No page both lists and removes a row. */
  removed: z.array(z.object({ entity: z.enum(ENTITIES), id: z.string() })).optional(),
  /** On a last page: a few approved versions, ten minutes without a PDF, that this user may upload. */
  owed_pdfs: z.array(z.object({ bore_log_id: z.string(), version: z.number() })).optional(),
});
export type PullPage = z.infer<typeof pullPageSchema>;

export const writeIdSchema = z.string().regex(/^[\x20-\x7e]{1,200}$/, 'Must be 1 to 200 ASCII characters');

export const PUSH_OPS = ['upsert', 'status_change', 'correction', 'delete'] as const;
export type PushOp = (typeof PUSH_OPS)[number];

export const pushWriteSchema = z.object({
  /** The write's Idempotency-Key. */
  id: writeIdSchema,
  op: z.enum(PUSH_OPS),
  log_id: idSchema,
  ...baseFields,
  /** In place of `revision`: the id of the write whose resulting revision is the base. */
  after: writeIdSchema.optional(),
  /** The body of the matching route, less its base; an upsert's stations are packed. Checked write by write. */
  body: z.record(z.string(), z.unknown()),
});
export type PushWrite = z.infer<typeof pushWriteSchema>;

export const pushRequestSchema = z.object({
  /** A push from another epoch applies nothing and gets 409 "epoch_changed". */
  epoch: z.string().optional(),
  /** An administrator delivering a disabled user's edits and submits. */
  on_behalf_of: idSchema.optional(),
  writes: z.array(z.unknown()).max(LIMITS.writesPerPush).pipe(z.array(pushWriteSchema)),
  /** Saves a round trip: the reply carries the next page too, less the logs in `records`. */
  pull: pullQuerySchema.optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** The status of a write that was not tried, because the one that it follows was not applied. */
export const SKIPPED = 424;

export const pushOutcomeSchema = z.object({
  /** What the matching route would have answered, or `SKIPPED`. */
  status: z.number(),
  /** With 200, but for a delete: the revision that this write left, even when it is a late replay. */
  revision: z.number().optional(),
  error: errorSchema.optional(),
});
export type PushOutcome = z.infer<typeof pushOutcomeSchema>;

export const pushReplySchema = z.object({
  /** One for each write, in order. */
  outcomes: z.array(pushOutcomeSchema),
  /**
   * Each log that the writes named and that their user may see, as it stands now. `stations` is left
   * out where it equals that of the log's last upsert in this request.
   */
  records: z.array(packedLogSchema.partial({ stations: true })),
  /** The corrections of the logs in `records`. */
  corrections: z.array(correctionSchema).optional(),
  page: pullPageSchema.optional(),
});
export type PushReply = z.infer<typeof pushReplySchema>;
