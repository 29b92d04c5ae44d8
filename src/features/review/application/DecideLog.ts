import type { BoreLog } from '../../../domain/boreLog';
import { applyStatusChange } from '../../../domain/logChanges';
import { statusChangeSchema } from '../../../domain/logWrites';
import type { LogStore } from '../../../domain/ports/logStore';
import type { Outbox } from '../../../domain/queue/Outbox';
import { parseOrRefuse } from '../../../domain/refusal';

export type Decision =
  { action: 'approve'; signature?: string } | { action: 'reject'; reason: string } | { action: 'archive' };

/** Approves, rejects or archives exactly the log that was on the screen. Works offline. */
export class DecideLog {
  constructor(
    private readonly store: LogStore,
    private readonly outbox: Outbox,
  ) {}

  run(seen: BoreLog, decision: Decision): Promise<void> {
    return this.store.write(async ledger => {
      const held = await ledger.hold(seen.id);
      const log = held.working ?? seen;
      const request = parseOrRefuse(statusChangeSchema, { ...decision, version: seen.version });
      const decided = applyStatusChange(log, await ledger.actorOn(log.work_order_id), request, this.outbox.now());
      if (decided === log) {
        return;
      }
      await this.outbox.queue(ledger, held, seen, { op: 'status_change', payload: decision }, decided);
      if (decision.action === 'approve') {
        await this.outbox.queuePdf(ledger, decided.id, decided.version, false);
      }
    });
  }
}
