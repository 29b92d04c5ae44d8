import { mayDo } from '../../../domain/permissions';
import type { LogStore } from '../../../domain/ports/logStore';
import type { Outbox } from '../../../domain/queue/Outbox';
import { notAllowed } from '../../../domain/refusal';

/** Queues one more PDF of a log's latest version. Works offline, and replaces none. */
export class RegeneratePdf {
  constructor(
    private readonly store: LogStore,
    private readonly outbox: Outbox,
  ) {}

  run(logId: string): Promise<void> {
    return this.store.write(async ledger => {
      const { shown: log } = await ledger.hold(logId);
      if (!log || !mayDo(await ledger.actorOn(log.work_order_id), 'regenerate_pdf', log)) {
        throw notAllowed('Only an administrator can regenerate a PDF, and only for an approved log');
      }
      await this.outbox.queuePdf(ledger, logId, log.version, true);
    });
  }
}
