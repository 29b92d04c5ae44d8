import type { ReactElement } from 'react';
import { FormEnd, FormText } from '../../../components';
import { useParams } from '../../../infrastructure/react/routes';
import { Doorway } from '../components/Doorway';
import { EmailField, LinkFields, NewPasswordField, ToSignIn } from '../components/EntryFields';
import { useSetupForm } from '../hooks/useEntryForms';

export function SetupScreen(): ReactElement {
  const form = useSetupForm(useParams<'Setup'>()?.code ?? '');
  return (
    <Doorway
      title="Set up Bore Log Field"
      subtitle="Create the first administrator. You invite everyone else afterwards."
    >
      <LinkFields form={form} label="Set-up link or code" />
      <FormText form={form} name="full_name" label="Name" autoCapitalize="words" autoComplete="name" />
      <EmailField form={form} />
      <NewPasswordField form={form} />
      <FormEnd form={form} label="Create administrator" />
      <ToSignIn />
    </Doorway>
  );
}
