import type { PackedLog } from '../../../domain/packedLog';
import { writesOf, type SyncItem } from '../../../domain/queue/syncItem';
import type { PushOutcome, PushReply } from '../../../domain/syncWire';
import { byLog } from '../domain/planBatch';
import { advance } from './advance';
import { settleSetback } from './settleSetback';
import type { SyncContext } from './SyncContext';
import type { SyncLedger } from './SyncLedger';

/** The server leaves out the stations that it has just been sent. */
function wholeRecords(sent: readonly SyncItem[], { records }: PushReply): PackedLog[] {
  const sentStations = new Map(
    sent.flatMap(item => (item.op === 'upsert' ? [[item.record_id, item.payload.stations]] : [])),
  );
  return records.map(record => {
    const stations = record.stations ?? sentStations.get(record.id);
    if (stations === undefined) {
      throw new Error('The server’s answer lacks a log’s stations.');
    }
    return { ...record, stations };
  });
}

/**
 * Stores what the server said of a batch. An item leaves the queue in the same transaction that stores
 * the server's copy of its log. Says whether the batch's logs now have other writes ready to go.
 */
export async function settleReply(
  ledger: SyncLedger,
  context: SyncContext,
  sent: readonly SyncItem[],
  reply: PushReply,
): Promise<boolean> {
  const outcomes = new Map<string, PushOutcome | undefined>(sent.map((item, at) => [item.id, reply.outcomes[at]]));
  const logIds = [...byLog(sent).keys()];
  const records = wholeRecords(sent, reply);
  await ledger.confirmLogs(records);
  await ledger.confirmCorrections(reply.corrections ?? []);

  const known = new Set(records.map(record => record.id));
  const accepted: string[] = [];
  const gone: string[] = [];
  const setbacks: [logId: string, outcome: PushOutcome][] = [];
  let more = false;
  for (const [logId, chain] of byLog(writesOf(await ledger.itemsOf(logIds)))) {
    const stopAt = chain.findIndex(item => outcomes.get(item.id)?.status !== 200);
    const done = stopAt === -1 ? chain : chain.slice(0, stopAt);
    const [lastDone, next] = [done[done.length - 1], chain[done.length]];
    const outcome = next && outcomes.get(next.id);
    accepted.push(...done.map(item => item.id));
    if (lastDone && next) {
      await ledger.updateItems([next.id], { revision: outcomes.get(lastDone.id)?.revision ?? 0, after: null });
    }
    if (!known.has(logId) && (lastDone || outcome?.status === 404)) {
      gone.push(logId);
    }
    if (outcome) {
      setbacks.push([logId, outcome]);
      await advance(
        ledger,
        chain.slice(done.length + 1).filter(item => item.state === 'sending'),
        { type: 'release' },
      );
    }
    more ||= next !== undefined;
  }
  await ledger.removeItems(accepted);
  await ledger.forgetLogs(gone);
  for (const [logId, outcome] of setbacks) {
    await settleSetback(ledger, context, logId, outcome);
  }
  await ledger.releaseWorking(logIds);
  return more;
}
