import type { ReactElement } from 'react';
import { InvitationScreen, SetupScreen, SignInScreen } from '../features/access';
import { signedOutLinks } from './linking';
import { Navigation, Stack } from './Navigation';

export function SignedOutPages(): ReactElement {
  return (
    <Navigation links={signedOutLinks}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
    </Navigation>
  );
}
