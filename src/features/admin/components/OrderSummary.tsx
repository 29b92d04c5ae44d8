import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Banner, Button, Card } from '../../../components';
import type { WorkOrder } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { saveRecord } from '../application/consoleCalls';
import { placeLabel } from '../domain/places';
import { lacksSupervisor } from '../domain/staffing';
import { CLOSED } from './Flags';
import { OrderSheet } from './OrderSheet';
import { RecordActions } from './RecordActions';
import { WriteButton } from './WriteButton';

export function OrderSummary({ order }: { order: WorkOrder }): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const [editing, setEditing] = useState(false);
  const open = order.status === 'open';
  const verb = open ? 'Close' : 'Reopen';
  return (
    <Card>
      <View>
        <AppText variant="heading">{roster.orderLabel(order.id)}</AppText>
        <AppText variant="caption">{placeLabel(roster, order.division_id)}</AppText>
      </View>
      {!open && CLOSED}
      {lacksSupervisor(roster, order) && (
        <Banner
          tone="warning"
          title="No supervisor"
          message="Nobody can review this order's logs. Assign a supervisor below."
        />
      )}
      <RecordActions name={order.number} onEdit={() => setEditing(true)}>
        <Button
          label="Logs"
          kind="secondary"
          className="grow"
          onPress={() => navigator.navigate('WorkOrder', { id: order.id })}
        />
        <WriteButton
          label={`${verb} order`}
          title={`${verb} ${order.number}?`}
          message={
            open
              ? 'Crews can start no new logs on it. Logs already begun are still accepted, marked as late.'
              : 'Its crew can start new logs on it again.'
          }
          call={saveRecord('work-orders', order, { status: open ? 'closed' : 'open' })}
        />
      </RecordActions>
      {editing && <OrderSheet order={order} onClose={() => setEditing(false)} />}
    </Card>
  );
}
