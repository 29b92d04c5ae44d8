import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Role } from '../../src/domain/directory';
import { Refusal } from '../../src/domain/refusal';
import { prepared } from '../database/prepared';
import { write, type Context } from '../http/context';
import { noteWaiting, waitingCountOf, type DeviceState } from './devices';
import { digest } from './secrets';
import { notAuthorized } from './sessions';

export interface Person {
  id: string;
  role: Role;
}

export interface Caller extends Person, DeviceState {
  session_id: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

const callerByToken = prepared((db, { hash }: { hash: string }) =>
  db
    .selectFrom('access_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_id')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .innerJoin('devices', 'devices.id', 'device_id')
    .select(['users.id', 'role', 'active', 'session_id', 'ended', 'expires_at'])
    .select(['device_id', 'device_key', 'last_sync_at', 'waiting_count'])
    .where('token_hash', '=', hash),
);

async function identify(context: Context, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const caller = await callerByToken(context.store.db, { hash: digest(token) });
  if (!caller) {
    throw notAuthorized(401);
  }
  if (caller.active && !caller.ended && caller.expires_at > context.now()) {
    return caller;
  }
  const waiting = waitingCountOf(request);
  if (waiting !== undefined) {
    await write(context, change => noteWaiting(change, caller.id, caller.device_key, waiting));
  }
  throw notAuthorized(caller.active ? 401 : 403);
}

/** Runs before a body is read. A route that does not say who may call it is for administrators. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    request.caller = await identify(context, request);
    if (access !== 'user' && request.caller.role !== 'admin') {
      throw new Refusal(403, 'admin_only', 'Only an administrator can do that');
    }
  });
}
