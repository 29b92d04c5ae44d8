import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Fact } from '../../../components';
import { ORDER_ROLES, type OrderRole, type WorkOrder } from '../../../domain/directory';
import { byText } from '../../../domain/Roster';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';

const CREW_LABELS: Record<OrderRole, string> = { worker: 'Workers', supervisor: 'Supervisors', billing: 'Billing' };

export function OrderFacts({ order }: { order: WorkOrder }): ReactElement {
  const { roster } = useSignedIn();
  const namesOf = (role: OrderRole): string =>
    roster
      .assignmentsOn(order.id)
      .filter(assignment => assignment.role_on_order === role)
      .map(assignment => roster.nameOf(assignment.user_id))
      .sort(byText(name => name))
      .join(', ');
  return (
    <Card>
      <View className="flex-row gap-4">
        <Fact className="flex-1" label="Company" value={roster.companies.get(order.company_id)?.name ?? '—'} />
        <Fact className="flex-1" label="Division" value={roster.divisions.get(order.division_id)?.name ?? '—'} />
      </View>
      {ORDER_ROLES.map(
        role => namesOf(role) !== '' && <Fact key={role} label={CREW_LABELS[role]} value={namesOf(role)} />,
      )}
    </Card>
  );
}
