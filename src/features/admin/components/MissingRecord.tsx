import type { ReactElement } from 'react';
import { EmptyState, Page, SearchIcon, Spinner } from '../../../components';
import { useSyncActivity } from '../../../infrastructure/react/useDeviceState';

/** The page of a record that this device does not have, or not yet. */
export function MissingRecord({ title }: { title: string }): ReactElement {
  const { running, problem } = useSyncActivity();
  return (
    <Page title={title}>
      {running ? (
        <Spinner />
      ) : (
        <EmptyState
          glyph={SearchIcon}
          title={`${title} not found`}
          detail={problem ?? 'Go back and choose from the list.'}
        />
      )}
    </Page>
  );
}
