import type { BoreLog } from '../boreLog';
import { contentOf, sameContent } from '../logContent';
import { packStations } from '../packedLog';
import type { HeldLog, LogLedger } from '../ports/logStore';
import type { Clock, IdSource } from '../ports/platform';
import type { Notice, NoticeText } from './notice';
import { newItem, writesOf, type ItemBase, type QueuedWrite, type SyncItem } from './syncItem';

/** No log on the server has it, so a write based on it gets 409. */
export const STALE_REVISION = 0;

export function upsertOf(log: BoreLog): QueuedWrite {
  const { client_key, copy_of } = log;
  return { op: 'upsert', payload: { ...contentOf(log), client_key, copy_of, stations: packStations(log.stations) } };
}

/** Whether someone looking at one would see the other, though this device's own syncs raised its revision. */
export function looksTheSame(a: BoreLog, b: BoreLog): boolean {
  return a.status === b.status && a.version === b.version && a.reject_reason === b.reject_reason && sameContent(a, b);
}

/** Puts writes in the queue, each with the base that the server will judge it by. */
export class Outbox {
  private readonly writeIdPrefix: string;
  private writeCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly ids: IdSource,
  ) {
    // A random prefix and a counter are as unique as a UUID each, and compress to almost nothing.
    this.writeIdPrefix = ids.uuid();
  }

  now(): string {
    return new Date(this.clock.now()).toISOString();
  }

  newId(): string {
    return this.ids.uuid();
  }

  item(logId: string, write: QueuedWrite, base: ItemBase): SyncItem {
    return newItem(`${this.writeIdPrefix}.${++this.writeCount}`, logId, write, base, this.clock.now());
  }

  notice(logId: string, text: NoticeText, typed: string | null, copyId: string | null): Notice {
    return { id: this.newId(), record_id: logId, copy_id: copyId, ...text, typed, created_at: this.clock.now() };
  }

  /** `seen` is the log that the person had on the screen. If it has changed since, the server will say 409. */
  baseFor(held: HeldLog, seen: BoreLog): ItemBase {
    const previous = writesOf(held.items).pop();
    if (previous) {
      return { version: seen.version, revision: null, after: previous.id };
    }
    const { confirmed = seen } = held;
    // Not the revision that was seen, which a restored server may since have given to other content.
    const revision = looksTheSame(confirmed, seen) ? confirmed.revision : STALE_REVISION;
    return { version: seen.version, revision, after: null };
  }

  /** Stores `result` as the working copy and queues the write that leads to it. */
  async queue(ledger: LogLedger, held: HeldLog, seen: BoreLog, write: QueuedWrite, result: BoreLog): Promise<void> {
    const base = this.baseFor(held, seen);
    await ledger.saveWorking(result);
    await ledger.addItems([this.item(result.id, write, base)]);
  }

  /** Queues a log that the server has never seen, and any writes that follow it. */
  async queueNew(ledger: LogLedger, log: BoreLog, followers: QueuedWrite[] = []): Promise<void> {
    const items = [this.item(log.id, upsertOf(log), { version: 1, revision: 0, after: null })];
    for (const write of followers) {
      items.push(this.item(log.id, write, { version: 1, revision: null, after: items[items.length - 1]?.id ?? null }));
    }
    await ledger.saveWorking(log);
    await ledger.addItems(items);
  }

  async queuePdf(ledger: LogLedger, logId: string, version: number, regenerate: boolean): Promise<void> {
    const queued = await ledger.itemsOf([logId]);
    if (!queued.some(item => item.op === 'pdf' && item.version === version)) {
      await ledger.addItems([
        this.item(logId, { op: 'pdf', payload: { regenerate } }, { version, revision: null, after: null }),
      ]);
    }
  }
}
