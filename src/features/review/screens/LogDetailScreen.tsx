import type { ReactElement } from 'react';
import { Button, EmptyState, FirstSyncUnfinished, Page, SearchIcon, Spinner, Unloaded } from '../../../components';
import { goHome, useNavigator, useParams } from '../../../infrastructure/react/routes';
import { useFirstSyncDone, useSyncActivity } from '../../../infrastructure/react/useDeviceState';
import { LogReader } from '../components/LogReader';
import { useLogDetail } from '../hooks/useLogDetail';

function MissingLog(): ReactElement {
  const navigator = useNavigator();
  const [firstSyncDone, { running }] = [useFirstSyncDone(), useSyncActivity()];
  if (firstSyncDone && running) {
    return <Spinner />;
  }
  return firstSyncDone ? (
    <EmptyState
      glyph={SearchIcon}
      title="Log not found"
      detail="It may not have synced to this device yet, or it was deleted or is no longer visible to you."
    >
      <Button kind="secondary" label="Go to Home" onPress={() => goHome(navigator)} />
    </EmptyState>
  ) : (
    <FirstSyncUnfinished />
  );
}

export function LogDetailScreen(): ReactElement {
  const { id } = useParams<'Log'>();
  const { detail, query } = useLogDetail(id);
  return detail ? (
    <LogReader key={id} detail={detail} />
  ) : (
    <Page title="Bore log">{detail === null ? <MissingLog /> : <Unloaded query={query} />}</Page>
  );
}
