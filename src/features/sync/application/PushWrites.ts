import { LIMITS } from '../../../domain/limits';
import { UnreachableError } from '../../../domain/ports/backendApi';
import { isFieldWork, writesOf, type SyncItem } from '../../../domain/queue/syncItem';
import { Refusal } from '../../../domain/refusal';
import { SKIPPED, type PullPage, type PushReply, type PushRequest, type PushWrite } from '../../../domain/syncWire';
import { Allowance } from '../domain/Allowance';
import { waitBeforeTry } from '../domain/backoff';
import { byLog, countWaitingLogs, planBatch, type ItemOutline } from '../domain/planBatch';
import { advance, reread } from './advance';
import { settleReply } from './settleReply';
import { setbackFrom, type SyncContext } from './SyncContext';
import type { SyncLedger } from './SyncLedger';

export interface PushOptions {
  ignoreBackoff: boolean;
  /** Asks for the next page along with the last batch. */
  pull?: { since: string | undefined };
  /** An administrator is delivering this user's edits and submits. */
  onBehalfOf?: string;
}

/** In logs. Few, so that a backlog of news never delays the answer to a push. */
const NEWS_WITH_A_PUSH = 20;

interface Batch {
  items: SyncItem[];
  bytes: number;
  last: boolean;
  waitingLogs: number;
  epoch: string | undefined;
}

function toWire({ id, op, record_id, version, revision, after, payload }: SyncItem): PushWrite {
  const base = after === null ? { revision } : { after };
  return {
    id,
    op: op as PushWrite['op'],
    log_id: record_id,
    version,
    ...base,
    body: { ...payload, before: undefined },
  };
}

/** Each log's edits and submits, up to its first decision. */
async function fieldWorkIn(ledger: SyncLedger, outline: ItemOutline[]): Promise<ItemOutline[]> {
  const deliverable = [...byLog(writesOf(await reread(ledger, outline))).values()].flatMap(chain => {
    const decisionAt = chain.findIndex(item => !isFieldWork(item));
    return decisionAt === -1 ? chain : chain.slice(0, decisionAt);
  });
  const ids = new Set(deliverable.map(item => item.id));
  return outline.filter(item => ids.has(item.id));
}

/** Sends the queue's writes in batches, until none that is due is left or a request fails. */
export class PushWrites {
  /** In bytes of JSON, which compresses about eightfold. */
  private readonly allowance = new Allowance({ least: 2_000, large: 25_000, first: 400_000, most: 2_000_000 });

  constructor(private readonly context: SyncContext) {}

  async run(options: PushOptions): Promise<PullPage | undefined> {
    const tried = new Set<string>();
    let mostBytes = Infinity;
    for (;;) {
      const batch = await this.context.store.write(ledger => this.claim(ledger, options, tried, mostBytes));
      if (!batch) {
        return undefined;
      }
      const reply = await this.send(batch, options);
      if (reply === 'split' || reply === 'again') {
        mostBytes = reply === 'split' ? batch.bytes / 2 : mostBytes;
        continue;
      }
      // A write skipped behind another has not had its turn, and may head its log's queue by the next batch.
      const firsts = new Set([...byLog(batch.items).values()].map(([first]) => first));
      batch.items.forEach(
        (item, at) => (firsts.has(item) || reply.outcomes[at]?.status !== SKIPPED) && tried.add(item.id),
      );
      const more = await this.context.store.write(ledger => settleReply(ledger, this.context, batch.items, reply));
      if (batch.last && !more) {
        return reply.page;
      }
    }
  }

  /** Freezes the next batch on disk before any of it leaves the device. */
  private async claim(
    ledger: SyncLedger,
    options: PushOptions,
    tried: Set<string>,
    mostBytes: number,
  ): Promise<Batch | null> {
    const outline = await ledger.outline();
    const now = this.context.platform.clock.now();
    const plan = planBatch(
      options.onBehalfOf ? await fieldWorkIn(ledger, outline) : outline.filter(item => item.op !== 'pdf'),
      first => !tried.has(first.id) && (options.ignoreBackoff || waitBeforeTry(first, now) === 0),
      Math.min(mostBytes, this.allowance.size),
    );
    if (plan.items.length === 0) {
      return null;
    }
    const items = await reread(ledger, plan.items);
    await advance(ledger, items, { type: 'send' });
    // A disabled user's device cannot pull, so could never catch up with a restored server.
    const epoch = options.onBehalfOf ? undefined : (await ledger.position())?.epoch;
    return { ...plan, items, waitingLogs: countWaitingLogs(outline), epoch };
  }

  private async send(batch: Batch, options: PushOptions): Promise<PushReply | 'split' | 'again'> {
    const { backend, store, platform } = this.context;
    const request: PushRequest = {
      epoch: batch.epoch,
      on_behalf_of: options.onBehalfOf,
      writes: batch.items.map(toWire),
      // The batch's own logs count towards the page's limit, though they are left out of it.
      pull:
        batch.last && options.pull
          ? { ...options.pull, limit: Math.min(byLog(batch.items).size + NEWS_WITH_A_PUSH, LIMITS.logsPerPage) }
          : undefined,
    };
    const startedAt = platform.clock.now();
    try {
      const reply = await backend.push(request, batch.waitingLogs);
      this.allowance.succeeded(batch.bytes, platform.clock.now() - startedAt, !batch.last);
      return reply;
    } catch (error) {
      const refusal = error instanceof Refusal ? error : undefined;
      if (refusal?.status === 413 && batch.items.length === 1) {
        return { outcomes: [{ status: 422, error: { code: refusal.code, message: refusal.message } }], records: [] };
      }
      const dropped = error instanceof UnreachableError && platform.network.isOn();
      const splits = dropped ? this.allowance.failed(batch.bytes) : refusal?.status === 413;
      const blameless = splits || refusal?.code === 'epoch_changed';
      const event = blameless ? ({ type: 'release' } as const) : setbackFrom(error, this.context);
      await store.write(async ledger => advance(ledger, await reread(ledger, batch.items), event));
      if (splits) {
        return dropped ? 'again' : 'split';
      }
      throw error;
    }
  }
}
