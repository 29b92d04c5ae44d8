import { sql, type RawBuilder } from 'kysely';
import { ORDER_ROLES, type Assignment } from '../../src/domain/directory';
import { maySee } from '../../src/domain/permissions';
import type { Change } from '../database/receipts';
import { DIRECTORY_ENTITIES, type DirectoryEntity, type Tables } from '../database/tables';
import { assignedOrders, notTheirOwn, shownToRole } from './sight';

/*
 * A changed row reaches whoever sees it by its own `seq`. Where someone's sight changes instead, each row
 * concerned gets a recheck for them, later than all before it. Their pull then sends the row or removes it.
 */

/** `pairs` selects user_id and bore_log_id. Each gets a number of its own, so that a page can end anywhere. */
async function recheckLogs({ db, changes }: Change, pairs: RawBuilder<unknown>): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into log_rechecks (user_id, bore_log_id, seq)
    select user_id, bore_log_id, cast(${changes.counter} as bigint) + row_number() over () from (${pairs}) as pairs
    where true on conflict (user_id, bore_log_id) do update set seq = excluded.seq`.execute(db);
  changes.counter += Number(numAffectedRows);
}

export function recheckOrderLogs(
  change: Change,
  { user_id, work_order_id, role_on_order }: Omit<Assignment, 'id'>,
): Promise<void> {
  return recheckLogs(
    change,
    sql`select cast(${user_id} as text) as user_id, id as bore_log_id from bore_logs
        where work_order_id = ${work_order_id} and ${shownToRole(role_on_order)} and ${notTheirOwn(user_id)}`,
  );
}

/** For those who saw the log, as it was, through its order. */
export async function recheckLogForCrew(change: Change, old: Tables['bore_logs']): Promise<void> {
  const roles = ORDER_ROLES.filter(role => maySee({ id: '', role, assigned: true }, old));
  if (roles.length > 0) {
    await recheckLogs(
      change,
      sql`select user_id, cast(${old.id} as text) as bore_log_id from assignments
          where work_order_id = ${old.work_order_id} and active = 1 and role_on_order in (${sql.join(roles)})`,
    );
  }
}

export function recheckDeletedLog(change: Change, { id, author_id }: Tables['bore_logs']): Promise<void> {
  return recheckLogs(
    change,
    sql`select id as user_id, cast(${id} as text) as bore_log_id from users where id = ${author_id} or role = 'admin'`,
  );
}

async function recheckRows(
  { db, changes }: Change,
  userId: string,
  entity: DirectoryEntity,
  which: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    insert into directory_rechecks (user_id, entity, id, seq)
    select cast(${userId} as text), cast(${entity} as text), id, cast(${changes.nextInDirectory()} as bigint)
    from ${sql.table(entity)} where ${which}
    on conflict (user_id, entity, id) do update set seq = excluded.seq`.execute(db);
}

export function recheckAssignments(change: Change, userId: string, orderId: string): Promise<void> {
  return recheckRows(change, userId, 'assignments', sql`work_order_id = ${orderId}`);
}

/** A division and its company. */
export async function recheckPlace(change: Change, userId: string, divisionId: string): Promise<void> {
  await recheckRows(change, userId, 'divisions', sql`id = ${divisionId}`);
  await recheckRows(change, userId, 'companies', sql`id = (select company_id from divisions where id = ${divisionId})`);
}

/** For someone who becomes an administrator, or stops being one. */
export async function recheckEverything(change: Change, userId: string): Promise<void> {
  await recheckLogs(
    change,
    sql`select cast(${userId} as text) as user_id, id as bore_log_id from bore_logs where ${notTheirOwn(userId)}`,
  );
  for (const entity of DIRECTORY_ENTITIES) {
    await recheckRows(change, userId, entity, sql`true`);
  }
}

/** Someone who is not assigned to an order keeps it just as long as a log that they wrote or approved is on it. */
export async function reviewKeptOrder(change: Change, userId: string, orderId: string | null): Promise<void> {
  if (orderId === null) {
    return;
  }
  const { db, changes } = change;
  const { rows } = await sql<{ division_id: string; kept: unknown; needed: unknown }>`
    select division_id,
      exists (select 1 from kept_orders where user_id = ${userId} and work_order_id = ${orderId}) as kept,
      exists (select 1 from bore_logs where author_id = ${userId} and work_order_id = ${orderId})
        or exists (select 1 from bore_logs where approver_id = ${userId} and work_order_id = ${orderId}) as needed
    from work_orders where id = ${orderId} and id not in ${assignedOrders(userId)}`.execute(db);
  const [order] = rows;
  if (order?.needed && !order.kept) {
    await db
      .insertInto('kept_orders')
      .values({ user_id: userId, work_order_id: orderId, seq: changes.nextInDirectory() })
      .execute();
  } else if (order && !order.needed) {
    await db.deleteFrom('kept_orders').where('user_id', '=', userId).where('work_order_id', '=', orderId).execute();
    await recheckRows(change, userId, 'work_orders', sql`id = ${orderId}`);
    await recheckPlace(change, userId, order.division_id);
  }
}
