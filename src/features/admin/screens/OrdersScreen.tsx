import { useState, type ReactElement } from 'react';
import { BriefcaseIcon, EmptyState, FloatingButton, LinkCard, PlusIcon } from '../../../components';
import type { WorkOrder } from '../../../domain/directory';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { ConsoleList } from '../components/ConsoleList';
import { CLOSED, NO_SUPERVISOR } from '../components/Flags';
import { OrderSheet } from '../components/OrderSheet';
import { orderWords, placeLabel } from '../domain/places';
import { lacksSupervisor } from '../domain/staffing';

export function OrdersScreen(): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const [adding, setAdding] = useState(false);
  const show = (id: string): void => {
    setAdding(false);
    navigator.navigate('AdminOrder', { id });
  };
  const withStatus = (status: WorkOrder['status']): WorkOrder[] =>
    [...roster.workOrders.values()].filter(order => order.status === status);
  return (
    <>
      <ConsoleList
        title="Work orders"
        rows={[...withStatus('open'), ...withStatus('closed')]}
        searchLabel="Search work orders"
        textOf={order => orderWords(roster, order)}
        renderRow={order => (
          <LinkCard
            title={roster.orderLabel(order.id)}
            detail={placeLabel(roster, order.division_id)}
            onPress={() => show(order.id)}
          >
            {order.status === 'closed' ? CLOSED : lacksSupervisor(roster, order) && NO_SUPERVISOR}
          </LinkCard>
        )}
        empty={<EmptyState glyph={BriefcaseIcon} title="No work orders yet" detail="Add one, then assign its crew." />}
        floating={<FloatingButton label="Add work order" glyph={PlusIcon} onPress={() => setAdding(true)} />}
      />
      {adding && <OrderSheet onClose={() => setAdding(false)} onSaved={show} />}
    </>
  );
}
