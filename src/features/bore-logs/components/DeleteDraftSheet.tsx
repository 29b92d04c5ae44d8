import { useState, type ReactElement } from 'react';
import { AppText, ConfirmSheet, Sheet, Unloaded } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { DeleteLockSheet } from '../../sync';
import { useDeleteDraft } from '../hooks/useDeleteDraft';

interface DeleteDraftSheetProps {
  logId: string;
  onClose: () => void;
  onDeleted: () => void;
}

/** Explains the lock while the draft has anything queued, and asks the moment that it has not. */
export function DeleteDraftSheet({ logId, onClose, onDeleted }: DeleteDraftSheetProps): ReactElement {
  const { held, remove } = useDeleteDraft(logId, onDeleted);
  // What was first asked about, so that an edit arriving behind the sheet is not deleted unseen.
  const [asked, setAsked] = useState<BoreLog>();
  const log = held.data?.shown;
  if (held.data && log && held.data.items.length > 0) {
    return <DeleteLockSheet items={held.data.items} onClose={onClose} />;
  }
  if (log?.status !== 'draft') {
    return (
      <Sheet title="Delete this draft?" onClose={onClose}>
        {held.data ? (
          <AppText>
            {log ? 'Only a draft can be deleted, and this log is no longer one.' : 'This draft is already gone.'}
          </AppText>
        ) : (
          <Unloaded query={held} />
        )}
      </Sheet>
    );
  }
  if (!asked && !held.isStale) {
    setAsked(log);
  }
  return (
    <ConfirmSheet
      title="Delete this draft?"
      message="It will be removed from the server and your other devices too. This cannot be undone."
      confirmLabel="Delete draft"
      destructive
      busy={remove.busy}
      problem={remove.problem}
      onConfirm={() => remove.run(asked ?? log)}
      onClose={onClose}
    />
  );
}
