import type { ReactElement } from 'react';
import { Banner, Button, Problem, TextField } from '../../../components';
import { NOT_AUTHORIZED } from '../application/AccessControl';
import { Doorway } from '../components/Doorway';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactElement {
  const { values, setValue, asksForServer, ended, submit } = useSignInForm();
  const exact = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: () => submit.run() } as const;
  return (
    <Doorway title="Bore Log Field" subtitle="Use the account that your office gave you.">
      {ended && !submit.problem && (
        <Banner
          tone="warning"
          title={NOT_AUTHORIZED}
          message="The server ended your session. Any unsent work is still on this device."
        />
      )}
      {asksForServer && (
        <TextField
          label="Server address"
          inputMode="url"
          placeholder="logs.example.com"
          value={values.server}
          onChangeText={setValue('server')}
          error={submit.fields.server}
          {...exact}
        />
      )}
      <TextField
        label="E-mail"
        keyboardType="email-address"
        autoComplete="username"
        value={values.email}
        onChangeText={setValue('email')}
        error={submit.fields.email}
        {...exact}
      />
      <TextField
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        value={values.password}
        onChangeText={setValue('password')}
        error={submit.fields.password}
        {...exact}
      />
      {Object.keys(submit.fields).length === 0 && <Problem message={submit.problem} />}
      <Button label="Sign in" busy={submit.busy} onPress={submit.run} />
    </Doorway>
  );
}
