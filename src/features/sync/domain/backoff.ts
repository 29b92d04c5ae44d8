import type { ItemProgress } from '../../../domain/queue/syncItem';

const DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const LONGEST_DELAY_MS = 1_800_000;

/** How long to wait after that many failures. */
export function backoffAfter(attempts: number): number {
  return attempts === 0 ? 0 : (DELAYS_MS[attempts - 1] ?? LONGEST_DELAY_MS);
}

/** A wait longer than the item's back-off means that the clock was set back, and is over. */
export function waitBeforeTry(item: Pick<ItemProgress, 'attempts' | 'next_try_at'>, now: number): number {
  const wait = item.next_try_at - now;
  return wait > backoffAfter(item.attempts) ? 0 : Math.max(wait, 0);
}
