import type { ReactElement } from 'react';
import { AppText, Button, RefreshCwIcon, Sheet } from '../../../components';
import { DELETE_LOCK_MESSAGE, type SyncItem } from '../../../domain/queue/syncItem';
import { useRetryNow } from '../hooks/useQueue';
import { Tracker } from './Tracker';

export function DeleteLockSheet({ items, onClose }: { items: SyncItem[]; onClose: () => void }): ReactElement {
  const retry = useRetryNow();
  return (
    <Sheet title={DELETE_LOCK_MESSAGE} onClose={onClose}>
      <AppText>
        This device has work on this log that the server does not. You can delete the draft once it has synced.
      </AppText>
      <Tracker items={items} />
      <Button label="Retry now" glyph={RefreshCwIcon} busy={retry.busy} onPress={retry.run} />
    </Sheet>
  );
}
