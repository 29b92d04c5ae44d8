import { randomUUID } from 'node:crypto';
import { userChangeSchema, userInputSchema } from '../../src/domain/accountWire';
import { invalidInput, parseOrRefuse } from '../../src/domain/refusal';
import { endSessions } from '../accounts/sessions';
import type { Change } from '../database/receipts';
import { flag, type Db } from '../database/tables';
import { recheckEverything, recheckPlace } from '../sync/rechecks';
import { endAssignment } from './assignments';
import { findRow, getRow, userByEmail } from './records';

async function requireDivision(db: Db, id: string | null): Promise<void> {
  if (id !== null && !(await findRow(db, 'divisions', id))) {
    throw invalidInput({ division_id: 'There is no such division' });
  }
}

export async function addUser(
  { db, changes }: Change,
  body: unknown,
  password_hash: string | null = null,
): Promise<string> {
  const { division_id = null, ...input } = parseOrRefuse(userInputSchema, body);
  if (await userByEmail(db, input.email)) {
    throw invalidInput({ email: 'Someone already has this e-mail address' });
  }
  await requireDivision(db, division_id);
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({ ...input, id, division_id, password_hash, active: 1, seq: changes.nextInDirectory(), role_seq: 0 })
    .execute();
  return id;
}

/** One who has not accepted their invitation cannot sign in, and so does not count. */
async function requireAnotherAdmin(db: Db, id: string, field: string): Promise<void> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('password_hash', 'is not', null)
    .where('id', '<>', id)
    .limit(1)
    .executeTakeFirst();
  if (!other) {
    throw invalidInput({ [field]: 'The last active administrator cannot be disabled or given another role' });
  }
}

export async function changeUser(change: Change, id: string, body: unknown): Promise<void> {
  const { db, changes } = change;
  const old = await getRow(db, 'users', id);
  const {
    full_name,
    role = old.role,
    division_id = old.division_id,
    active = old.active === 1,
  } = parseOrRefuse(userChangeSchema, body);
  await requireDivision(db, division_id);
  if (old.role === 'admin' && old.active && (role !== 'admin' || !active)) {
    await requireAnotherAdmin(db, id, active ? 'role' : 'active');
  }
  if (role !== old.role) {
    const assignments = await db
      .selectFrom('assignments')
      .selectAll()
      .where('user_id', '=', id)
      .where('active', '=', 1)
      .execute();
    for (const assignment of assignments) {
      await endAssignment(change, assignment);
    }
    if (role === 'admin' || old.role === 'admin') {
      await recheckEverything(change, id);
    }
  }
  if (old.division_id !== null && division_id !== old.division_id) {
    await recheckPlace(change, id, old.division_id);
  }
  if (!active) {
    await endSessions(db, 'user_id', id);
    await db.deleteFrom('invitations').where('user_id', '=', id).execute();
  }
  const seq = changes.nextInDirectory();
  await db
    .updateTable('users')
    .set({ full_name, role, division_id, active: flag(active), seq, role_seq: role === old.role ? old.role_seq : seq })
    .where('id', '=', id)
    .execute();
}
