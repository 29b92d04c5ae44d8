import type { LogLedger } from '../../../domain/ports/logStore';
import type { SyncItem } from '../../../domain/queue/syncItem';
import { progressAfter, type ItemEvent } from '../domain/itemMachine';
import type { ItemOutline } from '../domain/planBatch';
import type { SyncLedger, SyncStore } from './SyncLedger';

/** Runs items through their machine. Those that stand alike move together, in one statement. */
export async function advance(ledger: LogLedger, items: readonly SyncItem[], event: ItemEvent): Promise<void> {
  const alike = new Map<string, SyncItem[]>();
  for (const item of items) {
    const key = JSON.stringify([
      item.state,
      item.attempts,
      item.last_error,
      item.refused_fields,
      item.attempts && item.next_try_at,
    ]);
    alike
      .set(key, alike.get(key) ?? [])
      .get(key)
      ?.push(item);
  }
  for (const group of alike.values()) {
    const [{ state, attempts, last_error, next_try_at, frozen, in_doubt, refused_fields }] = group as [SyncItem];
    const progress = progressAfter(
      { state, attempts, last_error, next_try_at, frozen, in_doubt, refused_fields },
      event,
    );
    await ledger.updateItems(
      group.map(item => item.id),
      progress,
    );
  }
}

/** The items as they stand now. One may have left the queue since it was chosen. */
export async function reread(
  ledger: LogLedger,
  chosen: readonly Pick<SyncItem, 'id' | 'record_id'>[],
): Promise<SyncItem[]> {
  const items = new Map((await ledger.itemsOf(chosen.map(item => item.record_id))).map(item => [item.id, item]));
  return chosen.flatMap(({ id }) => items.get(id) ?? []);
}

/**
 * Nothing stays "sending" after a crash, or after a reply that could not be stored. Gives the items that `isOurs`
 * picks, which nobody else may be sending. It writes only if it must, since a write holds up every read.
 */
export async function releaseStranded(
  store: SyncStore,
  isOurs: (item: ItemOutline) => boolean,
): Promise<ItemOutline[]> {
  const outline = async (ledger: SyncLedger): Promise<ItemOutline[]> => (await ledger.outline()).filter(isOurs);
  const ours = await store.read(outline);
  const stranded = ours.filter(item => item.state === 'sending');
  return stranded.length === 0
    ? ours
    : store.write(async ledger => {
        await advance(ledger, await reread(ledger, stranded), { type: 'release' });
        return outline(ledger);
      });
}
