import { memo, useState, type ReactElement } from 'react';
import { Page, Unloaded } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { dayOf } from '../../../domain/days';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useHeldLog } from '../../../infrastructure/react/useHeldLog';
import { PLATFORM } from '../../../infrastructure/tokens';
import { DraftEditor } from '../components/draft/DraftEditor';
import { newLogContent } from '../domain/newLog';

interface LogEditorScreenProps {
  /** Null for a new log. */
  log: BoreLog | null;
  /** The work order that a new log was started from. */
  order?: string;
  /** The log whose header a new one starts from. */
  after?: string;
  /** Told a new log's id at its first save, and again if a conflict moves it. */
  onSavedAs: (logId: string) => void;
}

export const LogEditorScreen = memo(({ log, order, after, onSavedAs }: LogEditorScreenProps): ReactElement => {
  const { me, roster } = useSignedIn();
  const { clock } = useService(PLATFORM);
  const previous = useHeldLog(after ?? '', after !== undefined);
  // Settled as the form opens: an order that syncs later must not lock a field that was left empty.
  const [startedFrom] = useState(roster.takesLogsFrom(me, order ?? null) ? order : undefined);
  if (after !== undefined && !previous.data) {
    return (
      <Page title="New bore log">
        <Unloaded query={previous} />
      </Page>
    );
  }
  const orders = roster.ordersOf(me.id).filter(({ status }) => status === 'open');
  const header = previous.data?.shown;
  const locked = orders.find(({ id }) => id === startedFrom);
  const chosen = locked ?? orders.find(({ id }) => id === header?.work_order_id || orders.length === 1);
  return (
    <DraftEditor
      log={log}
      content={log ?? newLogContent(dayOf(clock.now()), chosen?.id ?? null, header)}
      orderChoice={{ orders, lockedBecause: locked && 'This log was started from it.' }}
      onSavedAs={onSavedAs}
    />
  );
});
