import { z } from 'zod';
import { changePasswordSchema, emptySchema } from '../../../domain/accountWire';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useCheckedForm, type CheckedForm } from '../../../infrastructure/react/useCheckedForm';
import { useServerWrite } from '../../../infrastructure/react/useServerWrite';
import { PLATFORM } from '../../../infrastructure/tokens';
import { useAccess } from './useAccess';

const addressForm = z.object({ server: z.string() });

/** True on a phone; a browser talks to the server that served it. */
export function useAsksForServer(): boolean {
  return useService(PLATFORM).fixedServerUrl === null;
}

export function usePasswordForm(onChanged: () => void): CheckedForm<z.input<typeof changePasswordSchema>> {
  const send = useServerWrite();
  return useCheckedForm({
    schema: changePasswordSchema,
    initial: { current_password: '', password: '' },
    save: body => send({ method: 'POST', path: '/auth/change-password', body, reply: emptySchema }).then(onChanged),
  });
}

export function useAddressForm(onMoved: () => void): CheckedForm<z.input<typeof addressForm>> {
  const { access } = useAccess();
  return useCheckedForm({
    schema: addressForm,
    initial: { server: access.serverUrl() },
    save: ({ server }) => access.moveServer(server).then(onMoved),
  });
}
