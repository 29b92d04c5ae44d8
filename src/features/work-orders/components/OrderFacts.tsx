import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../../components';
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
  const facts = [
    { label: 'Company', value: roster.companies.get(order.company_id)?.name },
    { label: 'Division', value: roster.divisions.get(order.division_id)?.name },
    ...ORDER_ROLES.map(role => ({ label: CREW_LABELS[role], value: namesOf(role) })),
  ];
  return (
    <Card className="gap-2 p-4">
      {facts.map(({ label, value }) =>
        value ? (
          <View key={label} className="flex-row gap-3">
            <AppText variant="caption" className="w-24">
              {label}
            </AppText>
            <AppText variant="label" className="flex-1">
              {value}
            </AppText>
          </View>
        ) : null,
      )}
    </Card>
  );
}
