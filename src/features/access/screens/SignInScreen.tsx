import type { ReactElement } from 'react';
import { AppText, Banner, Button, FormEnd, FormPassword } from '../../../components';
import { useNavigator } from '../../../infrastructure/react/routes';
import { NOT_AUTHORIZED } from '../application/AccessControl';
import { Doorway } from '../components/Doorway';
import { EmailField, ServerField } from '../components/EntryFields';
import { useAccess } from '../hooks/useAccess';
import { useSignInForm } from '../hooks/useEntryForms';

export function SignInScreen(): ReactElement {
  const { state } = useAccess();
  const navigator = useNavigator();
  const form = useSignInForm();
  return (
    <Doorway title="Bore Log Field" subtitle="Use the account that your office gave you.">
      {state.phase === 'signed-out' && state.ended && !form.problem && (
        <Banner
          tone="warning"
          title={NOT_AUTHORIZED}
          message="The server ended your session. Any unsent work is still on this device."
        />
      )}
      <ServerField form={form} />
      <EmailField form={form} />
      <FormPassword form={form} name="password" label="Password" autoComplete="current-password" />
      <FormEnd form={form} label="Sign in" />
      <Button kind="quiet" label="I have an invitation" onPress={() => navigator.navigate('Invitation')} />
      <AppText variant="caption" className="text-center">
        Forgot your password? Ask your administrator for a new invitation.
      </AppText>
    </Doorway>
  );
}
