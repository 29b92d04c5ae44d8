import { useState, type ReactElement } from 'react';
import { FormChoice, FormSheet, FormText, VERBATIM } from '../../../components';
import { userInputSchema, type InvitedUser } from '../../../domain/accountWire';
import { ROLE_LABELS, ROLES, type Role, type User } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useCheckedForm, type CheckedForm } from '../../../infrastructure/react/useCheckedForm';
import type { z } from 'zod';
import { inviteUser } from '../application/consoleCalls';
import { offeredDivisions, placeLabel } from '../domain/places';
import { useServerWrite } from '../../../infrastructure/react/useServerWrite';
import { useRecordForm } from '../hooks/useRecordForm';
import { InvitationShown } from './InvitationShown';

const ROLE_CHOICES = ROLES.map(role => ({ value: role, label: ROLE_LABELS[role] }));
const ROLE_HINTS: Record<Role, string> = {
  worker: 'Records bore logs on assigned work orders.',
  supervisor: 'Approves, rejects and corrects logs on assigned work orders.',
  billing: 'Reads approved logs and PDFs of assigned work orders.',
  admin: 'Sees every record and manages people and work orders.',
};

type UserForm = CheckedForm<z.input<typeof userInputSchema>>;

function RoleAndDivision({ form, user }: { form: UserForm; user?: User }): ReactElement {
  const { roster } = useSignedIn();
  const role = form.fields.watch('role');
  const endsAssignments = user && role !== user.role && roster.ordersOf(user.id).length > 0;
  const hint = endsAssignments ? 'A new role takes this person off all their work orders.' : ROLE_HINTS[role];
  const divisions = offeredDivisions(roster, user?.division_id).map(({ id }) => ({
    value: id,
    label: placeLabel(roster, id),
  }));
  return (
    <>
      <FormChoice form={form} name="role" label="Role" placeholder="Choose a role" options={ROLE_CHOICES} hint={hint} />
      <FormChoice form={form} name="division_id" label="Division" placeholder="No division" options={divisions} />
    </>
  );
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const send = useServerWrite();
  const [invited, setInvited] = useState<InvitedUser | null>(null);
  const form = useCheckedForm({
    schema: userInputSchema,
    initial: { full_name: '', email: '', role: 'worker', division_id: null },
    save: async values => setInvited(await send(inviteUser(values))),
  });
  return (
    <FormSheet
      title={invited ? 'Invitation ready' : 'Invite a user'}
      form={form}
      label="Invite"
      onClose={onClose}
      outcome={invited && <InvitationShown invited={invited} onClose={onClose} />}
    >
      <FormText form={form} name="full_name" label="Name" autoCapitalize="words" autoFocus />
      <FormText form={form} name="email" label="E-mail" inputMode="email" {...VERBATIM} />
      <RoleAndDivision form={form} />
    </FormSheet>
  );
}

export function UserSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const form = useRecordForm({
    kind: 'users',
    record: user,
    schema: userInputSchema,
    initial: { full_name: user.full_name, role: user.role, division_id: user.division_id },
    given: { email: user.email ?? '' },
    onSaved: onClose,
  });
  return (
    <FormSheet title="Edit user" form={form} label="Save" onClose={onClose}>
      <FormText form={form} name="full_name" label="Name" autoCapitalize="words" />
      <RoleAndDivision form={form} user={user} />
    </FormSheet>
  );
}
