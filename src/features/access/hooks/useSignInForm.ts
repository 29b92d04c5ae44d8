import { useState } from 'react';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { PLATFORM } from '../../../infrastructure/tokens';
import { useAccess } from './useAccess';

type SignInValues = Record<'server' | 'email' | 'password', string>;

export interface SignInForm {
  values: SignInValues;
  setValue: (field: keyof SignInValues) => (text: string) => void;
  asksForServer: boolean;
  /** The server ended the last session. */
  ended: boolean;
  submit: Action<[]>;
}

export function useSignInForm(): SignInForm {
  const { access, state } = useAccess();
  const [values, setValues] = useState({ server: access.serverUrl(), email: '', password: '' });
  return {
    values,
    setValue: field => text => setValues(before => ({ ...before, [field]: text })),
    asksForServer: useService(PLATFORM).fixedServerUrl === null,
    ended: state.phase === 'signed-out' && state.ended,
    submit: useAction(() => access.signIn(values)),
  };
}
