import { createHmac, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { createTransport } from 'nodemailer';
import type { InvitedUser } from '../../src/domain/accountWire';
import { notAllowed } from '../../src/domain/refusal';
import { once, type Change } from '../database/receipts';
import type { Tables } from '../database/tables';
import { getRow, toUser } from '../directory/records';
import { isoTime, write, type Context } from '../http/context';
import { writeKeyOf } from '../http/route';
import { digest } from './secrets';
import { endSessions } from './sessions';

export const INVITATION_DAYS = 7;
const MAIL_DEADLINE = 8000;

export function invitationUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/app/invite?code=${code}`;
}

/**
 * Replaces the user's invitation, and ends their sessions and their password at once, as a lost phone needs.
 * One who resets their own keeps `ownSession` and the password, so that losing the code does not lock them out.
 */
export async function replaceInvitation(
  { db, now }: Change,
  invitation: Omit<Tables['invitations'], 'expires_at' | 'used_by'>,
  ownSession?: string,
): Promise<void> {
  const { user_id } = invitation;
  if (!(await getRow(db, 'users', user_id)).active) {
    throw notAllowed('Enable this user before inviting them');
  }
  await db.deleteFrom('invitations').where('user_id', '=', user_id).execute();
  await db
    .insertInto('invitations')
    .values({ ...invitation, expires_at: now + INVITATION_DAYS * 86_400_000 })
    .execute();
  await endSessions(db, 'user_id', user_id, ownSession);
  if (ownSession === undefined) {
    await db.updateTable('users').set({ password_hash: null }).where('id', '=', user_id).execute();
  }
}

async function sendMail(smtpUrl: string, publicUrl: string, invited: InvitedUser): Promise<void> {
  const server = new URL(smtpUrl);
  const account = decodeURIComponent(server.username);
  const from =
    server.searchParams.get('from') ?? (account.includes('@') ? account : `no-reply@${new URL(publicUrl).hostname}`);
  server.searchParams.delete('from');
  const timeouts = { connectionTimeout: MAIL_DEADLINE, greetingTimeout: MAIL_DEADLINE, socketTimeout: MAIL_DEADLINE };
  for (const [name, value] of Object.entries(timeouts)) {
    server.searchParams.set(name, String(value));
  }
  const sending = createTransport(server.href).sendMail({
    from: { name: 'Bore Log Field', address: from },
    to: { name: invited.full_name, address: invited.email ?? '' },
    subject: 'Your Bore Log Field account',
    text: [
      `Hello ${invited.full_name},`,
      `Open this link to choose your password:\n${invited.invite_url}`,
      `In the phone app, use the server address ${publicUrl} and the code ${invited.invite_code}`,
      `It works once, within ${INVITATION_DAYS} days.`,
    ].join('\n\n'),
  });
  await new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('The mail server took too long')), MAIL_DEADLINE).unref();
    sending.then(resolve, reject);
  });
}

/**
 * Gives the user that `choose` names a fresh code in place of any other. No code is stored: it is derived from the
 * caller's token and the write's id, so a replay shows it again, or a twin of it if the token has changed.
 */
export async function invite(
  context: Context,
  request: FastifyRequest,
  choose: (change: Change) => Promise<string>,
): Promise<InvitedUser> {
  const key = writeKeyOf(request);
  const made_by = key.writeId ?? randomUUID();
  const code = createHmac('sha256', request.headers.authorization ?? '')
    .update(made_by)
    .digest('hex')
    .slice(0, 24);
  const code_hash = digest(code);
  const publicUrl = context.publicUrl().replace(/\/+$/, '');
  let isFresh = false;
  const invited = await write(context, async (change): Promise<InvitedUser> => {
    const { db, now } = change;
    const userId = await once(db, key, async () => {
      const user_id = await choose(change);
      const ownSession = user_id === request.caller.id ? request.caller.session_id : undefined;
      const mail = context.smtpUrl ? 'failed' : 'off';
      await replaceInvitation(change, { code_hash, user_id, mail, made_by }, ownSession);
      isFresh = true;
      return user_id;
    });
    const standing = await db
      .selectFrom('invitations')
      .selectAll()
      .where('user_id', '=', userId)
      .where('made_by', '=', made_by)
      .executeTakeFirst();
    if (standing) {
      await db
        .insertInto('invitations')
        .values({ ...standing, code_hash })
        .onConflict(clash => clash.doNothing())
        .execute();
    }
    return {
      ...toUser(await getRow(db, 'users', userId)),
      invite_code: code,
      invite_url: invitationUrl(publicUrl, code),
      invite_expires_at: isoTime(standing?.expires_at ?? now),
      mail: standing?.mail ?? 'off',
    };
  });
  if (!isFresh || !context.smtpUrl) {
    return invited;
  }
  try {
    await sendMail(context.smtpUrl, publicUrl, invited);
  } catch (error) {
    request.log.warn({ reason: (error as Error).message }, 'An invitation could not be mailed');
    return invited;
  }
  await write(context, ({ db }) =>
    db.updateTable('invitations').set({ mail: 'sent' }).where('code_hash', '=', code_hash).execute(),
  );
  return { ...invited, mail: 'sent' };
}
