import { useSetting } from '../../../infrastructure/react/useDeviceState';
import { freshnessOf, type Freshness } from '../domain/freshness';

/** Undefined while it is being read. */
export function useFreshness(): Freshness | undefined {
  const [lastSyncedAt, position] = [useSetting('last_synced_at'), useSetting('sync_position')];
  return lastSyncedAt === undefined || position === undefined ? undefined : freshnessOf(position, lastSyncedAt);
}
