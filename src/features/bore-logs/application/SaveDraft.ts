import { isEditable, type BoreLog } from '../../../domain/boreLog';
import { applyEdit, startDraft } from '../../../domain/logChanges';
import { logContentSchema, type LogContent } from '../../../domain/logContent';
import type { LogLedger, LogStore } from '../../../domain/ports/logStore';
import { EDIT_LOST } from '../../../domain/queue/notice';
import { upsertOf, type Outbox } from '../../../domain/queue/Outbox';
import { replaceRefused } from '../../../domain/queue/replaceRefused';
import { writesOf } from '../../../domain/queue/syncItem';
import { parseOrRefuse } from '../../../domain/refusal';
import { followDraft, isOvertaken, type OpenDraft } from './followDraft';

/** Saves what an author has typed, valid or not, together with its queue item. */
export class SaveDraft {
  constructor(
    private readonly store: LogStore,
    private readonly outbox: Outbox,
  ) {}

  /**
   * `seen` is the log as the editor loaded it or last got it from here, and null for the first change
   * to a new one. Calls must not overlap. The result may have another id, after a conflict.
   */
  async run(seen: BoreLog | null, typed: LogContent): Promise<BoreLog> {
    const content = parseOrRefuse(logContentSchema, typed);
    return this.store.write(async ledger =>
      seen ? this.edit(ledger, await followDraft(ledger, seen), content) : this.create(ledger, content, null),
    );
  }

  private async create(ledger: LogLedger, content: LogContent, copy_of: string | null): Promise<BoreLog> {
    const id = this.outbox.newId();
    const author = await ledger.actorOn(content.work_order_id);
    const draft = startDraft({ id, client_key: id, author_id: author.id, copy_of }, content, this.outbox.now());
    await this.outbox.queueNew(ledger, draft);
    return draft;
  }

  private async edit(ledger: LogLedger, open: OpenDraft, content: LogContent): Promise<BoreLog> {
    const { held, seen } = open;
    // It was changed, submitted or deleted while this editor stayed open. The typing is kept all the same.
    if (!isEditable(seen.status) || isOvertaken(open)) {
      const copy = await this.create(ledger, content, seen.id);
      await ledger.addNotice(this.outbox.notice(seen.id, EDIT_LOST, null, copy.id));
      return copy;
    }
    const edited = applyEdit(
      seen,
      await ledger.actorOn(seen.work_order_id),
      { ...content, version: seen.version },
      this.outbox.now(),
    );
    if (edited === seen) {
      return seen;
    }
    const write = upsertOf(edited);
    const last = writesOf(held.items).pop();
    if (last?.op === 'upsert' && !last.frozen) {
      await ledger.saveWorking(edited);
      await ledger.updateItems([last.id], { payload: write.payload });
    } else {
      await this.outbox.queue(ledger, held, seen, write, edited);
      await replaceRefused(ledger, edited.id);
    }
    return edited;
  }
}
