import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Fact, Page, SectionLabel } from '../../../components';
import { ROLE_LABELS } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useParams } from '../../../infrastructure/react/routes';
import { inviteAgain, saveRecord } from '../application/consoleCalls';
import { StaleNotice } from '../components/ConsoleList';
import { DeviceCards } from '../components/DeviceCards';
import { DISABLED } from '../components/Flags';
import { InvitationShown } from '../components/InvitationShown';
import { MissingRecord } from '../components/MissingRecord';
import { RecordActions } from '../components/RecordActions';
import { UserSheet } from '../components/UserSheets';
import { WriteButton } from '../components/WriteButton';
import { placeLabel } from '../domain/places';

const ON_DISABLING =
  'They can no longer sign in, and their devices are signed out at the next sync. Their logs are kept, and unsent ones stay on their devices.';
const ON_RESET =
  'Their password stops working now, and their devices are signed out at the next sync. Unsent logs stay on them. They get back in with the new invitation.';
const ON_OWN_RESET =
  'Your other devices are signed out at the next sync. Your password works until you use the new invitation.';

export function UserScreen(): ReactElement {
  const { roster, me } = useSignedIn();
  const user = roster.users.get(useParams<'AdminUser'>().id);
  const [editing, setEditing] = useState(false);
  if (!user) {
    return <MissingRecord title="User" />;
  }
  const { full_name: name, active } = user;
  const switchLabel = active ? 'Disable' : 'Enable';
  return (
    <Page title="User">
      <StaleNotice />
      <Card>
        <View>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" selectable>
            {user.email}
          </AppText>
        </View>
        {!active && DISABLED}
        <Fact label="Role" value={ROLE_LABELS[user.role]} />
        <Fact label="Division" value={placeLabel(roster, user.division_id)} />
        <RecordActions name={name} onEdit={() => setEditing(true)}>
          {active && (
            <WriteButton
              label="Reset password"
              title={`Reset the password of ${name}`}
              message={user.id === me.id ? ON_OWN_RESET : ON_RESET}
              call={inviteAgain(user.id)}
              renderOutcome={(invited, close) => <InvitationShown invited={invited} onClose={close} />}
            />
          )}
          <WriteButton
            label={switchLabel}
            title={`${switchLabel} ${name}?`}
            message={active ? ON_DISABLING : 'They can sign in again with their password.'}
            destructive={active}
            call={saveRecord('users', user, { active: !active })}
          />
        </RecordActions>
      </Card>
      <SectionLabel>Devices</SectionLabel>
      <DeviceCards user={user} />
      {editing && <UserSheet user={user} onClose={() => setEditing(false)} />}
    </Page>
  );
}
