import { randomUUID } from 'node:crypto';
import type { Session } from '../../src/domain/accountWire';
import { Refusal } from '../../src/domain/refusal';
import type { Change } from '../database/receipts';
import type { Db, Tables } from '../database/tables';
import { toUser } from '../directory/records';
import { digest, newToken } from './secrets';

const ACCESS_TOKEN_LIFE = 60 * 60_000;

export function notAuthorized(status: 401 | 403): Refusal {
  return new Refusal(status, status === 401 ? 'unauthorized' : 'account_disabled', 'Access not authorized');
}

/** Earlier access tokens run out on their own, since replies may be lost or arrive out of order. */
export async function grantAccess(
  { db, now }: Change,
  user: Tables['users'],
  sessionId: string,
  refreshToken: string,
): Promise<Session> {
  const token = newToken();
  await db.deleteFrom('access_tokens').where('session_id', '=', sessionId).where('expires_at', '<=', now).execute();
  await db
    .insertInto('access_tokens')
    .values({ token_hash: digest(token), session_id: sessionId, expires_at: now + ACCESS_TOKEN_LIFE })
    .execute();
  const meta = await db.selectFrom('meta').select(['server_id', 'epoch']).executeTakeFirstOrThrow();
  return { access_token: token, refresh_token: refreshToken, ...meta, user: toUser(user) };
}

export async function startSession(
  change: Change,
  user: Tables['users'],
  { device_id, device_name }: { device_id?: string; device_name?: string },
): Promise<Session> {
  const name = device_name ?? 'Unnamed device';
  const device = await change.db
    .insertInto('devices')
    .values({ id: randomUUID(), user_id: user.id, device_key: device_id ?? randomUUID(), name, waiting_count: 0 })
    .onConflict(clash => clash.columns(['user_id', 'device_key']).doUpdateSet({ name }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const [id, refreshToken] = [randomUUID(), newToken()];
  await change.db
    .insertInto('sessions')
    .values({ id, user_id: user.id, device_id: device.id, refresh_hash: digest(refreshToken), ended: 0 })
    .execute();
  return grantAccess(change, user, id, refreshToken);
}

/** The rows stay, so that a refused request can still be traced to its device. */
export async function endSessions(db: Db, of: 'user_id' | 'device_id', id: string, except = ''): Promise<void> {
  await db.updateTable('sessions').set({ ended: 1 }).where(of, '=', id).where('id', '<>', except).execute();
}
