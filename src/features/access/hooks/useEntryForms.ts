import { z } from 'zod';
import { acceptInviteSchema, setupSchema, signInSchema } from '../../../domain/accountWire';
import { useCheckedForm, type CheckedForm } from '../../../infrastructure/react/useCheckedForm';
import { readEntryLink } from '../domain/entryLink';
import { useAccess } from './useAccess';

/* The three ways in. `server` is checked by `AccessControl`, which needs it only on a phone. */

const server = z.string();
const code = z.string().trim().min(1, 'Paste the link, or enter the code');
const signInForm = signInSchema.extend({ server });
const invitationForm = acceptInviteSchema.extend({ server, code });
const setupForm = setupSchema.extend({ server, code });

/** A pasted link brings its own server. */
function withLinkRead<Values extends { code: string; server: string }>(values: Values): Values {
  const link = readEntryLink(values.code);
  return { ...values, code: link.code, server: link.server ?? values.server };
}

export function useSignInForm(): CheckedForm<z.input<typeof signInForm>> {
  const { access } = useAccess();
  return useCheckedForm({
    schema: signInForm,
    initial: { server: access.serverUrl(), email: '', password: '' },
    save: values => access.signIn(values),
  });
}

export function useInvitationForm(linkCode: string): CheckedForm<z.input<typeof invitationForm>> {
  const { access } = useAccess();
  return useCheckedForm({
    schema: invitationForm,
    initial: { server: access.serverUrl(), code: linkCode, password: '' },
    save: values => access.acceptInvitation({ ...withLinkRead(values), linkCode }),
  });
}

export function useSetupForm(linkCode: string): CheckedForm<z.input<typeof setupForm>> {
  const { access } = useAccess();
  return useCheckedForm({
    schema: setupForm,
    initial: { server: access.serverUrl(), code: linkCode, full_name: '', email: '', password: '' },
    save: values => access.setUp({ ...withLinkRead(values), linkCode }),
  });
}
