import { v5 as uuidFromName } from 'uuid';
import { isEditable, type BoreLog } from '../../../domain/boreLog';
import { contentOf } from '../../../domain/logContent';
import { startDraft } from '../../../domain/logChanges';
import type { LogLedger } from '../../../domain/ports/logStore';
import { EDIT_LOST } from '../../../domain/queue/notice';
import { replaceRefused } from '../../../domain/queue/replaceRefused';
import { isFieldWork, writesOf, type StatusPayload, type SyncItem } from '../../../domain/queue/syncItem';
import type { PushOutcome } from '../../../domain/syncWire';
import { notApplied, NOTICES, typedIn } from '../domain/noticeTexts';
import { advance } from './advance';
import { Rescue } from './Rescue';
import type { SyncContext } from './SyncContext';

const WHY_NOT: Record<number, string> = {
  404: 'You no longer have access to this log.',
  409: 'The log was changed somewhere else first. Open it to see how it stands now.',
};

/** The submit that still stands at the end of a log's queued field work. */
function queuedSubmit(writes: readonly SyncItem[]): StatusPayload | undefined {
  const last = writes.filter(isFieldWork).pop();
  // Any overage was confirmed with the submit, or with a correction since.
  return last?.op === 'status_change' ? { ...last.payload, confirm_overage: true } : undefined;
}

/** Derived rather than random, so that two devices rescuing one deleted draft make one log. */
async function successorId(ledger: LogLedger, deletedId: string): Promise<string> {
  const id = uuidFromName(deletedId, uuidFromName.URL);
  return (await ledger.hold(id)).working ? successorId(ledger, id) : id;
}

/** Deals with the write at the head of a log's queue, which the server has just declined. */
export async function settleSetback(
  ledger: LogLedger,
  { outbox, platform }: SyncContext,
  logId: string,
  { status, error }: PushOutcome,
): Promise<void> {
  const { working, confirmed, items } = await ledger.hold(logId);
  const writes = writesOf(items);
  const [head] = writes as [SyncItem];
  const log = working as BoreLog;
  const now = platform.clock.now();
  const message = error?.message ?? `The server answered ${status}.`;
  const rescue = new Rescue(ledger, outbox);
  const decisions = writes.filter(item => !isFieldWork(item));
  const dropDecisions = async (why: string): Promise<void> => {
    if (decisions[0]) {
      await ledger.removeItems(decisions.map(item => item.id));
      await rescue.tell(log, notApplied(decisions[0], why), typedIn(decisions));
    }
  };

  if (![404, 409, 422].includes(status)) {
    return advance(ledger, [head], { type: 'fail', error: message, now });
  }

  // A log that has moved on cannot be opened to be fixed, so its refusal is settled below, as a conflict.
  if (status === 422 && isFieldWork(head) && isEditable(confirmed?.status ?? 'draft')) {
    await advance(ledger, [head], { type: 'refuse', error: message, fields: error?.fields ?? {}, now });
    await dropDecisions(`The log itself was refused: ${message}`);
    // Whatever waited behind a dropped decision now follows the write before it.
    const kept = writes.filter(isFieldWork);
    for (const [at, item] of kept.slice(1).entries()) {
      await ledger.updateItems([item.id], { after: kept[at]?.id, revision: null, version: head.version });
    }
    if (!(await replaceRefused(ledger, logId)) || decisions.length > 0) {
      // Back in its author's hands, to be fixed.
      await ledger.saveWorking({ ...(confirmed ?? startDraft(log, log, log.created_at)), ...contentOf(log) });
    }
    return;
  }

  await ledger.removeItems(writes.map(item => item.id));
  if (head.op === 'delete') {
    return status === 404 ? undefined : rescue.tell(log, NOTICES.deleteLost);
  }
  if (status === 404 && isFieldWork(head)) {
    const id = await successorId(ledger, logId);
    await rescue.sendAnew(
      log,
      id,
      log.status === 'draft' || log.status === 'rejected' ? undefined : queuedSubmit(writes),
    );
    await rescue.tell(log, NOTICES.moved, null, id);
    return dropDecisions(NOTICES.moved.title);
  }
  if (writes.some(item => item.op === 'upsert' || (item.op === 'correction' && status === 409))) {
    return rescue.keepAsCopy(log, EDIT_LOST, typedIn(writes));
  }
  return rescue.tell(log, notApplied(head, WHY_NOT[status] ?? message), typedIn(writes));
}
