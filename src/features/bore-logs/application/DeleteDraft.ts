import type { BoreLog } from '../../../domain/boreLog';
import { checkDelete } from '../../../domain/logChanges';
import type { LogStore } from '../../../domain/ports/logStore';
import type { Outbox } from '../../../domain/queue/Outbox';
import { DELETE_LOCK_MESSAGE } from '../../../domain/queue/syncItem';
import { Refusal } from '../../../domain/refusal';

/** Deletes its author's fully synced draft. The check and the delete share one transaction. */
export class DeleteDraft {
  constructor(
    private readonly store: LogStore,
    private readonly outbox: Outbox,
  ) {}

  /** `seen` is the draft that the person agreed to delete. If it has changed since, the server keeps it. */
  run(seen: BoreLog): Promise<void> {
    return this.store.write(async ledger => {
      const held = await ledger.hold(seen.id);
      if (!held.shown) {
        return;
      }
      if (held.items.length > 0) {
        throw new Refusal(422, 'waiting_to_sync', DELETE_LOCK_MESSAGE);
      }
      checkDelete(held.shown, await ledger.actorOn(held.shown.work_order_id), held.shown);
      await ledger.markDeleted(held.shown);
      await ledger.addItems([
        this.outbox.item(seen.id, { op: 'delete', payload: {} }, this.outbox.baseFor(held, seen)),
      ]);
    });
  }
}
