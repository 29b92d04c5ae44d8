import type { ReactElement } from 'react';
import {
  Banner,
  BriefcaseIcon,
  ClipboardListIcon,
  EmptyState,
  FirstSyncUnfinished,
  Page,
  SectionLabel,
} from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useParams } from '../../../infrastructure/react/routes';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { LogListPage, useLogList } from '../../bore-logs';
import { NewLogButton } from '../components/NewLogButton';
import { OrderFacts } from '../components/OrderFacts';
import { OrderTotalsCard } from '../components/OrderTotalsCard';

export function WorkOrderScreen(): ReactElement {
  const { id } = useParams<'WorkOrder'>();
  const { me, roster } = useSignedIn();
  const list = useLogList({ workOrderIds: [id] });
  const firstSyncDone = useFirstSyncDone();
  const order = roster.order(id);
  if (!order) {
    return (
      <Page title="Work order">
        {firstSyncDone ? (
          <EmptyState
            glyph={BriefcaseIcon}
            title="Work order not found"
            detail="It does not exist, or you are not assigned to it."
          />
        ) : (
          <FirstSyncUnfinished />
        )}
      </Page>
    );
  }
  const takesLogs = roster.takesLogsFrom(me, id);
  const noLogs = me.role === 'billing' ? 'No approved logs yet.' : 'No bore logs on this work order.';
  return (
    <LogListPage
      withinOrder
      title={order.number}
      subtitle={order.job_name}
      floating={takesLogs && <NewLogButton order={id} />}
      list={list}
      empty={<EmptyState glyph={ClipboardListIcon} title={takesLogs ? 'No bore logs yet — tap New.' : noLogs} />}
    >
      {order.status === 'closed' && <Banner tone="neutral" message="This work order is closed." />}
      {me.role !== 'admin' && !roster.isAssigned(me.id, id) && (
        <Banner
          tone="neutral"
          message="You are not assigned to this work order. Only logs that you wrote or approved are listed and counted."
        />
      )}
      <OrderTotalsCard workOrderId={id} />
      <OrderFacts order={order} />
      <SectionLabel>Bore logs</SectionLabel>
    </LogListPage>
  );
}
