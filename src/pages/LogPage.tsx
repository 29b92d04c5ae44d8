import { useState, type ReactElement } from 'react';
import { Page, Unloaded } from '../components';
import { mayDo } from '../domain/permissions';
import { LogEditorScreen } from '../features/bore-logs';
import { LogDetailScreen } from '../features/review';
import { useSignedIn } from '../infrastructure/react/RosterContext';
import { useParams } from '../infrastructure/react/routes';
import { useHeldLog } from '../infrastructure/react/useHeldLog';

/** A log's URL opens the editor for someone who may edit it, and its detail for anyone else. */
export function LogPage(): ReactElement {
  const { id } = useParams<'Log'>();
  const { me, roster } = useSignedIn();
  // Once open, the editor stays whatever sync does to the log, so that no typing is lost.
  const [editing, setEditing] = useState(id === 'new');
  const held = useHeldLog(id, !editing);
  const log = held.isStale ? undefined : held.data?.shown;
  if (!editing && log && mayDo(roster.actorOn(me, log.work_order_id), 'edit', log)) {
    setEditing(true);
  }
  if (editing) {
    return <LogEditorScreen />;
  }
  return held.data ? (
    <LogDetailScreen />
  ) : (
    <Page title="Bore log">
      <Unloaded query={held} />
    </Page>
  );
}
