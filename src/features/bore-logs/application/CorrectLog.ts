import type { BoreLog } from '../../../domain/boreLog';
import { applyCorrection } from '../../../domain/logChanges';
import { changedFields, type LogSnapshot } from '../../../domain/logContent';
import { correctionRequestSchema } from '../../../domain/logWrites';
import type { LogStore } from '../../../domain/ports/logStore';
import type { Outbox } from '../../../domain/queue/Outbox';
import { parseOrRefuse } from '../../../domain/refusal';

export interface CorrectionInput {
  corrected: LogSnapshot;
  reason: string;
  confirm_overage?: boolean;
}

/** Queues a correction and, for an approved log, the PDF that the new version is owed. Works offline. */
export class CorrectLog {
  constructor(
    private readonly store: LogStore,
    private readonly outbox: Outbox,
  ) {}

  /** `seen` is the log as the correction's editor loaded it. */
  run(seen: BoreLog, { corrected, reason, confirm_overage }: CorrectionInput): Promise<void> {
    return this.store.write(async ledger => {
      const held = await ledger.hold(seen.id);
      const after = changedFields(seen, corrected);
      const request = parseOrRefuse(correctionRequestSchema, { after, reason, confirm_overage, version: seen.version });
      const actor = await ledger.actorOn(seen.work_order_id);
      const { log, correction } = applyCorrection(held.working ?? seen, actor, request, this.outbox.now());
      const payload = { reason: correction.reason, before: correction.before, after, confirm_overage };
      await this.outbox.queue(ledger, held, seen, { op: 'correction', payload }, log);
      if (log.status === 'approved') {
        await this.outbox.queuePdf(ledger, log.id, log.version, false);
      }
    });
  }
}
