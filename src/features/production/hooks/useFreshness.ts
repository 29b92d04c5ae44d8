import { useSetting } from '../../../infrastructure/react/useDeviceState';
import type { Freshness } from '../domain/wording';

/** Undefined while it is being read. */
export function useFreshness(): Freshness | undefined {
  const [lastSyncedAt, position] = [useSetting('last_synced_at'), useSetting('sync_position')];
  return lastSyncedAt === undefined || position === undefined
    ? undefined
    : { lastSyncedAt, complete: position?.complete ?? false, remaining: position?.remaining ?? 0 };
}
