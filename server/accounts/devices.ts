import type { FastifyInstance, FastifyRequest } from 'fastify';
import { deviceListSchema, emptySchema, type UserDevice } from '../../src/domain/accountWire';
import { notFound } from '../../src/domain/refusal';
import { WAITING_HEADER } from '../../src/domain/syncWire';
import { once, type Change } from '../database/receipts';
import type { Db, Tables } from '../database/tables';
import { isoTime, write, type Context } from '../http/context';
import { pathId, route, writeKeyOf } from '../http/route';
import { endSessions } from './sessions';

export type DeviceState = Pick<Tables['devices'], 'device_key' | 'last_sync_at' | 'waiting_count'> & {
  device_id: string;
};

const SYNC_TIME_PRECISION = 60_000;

/** The count that the request reports, less the logs that it delivered. */
export function waitingCountOf(request: FastifyRequest, delivered = 0): number | undefined {
  const reported = String(request.headers[WAITING_HEADER]);
  return /^\d{1,9}$/.test(reported) ? Math.max(0, Number(reported) - delivered) : undefined;
}

export async function noteWaiting(change: Change, userId: string, deviceKey: string, count: number): Promise<void> {
  await change.db
    .updateTable('devices')
    .set({ waiting_count: count, waiting_reported_at: change.now })
    .where('user_id', '=', userId)
    .where('device_key', '=', deviceKey)
    .execute();
}

/** An idle device costs a write once a minute at most. */
export function isSyncNews(device: DeviceState, waiting: number | undefined, now: number): boolean {
  return (
    device.last_sync_at === null ||
    Math.abs(now - device.last_sync_at) >= SYNC_TIME_PRECISION ||
    (waiting ?? device.waiting_count) !== device.waiting_count
  );
}

export async function noteSync({ db, now }: Change, device: DeviceState, waiting: number | undefined): Promise<void> {
  if (isSyncNews(device, waiting, now)) {
    const report = waiting === undefined ? {} : { waiting_count: waiting, waiting_reported_at: now };
    await db
      .updateTable('devices')
      .set({ last_sync_at: now, ...report })
      .where('id', '=', device.device_id)
      .execute();
  }
}

async function listDevices(db: Db): Promise<UserDevice[]> {
  const rows = await db
    .selectFrom('devices')
    .select(['id', 'user_id', 'name', 'last_sync_at', 'waiting_count', 'waiting_reported_at'])
    .select(({ exists, selectFrom }) =>
      exists(selectFrom('sessions').select('id').whereRef('device_id', '=', 'devices.id').where('ended', '=', 0)).as(
        'signed_in',
      ),
    )
    .orderBy('last_sync_at', order => order.desc().nullsLast())
    .execute();
  const timeOf = (moment: number | null): string | null => (moment === null ? null : isoTime(moment));
  return rows.map(row => ({
    ...row,
    signed_in: Boolean(row.signed_in),
    last_sync_at: timeOf(row.last_sync_at),
    waiting_reported_at: timeOf(row.waiting_reported_at),
  }));
}

export function deviceRoutes(app: FastifyInstance, context: Context): void {
  route(app, 'GET /devices', { summary: "Everyone's devices", access: 'admin', reply: deviceListSchema }, async () => ({
    devices: await listDevices(context.store.db),
  }));

  route(
    app,
    'POST /devices/:id/sign-out',
    { summary: 'Sign a device out', access: 'admin', reply: emptySchema },
    request =>
      write(context, async ({ db }) => {
        const id = pathId(request, 'Device');
        if (!(await db.selectFrom('devices').select('id').where('id', '=', id).executeTakeFirst())) {
          throw notFound('Device');
        }
        await once(db, writeKeyOf(request), () => endSessions(db, 'device_id', id).then(() => id));
        return {};
      }),
  );
}
