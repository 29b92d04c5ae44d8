import { LIMITS } from '../../../domain/limits';
import { UnreachableError } from '../../../domain/ports/backendApi';
import type { PullPage } from '../../../domain/syncWire';
import { Allowance } from '../domain/Allowance';
import { countWaitingLogs } from '../domain/planBatch';
import { recheckAll } from './recheck';
import type { SyncContext } from './SyncContext';
import type { SyncLedger } from './SyncLedger';

/** Brings the server's changes, a page at a time. A page and its cursor commit together, so it can resume anywhere. */
export class PullChanges {
  /** In logs. */
  private readonly allowance = new Allowance({ least: 10, large: 100, first: 1000, most: LIMITS.logsPerPage });

  constructor(private readonly context: SyncContext) {}

  /** `first` is a page that came with a push. Gives the epoch of the last page. */
  async run(first?: PullPage): Promise<string> {
    const { store } = this.context;
    const [position, outline] = await store.read(
      async ledger => [await ledger.position(), await ledger.outline()] as const,
    );
    const waitingLogs = countWaitingLogs(outline);
    let page = first ?? (await this.fetch(position?.cursor, waitingLogs, !position?.complete));
    for (;;) {
      const arrived = page;
      // The next page travels while this one is being stored.
      const next = arrived.has_more ? this.fetch(arrived.cursor, waitingLogs, true) : undefined;
      next?.catch(() => undefined);
      await store.write(ledger => this.store(ledger, arrived));
      if (!next) {
        return arrived.epoch;
      }
      page = await next;
    }
  }

  /** Without a `backlog` the page is likely to be empty, so a smaller one would fare no better. */
  private async fetch(since: string | undefined, waitingLogs: number, backlog: boolean): Promise<PullPage> {
    const { backend, platform } = this.context;
    const limit = this.allowance.size;
    const startedAt = platform.clock.now();
    try {
      const page = await backend.pull({ since, limit }, waitingLogs);
      // A last page may be nearly empty, and says little of what the link can carry.
      const used = page.has_more ? limit : (page.bore_logs?.length ?? 0);
      this.allowance.succeeded(used, platform.clock.now() - startedAt, page.has_more);
      return page;
    } catch (error) {
      if (error instanceof UnreachableError && platform.network.isOn() && this.allowance.failed(limit) && backlog) {
        return this.fetch(since, waitingLogs, backlog);
      }
      throw error;
    }
  }

  private async store(ledger: SyncLedger, page: PullPage): Promise<void> {
    const { outbox, platform } = this.context;
    const before = await ledger.position();
    const restored = before !== null && before.epoch !== page.epoch;
    if (restored) {
      await ledger.beginRecheck();
    }
    await ledger.storePage(page);
    const rechecking = restored || before?.rechecking === true;
    await ledger.savePosition({
      epoch: page.epoch,
      cursor: page.cursor,
      complete: !page.has_more || (before?.complete === true && !restored),
      remaining: page.remaining ?? 0,
      rechecking: rechecking && page.has_more,
    });
    if (page.has_more) {
      return;
    }
    if (rechecking) {
      await recheckAll(ledger, outbox);
    }
    for (const { bore_log_id, version } of page.owed_pdfs ?? []) {
      await outbox.queuePdf(ledger, bore_log_id, version, false);
    }
    await ledger.markSynced(platform.clock.now());
  }
}
