import { sql } from 'kysely';
import type { Assignment, Company, Division, User, WorkOrder } from '../../src/domain/directory';
import { notFound } from '../../src/domain/refusal';
import type { Db, DirectoryEntity, Tables } from '../database/tables';

export const NOUNS: Record<DirectoryEntity, string> = {
  companies: 'Company',
  divisions: 'Division',
  users: 'User',
  work_orders: 'Work order',
  assignments: 'Assignment',
};

export async function findRow<Table extends DirectoryEntity>(
  db: Db,
  table: Table,
  id: string,
): Promise<Tables[Table] | undefined> {
  return (await sql<Tables[Table]>`select * from ${sql.table(table)} where id = ${id}`.execute(db)).rows[0];
}

export async function getRow<Table extends DirectoryEntity>(db: Db, table: Table, id: string): Promise<Tables[Table]> {
  return (await findRow(db, table, id)) ?? Promise.reject(notFound(NOUNS[table]));
}

export async function userByEmail(db: Db, email: string): Promise<Tables['users'] | undefined> {
  // No address holds a NUL, and PostgreSQL refuses to compare one.
  return email.includes('\0')
    ? undefined
    : db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function toCompany({ id, name, active, created_at }: Tables['companies']): Company {
  return { id, name, active: active === 1, created_at };
}

export function toDivision({ id, company_id, name, active }: Tables['divisions']): Division {
  return { id, company_id, name, active: active === 1 };
}

/** Without the e-mail address. */
export function toColleague({ id, full_name, role, division_id, active }: Tables['users']): User {
  return { id, full_name, role, division_id, active: active === 1 };
}

export function toUser(row: Tables['users']): User {
  return { ...toColleague(row), email: row.email };
}

export function toWorkOrder(row: Tables['work_orders']): WorkOrder {
  const { id, number, job_name, company_id, division_id, status, created_at } = row;
  return { id, number, job_name, company_id, division_id, status, created_at };
}

export function toAssignment({ id, work_order_id, user_id, role_on_order }: Tables['assignments']): Assignment {
  return { id, work_order_id, user_id, role_on_order };
}
