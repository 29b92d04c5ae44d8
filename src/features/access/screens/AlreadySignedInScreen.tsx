import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, CircleUserIcon, EmptyState, Page } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { goHome, useNavigator } from '../../../infrastructure/react/routes';
import { SignOutButton } from '../components/SignOutButton';

/** Where a set-up or invitation link leads while someone is signed in. */
export function AlreadySignedInScreen(): ReactElement {
  const { me } = useSignedIn();
  const navigator = useNavigator();
  return (
    <Page title={useRoute().name === 'Setup' ? 'Set-up link' : 'Invitation'}>
      <EmptyState
        glyph={CircleUserIcon}
        title={`You are signed in as ${me.full_name}`}
        detail="To use this link here, sign out first. Opening it has not used it up."
      >
        <Button label="Stay signed in" onPress={() => goHome(navigator)} />
        <SignOutButton />
      </EmptyState>
    </Page>
  );
}
