import type { ReactElement } from 'react';
import { FormEnd } from '../../../components';
import { useParams } from '../../../infrastructure/react/routes';
import { Doorway } from '../components/Doorway';
import { LinkFields, NewPasswordField, ToSignIn } from '../components/EntryFields';
import { useInvitationForm } from '../hooks/useEntryForms';

export function InvitationScreen(): ReactElement {
  const form = useInvitationForm(useParams<'Invitation'>()?.code ?? '');
  return (
    <Doorway
      title="Choose your password"
      subtitle="From then on you sign in to Bore Log Field with it and your e-mail address."
    >
      <LinkFields form={form} label="Invitation link or code" />
      <NewPasswordField form={form} />
      <FormEnd form={form} label="Accept invitation" />
      <ToSignIn />
    </Doorway>
  );
}
