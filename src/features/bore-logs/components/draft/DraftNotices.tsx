import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Banner, Button, CopyIcon } from '../../../../components';
import { isEditable, lastEvent } from '../../../../domain/boreLog';
import { useSignedIn } from '../../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../../infrastructure/react/routes';
import { COPY_WARNING } from '../../domain/warnings';
import { useDraftQueue, type Draft } from '../../hooks/useDraft';

const KEPT_AS_NEW = 'Anything that you change here is kept as a new draft.';

/** What the author must know before typing: a rejection, a refusal, a conflict, or another device's doing. */
export function DraftNotices({ draft }: { draft: Draft }): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const { refusal, gone } = useDraftQueue(draft);
  const { id, status, reason, rejectedBy, original } = useStore(
    draft.autosave.state,
    useShallow(({ log }) => ({
      id: log?.id,
      status: log?.status,
      reason: log?.reject_reason,
      rejectedBy: log && lastEvent(log, 'reject')?.by,
      original: log?.copy_of,
    })),
  );
  return (
    <>
      {status === 'rejected' && (
        <Banner
          tone="danger"
          title={rejectedBy && roster.users.has(rejectedBy) ? `Rejected by ${roster.nameOf(rejectedBy)}` : 'Rejected'}
          message={reason ?? 'No reason was given.'}
        />
      )}
      {refusal && <Banner tone="danger" title="The server did not accept this log" message={refusal} />}
      {original && (
        <Banner tone="warning" glyph={CopyIcon} message={COPY_WARNING}>
          <Button kind="secondary" label="See the other log" onPress={() => navigator.push('Log', { id: original })} />
        </Banner>
      )}
      {id && status && !isEditable(status) && (
        <Banner tone="info" title={`This log is now ${status}`} message={KEPT_AS_NEW}>
          <Button kind="secondary" label="View the log" onPress={() => navigator.replace('Log', { id })} />
        </Banner>
      )}
      {gone && <Banner tone="warning" title="This draft was deleted on another device" message={KEPT_AS_NEW} />}
    </>
  );
}
