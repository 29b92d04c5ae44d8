import isEqual from 'fast-deep-equal';
import { isEditable, lastEvent, type BoreLog } from '../../../domain/boreLog';
import { contentOf, sameContent } from '../../../domain/logContent';
import { looksTheSame, STALE_REVISION, upsertOf, type Outbox } from '../../../domain/queue/Outbox';
import { isFieldWork, writesOf, type StatusPayload, type SyncItem } from '../../../domain/queue/syncItem';
import { findProblems } from '../../../domain/validation';
import { listChanges, notApplied, NOTICES, typedIn } from '../domain/noticeTexts';
import { byLog } from '../domain/planBatch';
import { Rescue } from './Rescue';
import type { SyncLedger } from './SyncLedger';

const RESTORED = 'The server was restored from a backup.';

/** The submit that sends a log back to review, unless its author was still working on it. */
function resubmission(log: BoreLog): StatusPayload | undefined {
  const untouched = log.events.some(event => event.action === 'reject' && event.at === log.updated_at);
  const wasSent = !isEditable(log.status) || (log.status === 'rejected' && untouched);
  return wasSent && Object.keys(findProblems(log)).length === 0
    ? { action: 'submit', signature: log.author_signature ?? undefined, confirm_overage: true }
    : undefined;
}

/** Whether the server's log has everything that happened to ours. Draft edits leave no trail, so never for those. */
function descendsFrom(server: BoreLog, ours: BoreLog): boolean {
  return (
    !isEditable(ours.status) &&
    server.version >= ours.version &&
    ours.events.every((event, at) => server.events[at]?.at === event.at)
  );
}

/** Whether the log's content is that of one of these edits, which the server took without the device hearing. */
function isAmongEdits(log: BoreLog, writes: readonly SyncItem[]): boolean {
  const { payload } = upsertOf(log);
  return writes.some(item => isEqual(item.payload, payload));
}

/** Whether one has a rejection that the other never had. */
function isRejectedApart(log: BoreLog, other: BoreLog): boolean {
  const rejection = lastEvent(log, 'reject');
  return rejection !== undefined && !other.events.some(event => isEqual(event, rejection));
}

/** Squares one log, as this device had it confirmed `before`, with what the server has now. */
async function recheckLog(ledger: SyncLedger, outbox: Outbox, before: BoreLog): Promise<void> {
  const { confirmed: server, working, shown, items } = await ledger.hold(before.id);
  const writes = writesOf(items);
  const [head] = writes;
  const rescue = new Rescue(ledger, outbox);
  const ours = working ?? before;
  const intact = server !== undefined && (looksTheSame(server, before) || descendsFrom(server, before));

  if (intact || before.author_id !== (await ledger.actorOn(null)).id || (working && !shown)) {
    // Revisions start over with a restore, so a base holds only where the log is the one that was seen.
    if (head) {
      const holds = server && looksTheSame(server, before) && head.revision === before.revision;
      await ledger.updateItems([head.id], { revision: holds ? server.revision : STALE_REVISION });
    }
    return;
  }

  await ledger.removeItems(writes.map(item => item.id));
  await ledger.releaseWorking([before.id]);
  const decisions = writes.filter(item => !isFieldWork(item));
  if (decisions[0]) {
    await rescue.tell(ours, notApplied(decisions[0], RESTORED), typedIn(decisions));
  }
  const submit = resubmission(ours);
  if (!server) {
    return rescue.sendAnew(ours, ours.id, submit);
  }
  // As when it was edited during the recheck, while the server's older log was on the screen.
  const builtOnServers = head?.revision === server.revision && head.revision !== before.revision;
  if (builtOnServers && !sameContent(server, before) && !isAmongEdits(before, writes)) {
    await rescue.keepAsCopy(before, NOTICES.editLostInRestore);
  }
  // Only the server's own times are compared: a queued write carries the device's.
  const isBehind =
    server.updated_at < before.updated_at ||
    sameContent(server, before) ||
    sameContent(server, ours) ||
    builtOnServers ||
    isAmongEdits(server, writes);
  if (isEditable(server.status) && isBehind) {
    const edited = { ...server, ...contentOf(ours) };
    await outbox.queue(ledger, await ledger.hold(ours.id), server, upsertOf(edited), edited);
    const queuedSubmit = writes.find(item => item.op === 'status_change' && isFieldWork(item));
    if (submit && !isRejectedApart(server, ours)) {
      await outbox.queue(
        ledger,
        await ledger.hold(ours.id),
        edited,
        { op: 'status_change', payload: submit },
        await rescue.submitted(edited, submit),
      );
    } else if (queuedSubmit) {
      await rescue.tell(ours, notApplied(queuedSubmit, `${RESTORED} Open the log to see how it stands now.`));
    }
  } else if (!sameContent(server, ours)) {
    // After a rejection its author may have worked on it, and a notice could not hold all of that.
    const onlyCorrected = ours.version > server.version && !isRejectedApart(ours, server);
    await (onlyCorrected
      ? rescue.tell(ours, NOTICES.correctionLostInRestore, listChanges(server, ours).join('\n'))
      : rescue.keepAsCopy(ours, NOTICES.editLostInRestore));
  }
}

/** A log that the server lacks, on an order that it lacks too, would be refused. It goes as a draft instead. */
async function recheckOrder(ledger: SyncLedger, outbox: Outbox, logId: string): Promise<void> {
  const { confirmed, shown, items } = await ledger.hold(logId);
  const writes = writesOf(items);
  if (
    !confirmed &&
    shown?.work_order_id &&
    writes[0]?.op === 'upsert' &&
    !(await ledger.hasOrder(shown.work_order_id))
  ) {
    const rescue = new Rescue(ledger, outbox);
    await ledger.removeItems(writes.map(item => item.id));
    await rescue.sendAnew({ ...shown, work_order_id: null }, logId, undefined);
    await rescue.tell(shown, NOTICES.orderLostInRestore, typedIn(writes));
  }
}

/** Once a restored server has been pulled in full: queues whatever of this user's it lacks. */
export async function recheckAll(ledger: SyncLedger, outbox: Outbox): Promise<void> {
  for (let logs = await ledger.takeRechecks(); logs.length > 0; logs = await ledger.takeRechecks()) {
    for (const log of logs) {
      await recheckLog(ledger, outbox, log);
    }
  }
  for (const logId of byLog(await ledger.outline()).keys()) {
    await recheckOrder(ledger, outbox, logId);
  }
}
