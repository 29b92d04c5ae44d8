import { z } from 'zod';
import { idSchema, ORDER_ROLES, ROLES, userSchema } from './directory';
import { LIMITS } from './limits';

/* The rules for each account and administration input, shared by the forms and the server. */

function nameSchema(label: string): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .min(1, `${label} is required`)
    .max(LIMITS.shortText, `${label} can have ${LIMITS.shortText} characters at most`)
    .regex(/^[^\0]*$/, `${label} must not hold a NUL character`);
}

function choiceSchema(message: string): z.ZodPipe<z.ZodString, typeof idSchema> {
  return z.string(message).min(1, message).pipe(idSchema);
}

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com';
const typedEmail = z.string(EMAIL_MESSAGE).trim().toLowerCase().min(1, EMAIL_MESSAGE).max(254, EMAIL_MESSAGE);
const email = typedEmail.regex(/^[^\s@,;<>"\0]+@[^\s@,;<>"\0]+$/, EMAIL_MESSAGE);
const typedPassword = z.string('Enter your password').min(1, 'Enter your password').max(1000);
const newPassword = z.string('Choose a password').min(10, 'Use 10 characters or more').max(1000);
const code = z.string('Enter the code').trim().min(1, 'Enter the code').max(LIMITS.shortText);
const device = { device_id: idSchema.optional(), device_name: nameSchema('Device name').optional() };

export const setupSchema = z.object({ code, email, full_name: nameSchema('Name'), password: newPassword, ...device });
export const signInSchema = z.object({ email: typedEmail, password: typedPassword, ...device });
export const refreshSchema = z.object({ refresh_token: z.string().max(LIMITS.shortText) });
export const acceptInviteSchema = z.object({ code, password: newPassword, ...device });
export const changePasswordSchema = z.object({ current_password: typedPassword, password: newPassword });

export const healthSchema = z.object({ server_id: z.string(), needs_setup: z.boolean() });
export const emptySchema = z.object({});

export const sessionSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  server_id: z.string(),
  epoch: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const companyInputSchema = z.object({ name: nameSchema('Name'), active: z.boolean().optional() });
export const divisionInputSchema = companyInputSchema.extend({ company_id: choiceSchema('Choose a company') });

export const userInputSchema = z.object({
  email,
  full_name: nameSchema('Name'),
  role: z.enum(ROLES, 'Choose a role'),
  division_id: idSchema.nullish(),
});
export const userChangeSchema = userInputSchema.omit({ email: true }).extend({ active: z.boolean() }).partial();

export const invitedUserSchema = userSchema.extend({
  invite_code: z.string(),
  invite_url: z.string(),
  invite_expires_at: z.string(),
  /** "off" where the server has no mail settings. */
  mail: z.enum(['sent', 'failed', 'off']),
});
export type InvitedUser = z.infer<typeof invitedUserSchema>;

export const workOrderInputSchema = z.object({
  number: nameSchema('Number'),
  job_name: nameSchema('Job name'),
  company_id: choiceSchema('Choose a company'),
  division_id: choiceSchema('Choose a division'),
  status: z.enum(['open', 'closed']).optional(),
});

export const assignmentsInputSchema = z.object({
  assignments: z
    .array(z.unknown())
    .max(2000)
    .pipe(z.array(z.object({ user_id: idSchema, role_on_order: z.enum(ORDER_ROLES) }))),
});

export const deviceSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  name: z.string(),
  signed_in: z.boolean(),
  last_sync_at: z.string().nullable(),
  /** Unsent logs as the device last reported them, and when it did. */
  waiting_count: z.number(),
  waiting_reported_at: z.string().nullable(),
});
export type UserDevice = z.infer<typeof deviceSchema>;
export const deviceListSchema = z.object({ devices: z.array(deviceSchema) });
