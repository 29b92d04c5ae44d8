import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { Button, FormPassword, FormText, VERBATIM } from '../../../components';
import { useNavigator } from '../../../infrastructure/react/routes';
import type { CheckedForm } from '../../../infrastructure/react/useCheckedForm';
import { readEntryLink } from '../domain/entryLink';
import { useAsksForServer } from '../hooks/useAccountForms';

type FieldOf<Input extends object> = { form: CheckedForm<Input> };

export function ServerField<Input extends { server: string }>({ form }: FieldOf<Input>): ReactElement | null {
  const name = 'server' as Path<Input>;
  return useAsksForServer() ? (
    <FormText
      form={form}
      name={name}
      label="Server address"
      inputMode="url"
      placeholder="logs.example.com"
      {...VERBATIM}
    />
  ) : null;
}

export function EmailField<Input extends { email: string }>({ form }: FieldOf<Input>): ReactElement {
  const name = 'email' as Path<Input>;
  return <FormText form={form} name={name} label="E-mail" inputMode="email" autoComplete="username" {...VERBATIM} />;
}

export function NewPasswordField<Input extends { password: string }>({ form }: FieldOf<Input>): ReactElement {
  const name = 'password' as Path<Input>;
  return (
    <FormPassword
      form={form}
      name={name}
      label="New password"
      hint="10 characters or more."
      autoComplete="new-password"
    />
  );
}

/** The code, unless a link has brought a good one, and the server's address, unless a pasted link holds it. */
export function LinkFields<Input extends { code: string; server: string }>({
  form,
  label,
}: FieldOf<Input> & { label: string }): ReactElement {
  const name = 'code' as Path<Input>;
  const { defaultValues, errors, dirtyFields } = form.fields.formState;
  const asks = !defaultValues?.code || 'code' in errors || 'code' in dirtyFields;
  const { server } = readEntryLink(form.fields.watch(name));
  return (
    <>
      {asks && <FormText form={form} name={name} label={label} {...VERBATIM} />}
      {(!server || 'server' in errors) && <ServerField form={form} />}
    </>
  );
}

export function ToSignIn(): ReactElement {
  const navigator = useNavigator();
  return <Button kind="quiet" label="I already have a password" onPress={() => navigator.popTo('SignIn')} />;
}
