import { counted } from '../../../domain/plural';
import type { SyncPosition } from '../../../domain/queue/syncPosition';

export interface Freshness {
  lastSyncedAt: number | null;
  /** No log is known to be missing from this device. */
  complete: boolean;
  remaining: number;
}

/** A later sync can stop halfway too, as when a new assignment brings a work order's whole history. */
export function freshnessOf(position: SyncPosition | null, lastSyncedAt: number | null): Freshness {
  const remaining = position?.remaining ?? 0;
  return { lastSyncedAt, complete: position?.complete === true && remaining === 0, remaining };
}

export function spellIncomplete({ lastSyncedAt, remaining }: Freshness): string {
  const which = lastSyncedAt === null ? 'first' : 'latest';
  const toCome = remaining > 0 ? ` About ${counted(remaining, 'log')} still to come.` : '';
  return `This device has not finished its ${which} sync, so these totals may be too low.${toCome}`;
}

export function spellFreshness(freshness: Freshness, spellTime: (moment: number) => string): string {
  return freshness.complete && freshness.lastSyncedAt !== null
    ? `Last synced ${spellTime(freshness.lastSyncedAt)}`
    : spellIncomplete(freshness);
}
