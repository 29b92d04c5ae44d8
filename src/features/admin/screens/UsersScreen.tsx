import { useState, type ReactElement } from 'react';
import { FloatingButton, LinkCard, Pill, PlusIcon } from '../../../components';
import { ROLE_LABELS, type User } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { ConsoleList } from '../components/ConsoleList';
import { DISABLED } from '../components/Flags';
import { InviteSheet } from '../components/UserSheets';
import { placeLabel } from '../domain/places';

export function UsersScreen(): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const [inviting, setInviting] = useState(false);
  const textOf = ({ full_name, email, role, division_id, active }: User): string =>
    [
      full_name,
      email,
      ROLE_LABELS[role],
      division_id && placeLabel(roster, division_id),
      active ? '' : 'disabled',
    ].join(' ');
  return (
    <>
      <ConsoleList
        title="Users"
        rows={[...roster.users.values()]}
        searchLabel="Search users"
        textOf={textOf}
        renderRow={({ id, full_name, email, role, active }) => (
          <LinkCard
            title={full_name}
            detail={email ?? undefined}
            onPress={() => navigator.navigate('AdminUser', { id })}
          >
            <Pill label={ROLE_LABELS[role]} />
            {!active && DISABLED}
          </LinkCard>
        )}
        floating={<FloatingButton label="Invite user" glyph={PlusIcon} onPress={() => setInviting(true)} />}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </>
  );
}
