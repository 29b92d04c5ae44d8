import { useCallback, useRef, useState, type ReactElement } from 'react';
import { EmptyState, LockIcon, Page, Unloaded } from '../components';
import { mayStartLogs } from '../domain/permissions';
import { LogEditorScreen, useOpenedLog } from '../features/bore-logs';
import { LogDetailScreen } from '../features/review';
import { useSignedIn } from '../infrastructure/react/RosterContext';
import { useNavigator, useParams, type StackRoutes } from '../infrastructure/react/routes';

type VisitProps = StackRoutes['Log'] & { onSavedAs: (logId: string) => void };

function NewLog({ order, after, onSavedAs }: VisitProps): ReactElement {
  const [allowed] = useState(mayStartLogs(useSignedIn().me.role));
  return allowed ? (
    <LogEditorScreen log={null} order={order} after={after} onSavedAs={onSavedAs} />
  ) : (
    <Page title="New bore log">
      <EmptyState glyph={LockIcon} title="Only workers and supervisors start bore logs" />
    </Page>
  );
}

function ExistingLog({ id, onSavedAs }: VisitProps): ReactElement {
  const { opened, held } = useOpenedLog(id, 'edit');
  if (opened) {
    return <LogEditorScreen log={opened} onSavedAs={onSavedAs} />;
  }
  return held.data ? (
    <LogDetailScreen />
  ) : (
    <Page title="Bore log">
      <Unloaded query={held} />
    </Page>
  );
}

/** A log's URL opens the editor for someone who may edit it, and its detail for anyone else. */
export function LogPage(): ReactElement {
  const params = useParams<'Log'>();
  const navigator = useNavigator();
  // The editor changes the URL when its log gets an id. Any other change of id is a visit to another log.
  const savedAs = useRef<string | null>(null);
  const [visit, setVisit] = useState({ count: 0, params, id: params.id });
  if (params.id !== visit.id) {
    setVisit(
      params.id === savedAs.current ? { ...visit, id: params.id } : { count: visit.count + 1, params, id: params.id },
    );
  }
  const onSavedAs = useCallback(
    (id: string): void => {
      savedAs.current = id;
      navigator.replaceParams({ id });
    },
    [navigator],
  );
  const Visit = visit.params.id === 'new' ? NewLog : ExistingLog;
  return <Visit key={visit.count} {...visit.params} onSavedAs={onSavedAs} />;
}
