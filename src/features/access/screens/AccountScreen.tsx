import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Fact, LinkCard, LockIcon, Page, RefreshCwIcon } from '../../../components';
import { ROLE_LABELS } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { AddressSheet, PasswordSheet } from '../components/AccountSheets';
import { SignOutButton } from '../components/SignOutButton';
import { useAccess } from '../hooks/useAccess';
import { useAsksForServer } from '../hooks/useAccountForms';

export function AccountScreen(): ReactElement {
  const { me, roster } = useSignedIn();
  const { access } = useAccess();
  const asksForServer = useAsksForServer();
  const [open, setOpen] = useState<'password' | 'address' | null>(null);
  const close = (): void => setOpen(null);
  const division = roster.divisions.get(me.division_id ?? '');
  return (
    <Page title="Account">
      <Card>
        <View>
          <AppText variant="heading">{me.full_name}</AppText>
          <AppText variant="caption">{me.email}</AppText>
        </View>
        <Fact label="Role" value={ROLE_LABELS[me.role]} />
        {division && <Fact label="Division" value={division.name} />}
      </Card>
      <LinkCard title="Change password" glyph={LockIcon} onPress={() => setOpen('password')} />
      {asksForServer && (
        <LinkCard
          title="Server address"
          detail={access.serverUrl()}
          glyph={RefreshCwIcon}
          onPress={() => setOpen('address')}
        />
      )}
      <SignOutButton />
      {open === 'password' && <PasswordSheet onClose={close} />}
      {open === 'address' && <AddressSheet onClose={close} />}
    </Page>
  );
}
