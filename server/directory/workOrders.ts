import { randomUUID } from 'node:crypto';
import { workOrderInputSchema } from '../../src/domain/accountWire';
import type { WorkOrder } from '../../src/domain/directory';
import { invalidInput, parseOrRefuse } from '../../src/domain/refusal';
import type { Change } from '../database/receipts';
import type { Db } from '../database/tables';
import { isoTime } from '../http/context';
import { recheckPlace } from '../sync/rechecks';
import { findRow, getRow, toWorkOrder } from './records';

async function requireOpenPlace(db: Db, order: WorkOrder): Promise<void> {
  const company = await findRow(db, 'companies', order.company_id);
  if (!company?.active) {
    throw invalidInput({ company_id: company ? 'This company is deactivated' : 'There is no such company' });
  }
  const division = await findRow(db, 'divisions', order.division_id);
  if (division?.company_id !== company.id) {
    throw invalidInput({ division_id: 'Choose a division of this company' });
  }
  if (!division.active) {
    throw invalidInput({ division_id: 'This division is deactivated' });
  }
}

async function saveOrder({ db, changes }: Change, order: WorkOrder): Promise<void> {
  const number_key = order.number.toLowerCase();
  const twin = await db
    .selectFrom('work_orders')
    .select('id')
    .where('company_id', '=', order.company_id)
    .where('number_key', '=', number_key)
    .executeTakeFirst();
  if (twin && twin.id !== order.id) {
    throw invalidInput({ number: 'This company already has a work order with this number' });
  }
  const row = { ...order, number_key, seq: changes.nextInDirectory() };
  await db
    .insertInto('work_orders')
    .values(row)
    .onConflict(clash => clash.column('id').doUpdateSet(row))
    .execute();
}

export async function addWorkOrder(change: Change, body: unknown): Promise<string> {
  const { status = 'open', ...input } = parseOrRefuse(workOrderInputSchema, body);
  const order = { ...input, status, id: randomUUID(), created_at: isoTime(change.now) };
  await requireOpenPlace(change.db, order);
  await saveOrder(change, order);
  return order.id;
}

export async function changeWorkOrder(change: Change, id: string, body: unknown): Promise<void> {
  const { db } = change;
  const old = toWorkOrder(await getRow(db, 'work_orders', id));
  const order = { ...old, ...parseOrRefuse(workOrderInputSchema.partial(), body) };
  if (order.company_id !== old.company_id || order.division_id !== old.division_id) {
    await requireOpenPlace(db, order);
    const holders = await db
      .selectFrom('assignments')
      .select('user_id')
      .where('work_order_id', '=', id)
      .where('active', '=', 1)
      .union(db.selectFrom('kept_orders').select('user_id').where('work_order_id', '=', id))
      .execute();
    for (const { user_id } of holders) {
      await recheckPlace(change, user_id, old.division_id);
    }
  }
  await saveOrder(change, order);
}
