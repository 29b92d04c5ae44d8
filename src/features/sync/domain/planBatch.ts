import { LIMITS } from '../../../domain/limits';
import type { SyncItem } from '../../../domain/queue/syncItem';

/** A queue item without its payload. */
export type ItemOutline = Pick<SyncItem, 'id' | 'record_id' | 'op' | 'state' | 'attempts' | 'next_try_at'> & {
  bytes: number;
};

/** Items by log, each log's in order, and the logs in the order of their oldest item. */
export function byLog<Item extends { record_id: string }>(items: readonly Item[]): Map<string, Item[]> {
  const chains = new Map<string, Item[]>();
  for (const item of items) {
    const chain = chains.get(item.record_id) ?? [];
    chain.push(item);
    chains.set(item.record_id, chain);
  }
  return chains;
}

export interface BatchPlan {
  items: ItemOutline[];
  bytes: number;
  /** Nothing that may go was left out. */
  last: boolean;
}

/** The oldest writes that fit, and always at least one. A log's first write decides whether its others may go. */
export function planBatch(
  writes: readonly ItemOutline[],
  mayGo: (first: ItemOutline) => boolean,
  mostBytes: number,
): BatchPlan {
  const plan: BatchPlan = { items: [], bytes: 0, last: true };
  for (const chain of byLog(writes).values()) {
    for (const item of chain[0] && mayGo(chain[0]) ? chain : []) {
      if (
        plan.items.length === LIMITS.writesPerPush ||
        (plan.items.length > 0 && plan.bytes + item.bytes > mostBytes)
      ) {
        return { ...plan, last: false };
      }
      plan.items.push(item);
      plan.bytes += item.bytes;
    }
  }
  return plan;
}

/** The counter counts logs, not items. */
export function countWaitingLogs(items: readonly { record_id: string }[]): number {
  return new Set(items.map(item => item.record_id)).size;
}
