import { randomUUID } from 'node:crypto';
import { assignmentsInputSchema } from '../../src/domain/accountWire';
import { ROLE_LABELS, type Assignment } from '../../src/domain/directory';
import { mayStartLogs } from '../../src/domain/permissions';
import { invalidInput, parseOrRefuse } from '../../src/domain/refusal';
import type { Change } from '../database/receipts';
import { flag, type Db, type Tables } from '../database/tables';
import { recheckAssignments, recheckOrderLogs, reviewKeptOrder } from '../sync/rechecks';
import { findRow, getRow } from './records';

export function assignmentsOn(db: Db, orderId: string): Promise<Tables['assignments'][]> {
  return db
    .selectFrom('assignments')
    .selectAll()
    .where('work_order_id', '=', orderId)
    .where('active', '=', 1)
    .orderBy('seq')
    .execute();
}

export async function endAssignment(change: Change, assignment: Assignment): Promise<void> {
  const { id, user_id, work_order_id } = assignment;
  await change.db
    .updateTable('assignments')
    .set({ active: 0, seq: change.changes.nextInDirectory() })
    .where('id', '=', id)
    .execute();
  await recheckOrderLogs(change, assignment);
  await recheckAssignments(change, user_id, work_order_id);
  await reviewKeptOrder(change, user_id, work_order_id);
}

async function startAssignment(change: Change, assignment: Omit<Assignment, 'id'>): Promise<void> {
  const { role_on_order } = assignment;
  const isCrew = mayStartLogs(role_on_order);
  const current = { role_on_order, active: 1, seq: change.changes.nextInDirectory() } as const;
  await change.db
    .insertInto('assignments')
    .values({ ...assignment, ...current, id: randomUUID(), was_crew: flag(isCrew) })
    .onConflict(clash =>
      clash.columns(['user_id', 'work_order_id']).doUpdateSet({ ...current, was_crew: isCrew ? 1 : undefined }),
    )
    .execute();
  await recheckOrderLogs(change, assignment);
}

/** Makes the order's assignments equal the list. Someone listed twice is assigned once. */
export async function setAssignments(change: Change, orderId: string, body: unknown): Promise<void> {
  const { db } = change;
  await getRow(db, 'work_orders', orderId);
  const { assignments } = parseOrRefuse(assignmentsInputSchema, body);
  for (const [index, { user_id, role_on_order }] of assignments.entries()) {
    const user = await findRow(db, 'users', user_id);
    if (!user) {
      throw invalidInput({ [`assignments.${index}.user_id`]: 'There is no such user' });
    }
    if (user.role !== role_on_order) {
      const message = `${user.full_name} has the role ${ROLE_LABELS[user.role]}, not ${ROLE_LABELS[role_on_order]}`;
      throw invalidInput({ [`assignments.${index}.role_on_order`]: message });
    }
  }
  const joining = new Map(assignments.map(wanted => [wanted.user_id, wanted]));
  for (const current of await assignmentsOn(db, orderId)) {
    if (!joining.delete(current.user_id)) {
      await endAssignment(change, current);
    }
  }
  for (const wanted of joining.values()) {
    await startAssignment(change, { ...wanted, work_order_id: orderId });
  }
}
