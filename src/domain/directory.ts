import { z } from 'zod';

/** Ids are compared as text, so every one is brought to lower case on the way in. */
export const idSchema = z.guid('Must be a UUID').toLowerCase();

export const ROLES = ['worker', 'supervisor', 'billing', 'admin'] as const;
export const ORDER_ROLES = ['worker', 'supervisor', 'billing'] as const;
export type Role = (typeof ROLES)[number];
export type OrderRole = (typeof ORDER_ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  worker: 'Worker',
  supervisor: 'Supervisor',
  billing: 'Billing',
  admin: 'Administrator',
};

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  created_at: z.string(),
});
export type Company = z.infer<typeof companySchema>;

export const divisionSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  name: z.string(),
  active: z.boolean(),
});
export type Division = z.infer<typeof divisionSchema>;

export const userSchema = z.object({
  id: z.string(),
  /** Other people's addresses go to administrators only. */
  email: z.string().nullish(),
  full_name: z.string(),
  role: z.enum(ROLES),
  division_id: z.string().nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const workOrderSchema = z.object({
  id: z.string(),
  number: z.string(),
  job_name: z.string(),
  company_id: z.string(),
  division_id: z.string(),
  status: z.enum(['open', 'closed']),
  created_at: z.string(),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const assignmentSchema = z.object({
  id: z.string(),
  work_order_id: z.string(),
  user_id: z.string(),
  role_on_order: z.enum(ORDER_ROLES),
});
export type Assignment = z.infer<typeof assignmentSchema>;
