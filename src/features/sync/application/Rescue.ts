import type { BoreLog } from '../../../domain/boreLog';
import { applyStatusChange, startDraft } from '../../../domain/logChanges';
import type { LogLedger } from '../../../domain/ports/logStore';
import type { Outbox } from '../../../domain/queue/Outbox';
import type { StatusPayload } from '../../../domain/queue/syncItem';
import type { NoticeText } from '../../../domain/queue/notice';

/** The ways in which work that the server would not take is kept, and its owner told. */
export class Rescue {
  constructor(
    private readonly ledger: LogLedger,
    private readonly outbox: Outbox,
  ) {}

  async tell(log: BoreLog, text: NoticeText, typed: string | null = null, copyId: string | null = null): Promise<void> {
    await this.ledger.addNotice(this.outbox.notice(log.id, text, typed, copyId));
  }

  /** The server has its own version of the log, so this one becomes a draft marked as a copy. */
  async keepAsCopy(log: BoreLog, text: NoticeText, typed: string | null = null): Promise<void> {
    const copy = await this.redraft({ ...log, copy_of: log.id }, this.outbox.newId());
    await this.outbox.queueNew(this.ledger, copy);
    await this.tell(log, text, typed, copy.id);
  }

  /** The server does not have the log, so it is sent as a new one under `id`. */
  async sendAnew(log: BoreLog, id: string, submit: StatusPayload | undefined): Promise<void> {
    const draft = await this.redraft(log, id);
    if (submit) {
      await this.outbox.queueNew(this.ledger, await this.submitted(draft, submit), [
        { op: 'status_change', payload: submit },
      ]);
    } else {
      await this.outbox.queueNew(this.ledger, draft);
    }
  }

  async submitted(log: BoreLog, submit: StatusPayload): Promise<BoreLog> {
    return applyStatusChange(
      log,
      await this.ledger.actorOn(log.work_order_id),
      { ...submit, version: log.version },
      this.outbox.now(),
    );
  }

  private async redraft(log: BoreLog, id: string): Promise<BoreLog> {
    const { id: author_id } = await this.ledger.actorOn(log.work_order_id);
    const client_key = id === log.id ? log.client_key : id;
    return startDraft({ id, client_key, author_id, copy_of: log.copy_of }, log, this.outbox.now());
  }
}
