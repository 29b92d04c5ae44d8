import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClockIcon, CopyIcon, Icon, LockIcon, Pill, StatusPill } from '../../../components';
import { DELETE_LOCK_MESSAGE } from '../../../domain/queue/syncItem';
import type { ListedLog } from '../domain/listedLog';

/** A log's status, the lock while it waits to sync, and whether it is late or a copy. */
export function LogMarks({ log }: { log: Pick<ListedLog, 'status' | 'waiting' | 'late' | 'copy_of'> }): ReactElement {
  return (
    <View testID="log-marks" className="shrink flex-row flex-wrap items-center gap-1.5">
      <StatusPill status={log.status} waiting={log.waiting} />
      {log.waiting && (
        <View accessible role="img" aria-label={DELETE_LOCK_MESSAGE}>
          <Icon glyph={LockIcon} ink="warning" size={18} />
        </View>
      )}
      {log.late && <Pill label="late" tone="warning" glyph={ClockIcon} />}
      {log.copy_of !== null && <Pill label="copy" tone="warning" glyph={CopyIcon} />}
    </View>
  );
}
