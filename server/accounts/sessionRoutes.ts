import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  changePasswordSchema,
  emptySchema,
  refreshSchema,
  sessionSchema,
  signInSchema,
  type Session,
} from '../../src/domain/accountWire';
import { invalidInput, parseOrRefuse } from '../../src/domain/refusal';
import { findReplay, once } from '../database/receipts';
import { getRow, userByEmail } from '../directory/records';
import { write, type Context } from '../http/context';
import { route, writeKeyOf } from '../http/route';
import { noteWaiting, waitingCountOf } from './devices';
import { FailureLimit } from './FailureLimit';
import { digest } from './secrets';
import { endSessions, grantAccess, notAuthorized, startSession } from './sessions';

function signInHandler(context: Context): (request: FastifyRequest) => Promise<Session> {
  // One person's mistakes stop only that person. The wider limits stop guessing across accounts or addresses.
  const byPair = new FailureLimit(10, context.now);
  const byAccount = new FailureLimit(100, context.now);
  const byAddress = new FailureLimit(300, context.now);
  return async request => {
    const input = parseOrRefuse(signInSchema, request.body);
    const pair = `${request.ip} ${input.email}`;
    const limits = new Map([
      [byPair, pair],
      [byAccount, input.email],
      [byAddress, request.ip],
    ]);
    limits.forEach((key, limit) => limit.check(key));
    const known = await userByEmail(context.store.db, input.email);
    const matches = await context.passwords.matches(known?.password_hash, input.password);
    // Guesses sent all at once passed the first check together.
    limits.forEach((key, limit) => limit.check(key));
    if (!known?.active || !matches) {
      limits.forEach((key, limit) => limit.count(key));
      throw notAuthorized(401);
    }
    byPair.forget(pair);
    return write(context, async change => {
      const user = await getRow(change.db, 'users', known.id);
      if (!user.active || user.password_hash !== known.password_hash) {
        throw notAuthorized(401);
      }
      return startSession(change, user, input);
    });
  };
}

async function refresh(context: Context, request: FastifyRequest): Promise<Session> {
  const { refresh_token } = parseOrRefuse(refreshSchema, request.body);
  const answer = await write(context, async change => {
    const found = await change.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .innerJoin('devices', 'devices.id', 'device_id')
      .selectAll('users')
      .select(['sessions.id as session_id', 'ended', 'device_key'])
      .where('refresh_hash', '=', digest(refresh_token))
      .executeTakeFirst();
    if (found?.active && !found.ended) {
      return grantAccess(change, found, found.session_id, refresh_token);
    }
    const waiting = waitingCountOf(request);
    if (found && waiting !== undefined) {
      await noteWaiting(change, found.id, found.device_key, waiting);
    }
    // Returned, since throwing would undo the note.
    return notAuthorized(found && !found.active ? 403 : 401);
  });
  return answer instanceof Error ? Promise.reject(answer) : answer;
}

async function changePassword(context: Context, wrongTries: FailureLimit, request: FastifyRequest): Promise<void> {
  const { id, session_id } = request.caller;
  const key = writeKeyOf(request);
  if (await findReplay(context.store.db, key)) {
    return;
  }
  const input = parseOrRefuse(changePasswordSchema, request.body);
  wrongTries.check(id);
  const { password_hash: current } = await getRow(context.store.db, 'users', id);
  const matches = await context.passwords.matches(current, input.current_password);
  wrongTries.check(id);
  if (!matches) {
    wrongTries.count(id);
    throw invalidInput({ current_password: 'That is not your current password' });
  }
  const password_hash = await context.passwords.hash(input.password);
  await write(context, ({ db }) =>
    once(db, key, async () => {
      await db.updateTable('users').set({ password_hash }).where('id', '=', id).execute();
      await db.deleteFrom('invitations').where('user_id', '=', id).execute();
      await endSessions(db, 'user_id', id, session_id);
      return id;
    }),
  );
}

export function sessionRoutes(app: FastifyInstance, context: Context): void {
  const toSession = { access: 'public', reply: sessionSchema } as const;
  const signedIn = { access: 'user', reply: emptySchema } as const;
  const wrongTries = new FailureLimit(10, context.now);

  route(app, 'POST /auth/sign-in', { ...toSession, summary: 'Sign in', body: signInSchema }, signInHandler(context));

  route(app, 'POST /auth/refresh', { ...toSession, summary: 'Get a new access token', body: refreshSchema }, request =>
    refresh(context, request),
  );

  route(app, 'POST /auth/sign-out', { ...signedIn, summary: "End this device's session" }, async request => {
    const { id, device_id, device_key } = request.caller;
    const waiting = waitingCountOf(request);
    await write(context, async change => {
      await endSessions(change.db, 'device_id', device_id);
      if (waiting !== undefined) {
        await noteWaiting(change, id, device_key, waiting);
      }
    });
    return {};
  });

  route(
    app,
    'POST /auth/change-password',
    { ...signedIn, summary: 'Change your password and end your other sessions', body: changePasswordSchema },
    request => changePassword(context, wrongTries, request).then(() => ({})),
  );
}
