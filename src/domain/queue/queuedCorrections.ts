import type { Correction } from '../boreLog';
import type { SyncItem } from './syncItem';

/** The corrections in a log's queue, as they will stand once the server has taken them. */
export function queuedCorrections(items: readonly SyncItem[], ownerId: string): Correction[] {
  return items
    .filter(item => item.op === 'correction')
    .map(({ id, record_id, version, created_at, payload: { reason, before, after } }) => ({
      id,
      bore_log_id: record_id,
      editor_id: ownerId,
      reason,
      version: version + 1,
      before,
      after: { ...before, ...after },
      created_at: new Date(created_at).toISOString(),
    }));
}
