import type { BoreLog } from '../../../domain/boreLog';
import { applyStatusChange } from '../../../domain/logChanges';
import { statusChangeSchema } from '../../../domain/logWrites';
import type { LogStore } from '../../../domain/ports/logStore';
import { upsertOf, type Outbox } from '../../../domain/queue/Outbox';
import { replaceRefused } from '../../../domain/queue/replaceRefused';
import type { StatusPayload } from '../../../domain/queue/syncItem';
import { conflict, parseOrRefuse } from '../../../domain/refusal';
import { followDraft, isOvertaken } from './followDraft';

export type SubmitOptions = Pick<StatusPayload, 'signature' | 'confirm_overage'>;

/** Validates a saved draft and queues its submission. Submitting it again changes nothing. */
export class SubmitLog {
  constructor(
    private readonly store: LogStore,
    private readonly outbox: Outbox,
  ) {}

  run(saved: BoreLog, options: SubmitOptions = {}): Promise<BoreLog> {
    return this.store.write(async ledger => {
      const open = await followDraft(ledger, saved);
      if (isOvertaken(open)) {
        throw conflict(saved);
      }
      const { seen } = open;
      let { held } = open;
      const payload: StatusPayload = { action: 'submit', ...options };
      const request = parseOrRefuse(statusChangeSchema, { ...payload, version: seen.version });
      const submitted = applyStatusChange(seen, await ledger.actorOn(seen.work_order_id), request, this.outbox.now());
      if (submitted === seen) {
        return seen;
      }
      // A fresh edit takes the place of refused writes, and carries text that the device no longer holds.
      if (held.shown !== seen || held.items.some(item => item.refused_fields)) {
        await this.outbox.queue(ledger, held, seen, upsertOf(seen), seen);
        await replaceRefused(ledger, seen.id);
        held = await ledger.hold(seen.id);
      }
      await this.outbox.queue(ledger, held, seen, { op: 'status_change', payload }, submitted);
      return submitted;
    });
  }
}
