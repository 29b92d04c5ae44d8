import { z } from 'zod';
import { STATUS_ACTIONS } from './boreLog';
import { idSchema } from './directory';
import { LIMITS } from './limits';
import { logContentSchema, snapshotSchema } from './logContent';
import { signatureSchema } from './validation';

/** What a write was based on. Without a revision only the version is checked. */
export const baseFields = {
  version: z.int('Must be a whole number').min(0),
  revision: z.int('Must be a whole number').min(0).nullish(),
};
export type WriteBase = z.infer<z.ZodObject<typeof baseFields>>;

export const editSchema = z.object({
  ...baseFields,
  client_key: z
    .string()
    .min(1)
    .max(LIMITS.shortText)
    .regex(/^[^\0]*$/, 'Must not hold a NUL character'),
  copy_of: idSchema.nullish(),
  ...logContentSchema.shape,
});
export type EditRequest = z.infer<typeof editSchema>;

// A reason's length is checked with the content, after sight, role and staleness.
export const statusChangeSchema = z.object({
  ...baseFields,
  action: z.enum(STATUS_ACTIONS, `One of ${STATUS_ACTIONS.join(', ')}`),
  reason: z.string().nullish(),
  signature: signatureSchema.nullish(),
  confirm_overage: z.boolean().nullish(),
});
export type StatusRequest = z.infer<typeof statusChangeSchema>;

export const correctionRequestSchema = z.object({
  ...baseFields,
  reason: z.string().nullish(),
  /** Accepted and ignored: the server takes its own. */
  before: z.unknown().optional(),
  after: snapshotSchema.partial(),
  confirm_overage: z.boolean().nullish(),
});
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;
