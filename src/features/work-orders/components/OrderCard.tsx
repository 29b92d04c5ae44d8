import { memo, type ReactElement } from 'react';
import { LinkCard, Pill } from '../../../components';
import type { WorkOrder } from '../../../domain/directory';
import { useNavigator } from '../../../infrastructure/react/routes';

export const OrderCard = memo(({ order }: { order: WorkOrder }): ReactElement => {
  const navigator = useNavigator();
  return (
    <LinkCard
      title={order.number}
      detail={order.job_name}
      onPress={() => navigator.navigate('WorkOrder', { id: order.id })}
    >
      {order.status === 'closed' && <Pill label="closed" />}
    </LinkCard>
  );
});
