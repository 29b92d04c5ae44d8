import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { acceptInviteSchema, sessionSchema, setupSchema, type Session } from '../../src/domain/accountWire';
import { invalidInput, notAllowed, parseOrRefuse } from '../../src/domain/refusal';
import { findReplay, keepReceipt } from '../database/receipts';
import type { Db, Tables } from '../database/tables';
import { getRow, userByEmail } from '../directory/records';
import { addUser } from '../directory/users';
import { write, type Context } from '../http/context';
import { route, writeIdOf, writeKeyOf } from '../http/route';
import { FailureLimit } from './FailureLimit';
import { digest } from './secrets';
import { endSessions, startSession } from './sessions';

/* Both routes take a one-time code. A replay of either, after a lost reply, works as a sign-in. */

export async function needsSetup(db: Db): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) === undefined;
}

async function setUp(context: Context, wrongCodes: FailureLimit, request: FastifyRequest): Promise<Session> {
  const { code, email, full_name, password, ...device } = parseOrRefuse(setupSchema, request.body);
  const alreadyDone = notAllowed('This server is already set up. Sign in instead.');
  wrongCodes.check(request.ip);
  if (!(await needsSetup(context.store.db))) {
    const user = await userByEmail(context.store.db, email);
    const replay = user?.active && (await findReplay(context.store.db, writeKeyOf(request, user.id)));
    if (replay && (await context.passwords.matches(user.password_hash, password))) {
      return write(context, change => startSession(change, user, device));
    }
    wrongCodes.count(request.ip);
    throw alreadyDone;
  }
  wrongCodes.check(request.ip);
  if (digest(code) !== digest(context.setupCode.trim())) {
    wrongCodes.count(request.ip);
    throw invalidInput({ code: 'That is not the set-up code that the server printed' });
  }
  const passwordHash = await context.passwords.hash(password);
  return write(context, async change => {
    if (!(await needsSetup(change.db))) {
      throw alreadyDone;
    }
    const id = await addUser(change, { email, full_name, role: 'admin' }, passwordHash);
    await keepReceipt(change.db, writeKeyOf(request, id), id, null);
    return startSession(change, await getRow(change.db, 'users', id), device);
  });
}

type Invitee = Tables['users'] & Pick<Tables['invitations'], 'used_by'>;

function findInvitee(db: Db, codeHash: string, now: number): Promise<Invitee | undefined> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'user_id')
    .selectAll('users')
    .select('used_by')
    .where('code_hash', '=', codeHash)
    .where('expires_at', '>', now)
    .where('active', '=', 1)
    .executeTakeFirst();
}

async function acceptInvite(context: Context, wrongCodes: FailureLimit, request: FastifyRequest): Promise<Session> {
  const { code, password, ...device } = parseOrRefuse(acceptInviteSchema, request.body);
  const [codeHash, writeId] = [digest(code.toLowerCase()), writeIdOf(request) ?? randomUUID()];
  const unusable = invalidInput({ code: 'That invitation is wrong, used or expired. Ask for a new one.' });
  const invitee = await findInvitee(context.store.db, codeHash, context.now());
  if (invitee?.used_by === writeId && (await context.passwords.matches(invitee.password_hash, password))) {
    return write(context, change => startSession(change, invitee, device));
  }
  // These codes are too long to guess, so a right one gets in whatever others at its address have typed.
  if (invitee?.used_by !== null) {
    wrongCodes.check(request.ip);
    wrongCodes.count(request.ip);
    throw unusable;
  }
  const password_hash = await context.passwords.hash(password);
  return write(context, async change => {
    const { db } = change;
    const user = await findInvitee(db, codeHash, change.now);
    if (user?.used_by !== null) {
      throw unusable;
    }
    await db.updateTable('invitations').set({ used_by: writeId }).where('user_id', '=', user.id).execute();
    await db.updateTable('users').set({ password_hash }).where('id', '=', user.id).execute();
    await endSessions(db, 'user_id', user.id);
    return startSession(change, user, device);
  });
}

export function codeRoutes(app: FastifyInstance, context: Context): void {
  const toSession = { access: 'public', reply: sessionSchema } as const;
  const [wrongSetupCodes, wrongInvitations] = [new FailureLimit(10, context.now), new FailureLimit(20, context.now)];
  route(
    app,
    'POST /auth/setup',
    { ...toSession, summary: 'Make the first administrator', body: setupSchema },
    request => setUp(context, wrongSetupCodes, request),
  );
  route(
    app,
    'POST /auth/accept-invite',
    { ...toSession, summary: 'Choose a password with an invitation code', body: acceptInviteSchema },
    request => acceptInvite(context, wrongInvitations, request),
  );
}
