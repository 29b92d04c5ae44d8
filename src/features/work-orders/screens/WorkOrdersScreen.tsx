import { useState, type ReactElement } from 'react';
import { EmptyState, ListPage, SearchField, SearchIcon } from '../../../components';
import { counted } from '../../../domain/plural';
import { matching } from '../../../domain/search';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { OrderCard } from '../components/OrderCard';
import { likeliestOrders } from '../domain/orderChoice';

/** Every order that the user is assigned to. */
export function WorkOrdersScreen(): ReactElement {
  const { me, roster } = useSignedIn();
  const [search, setSearch] = useState('');
  const orders = likeliestOrders(roster, me);
  return (
    <ListPage
      title="Work orders"
      subtitle={`${counted(orders.length, 'order')} assigned to you`}
      rows={matching(orders, search, order => roster.orderLabel(order.id))}
      keyOf={order => order.id}
      renderRow={order => <OrderCard order={order} />}
      empty={<EmptyState glyph={SearchIcon} title="No work order matches." detail="Try part of its number or job." />}
    >
      <SearchField label="Search by number or job" value={search} onChangeText={setSearch} />
    </ListPage>
  );
}
