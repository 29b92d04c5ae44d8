import { randomBytes, randomUUID } from 'node:crypto';
import { INVITATION_DAYS, invitationUrl, replaceInvitation } from '../accounts/invitations';
import { digest } from '../accounts/secrets';
import { userByEmail } from '../directory/records';
import { CommandError } from './CommandError';
import type { StorageSettings } from './settings';
import { openStorage, requireDatabase } from './storage';

/** The way back in when no administrator can sign in. */
export async function inviteByEmail(email: string, settings: StorageSettings & { publicUrl: string }): Promise<string> {
  requireDatabase(settings);
  const store = await openStorage(settings);
  const code = randomBytes(12).toString('hex');
  return store
    .write(async (db, changes) => {
      const user = await userByEmail(db, email.trim().toLowerCase());
      if (!user) throw new CommandError(`No user has the e-mail address ${email}`);
      await replaceInvitation(
        { db, changes, now: Date.now() },
        { code_hash: digest(code), user_id: user.id, mail: 'off', made_by: randomUUID() },
      );
      return [
        `${user.full_name} is signed out, and chooses a new password here, within ${INVITATION_DAYS} days:`,
        invitationUrl(settings.publicUrl, code),
      ].join('\n');
    })
    .finally(() => store.close());
}
