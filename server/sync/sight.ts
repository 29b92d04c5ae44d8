import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Role } from '../../src/domain/directory';
import type { Person } from '../accounts/authenticate';

/* `maySee`, as conditions on bore_logs. */

export type Condition = RawBuilder<SqlBool>;

export function assignedOrders(userId: string): RawBuilder<string> {
  return sql`(select work_order_id from assignments where user_id = ${userId} and active = 1)`;
}

/** Spelled as literals, and with the first part always, so that the index of non-drafts is used. */
export function shownToRole(role: Role): Condition {
  return role === 'billing' ? sql`status <> 'draft' and status = 'approved'` : sql`status <> 'draft'`;
}

export function notTheirOwn(userId: string): Condition {
  return sql`author_id <> ${userId} and coalesce(approver_id, '') <> ${userId}`;
}

/** The place, among `waysToSee`, of the one that goes through the person's work orders. */
export const THROUGH_ORDERS = 2;

/** The ways in which a person sees a log. Each has an index, and no log meets two. */
export function waysToSee({ id, role }: Person): Condition[] {
  return role === 'admin'
    ? [sql`1 = 1`]
    : [
        sql`author_id = ${id}`,
        sql`approver_id = ${id} and author_id <> ${id}`,
        sql`work_order_id in ${assignedOrders(id)} and ${shownToRole(role)} and ${notTheirOwn(id)}`,
      ];
}
