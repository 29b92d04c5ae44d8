import { randomUUID } from 'node:crypto';
import { companyInputSchema, divisionInputSchema } from '../../src/domain/accountWire';
import { invalidInput, parseOrRefuse } from '../../src/domain/refusal';
import type { Change } from '../database/receipts';
import { flag, type Db } from '../database/tables';
import { isoTime } from '../http/context';
import { recheckPlace } from '../sync/rechecks';
import { findRow, getRow } from './records';

export async function addCompany({ db, changes, now }: Change, body: unknown): Promise<string> {
  const { name, active = true } = parseOrRefuse(companyInputSchema, body);
  const row = {
    id: randomUUID(),
    name,
    active: flag(active),
    created_at: isoTime(now),
    seq: changes.nextInDirectory(),
  };
  await db.insertInto('companies').values(row).execute();
  return row.id;
}

export async function changeCompany({ db, changes }: Change, id: string, body: unknown): Promise<void> {
  const old = await getRow(db, 'companies', id);
  const { name, active = old.active === 1 } = parseOrRefuse(companyInputSchema.partial(), body);
  await db
    .updateTable('companies')
    .set({ name, active: flag(active), seq: changes.nextInDirectory() })
    .where('id', '=', id)
    .execute();
}

async function requireCompany(db: Db, id: string): Promise<void> {
  if (!(await findRow(db, 'companies', id))) {
    throw invalidInput({ company_id: 'There is no such company' });
  }
}

export async function addDivision({ db, changes }: Change, body: unknown): Promise<string> {
  const { company_id, name, active = true } = parseOrRefuse(divisionInputSchema, body);
  await requireCompany(db, company_id);
  const row = { id: randomUUID(), company_id, name, active: flag(active), seq: changes.nextInDirectory() };
  await db.insertInto('divisions').values(row).execute();
  return row.id;
}

export async function changeDivision(change: Change, id: string, body: unknown): Promise<void> {
  const { db, changes } = change;
  const old = await getRow(db, 'divisions', id);
  const {
    name,
    company_id = old.company_id,
    active = old.active === 1,
  } = parseOrRefuse(divisionInputSchema.partial(), body);
  if (company_id !== old.company_id) {
    await requireCompany(db, company_id);
    if (await db.selectFrom('work_orders').select('id').where('division_id', '=', id).limit(1).executeTakeFirst()) {
      throw invalidInput({ company_id: 'A division with work orders cannot move to another company' });
    }
    for (const member of await db.selectFrom('users').select('id').where('division_id', '=', id).execute()) {
      await recheckPlace(change, member.id, id);
    }
  }
  await db
    .updateTable('divisions')
    .set({ name, company_id, active: flag(active), seq: changes.nextInDirectory() })
    .where('id', '=', id)
    .execute();
}
