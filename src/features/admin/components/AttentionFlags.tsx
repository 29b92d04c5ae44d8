import { useState, type ReactElement } from 'react';
import { Banner, Button, CloudUploadIcon, LinkCard, Pill, SectionLabel } from '../../../components';
import { spellMoment } from '../../../domain/days';
import { explain } from '../../../domain/explain';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { lacksSupervisor } from '../domain/staffing';
import { unsentWork } from '../domain/unsentWork';
import { useDevices } from '../hooks/useDevices';
import { DISABLED, NO_SUPERVISOR } from './Flags';

const AT_FIRST = 3;
const THEN_MORE = 20;

/** A few of a kind, so that the consoles stay within reach. */
function FirstFew({ cards, noun }: { cards: ReactElement[]; noun: string }): ReactElement {
  const [limit, setLimit] = useState(AT_FIRST);
  return (
    <>
      {cards.slice(0, limit)}
      {cards.length > limit && (
        <Button
          kind="quiet"
          label={`Show more (${cards.length} ${noun})`}
          onPress={() => setLimit(limit + THEN_MORE)}
        />
      )}
    </>
  );
}

/** Work that is stuck: logs that devices have not sent, and orders whose logs nobody could review. */
export function AttentionFlags(): ReactElement | null {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const devices = useDevices();
  const people = unsentWork(roster, devices.data ?? []).map(({ user, logs, reportedAt }) => (
    <LinkCard
      key={user.id}
      title={user.full_name}
      detail={`As reported ${spellMoment(reportedAt)}`}
      onPress={() => navigator.navigate('AdminUser', { id: user.id })}
    >
      {!user.active && DISABLED}
      <Pill tone="warning" glyph={CloudUploadIcon} label={counted(logs, 'unsent log')} />
    </LinkCard>
  ));
  const orders = [...roster.workOrders.values()]
    .filter(order => lacksSupervisor(roster, order))
    .map(({ id }) => (
      <LinkCard key={id} title={roster.orderLabel(id)} onPress={() => navigator.navigate('AdminOrder', { id })}>
        {NO_SUPERVISOR}
      </LinkCard>
    ));
  if (people.length + orders.length === 0 && !devices.error) {
    return null;
  }
  return (
    <>
      <SectionLabel>Needs attention</SectionLabel>
      {devices.error && (
        <Banner tone="neutral" title="Devices could not be checked for unsent logs" message={explain(devices.error)} />
      )}
      <FirstFew cards={people} noun="people" />
      <FirstFew cards={orders} noun="work orders" />
    </>
  );
}
