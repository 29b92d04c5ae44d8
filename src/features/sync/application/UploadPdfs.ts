import { wasApprovedAt } from '../../../domain/boreLog';
import { SessionEndedError, UnreachableError } from '../../../domain/ports/backendApi';
import type { LogPdfMaker } from '../../../domain/ports/syncControl';
import { writesOf, type SyncItem } from '../../../domain/queue/syncItem';
import { Refusal } from '../../../domain/refusal';
import { waitBeforeTry } from '../domain/backoff';
import { notApplied } from '../domain/noticeTexts';
import { countWaitingLogs, type ItemOutline } from '../domain/planBatch';
import { advance, releaseStranded, reread } from './advance';
import { Rescue } from './Rescue';
import { setbackFrom, type SyncContext } from './SyncContext';
import type { SyncLedger } from './SyncLedger';

type PdfItem = Extract<SyncItem, { op: 'pdf' }>;

/** Makes and uploads each PDF that is owed, from what the server confirmed. */
export class UploadPdfs {
  constructor(
    private readonly context: SyncContext,
    private readonly maker: () => LogPdfMaker,
  ) {}

  async run(ignoreBackoff: boolean): Promise<void> {
    const { store, platform } = this.context;
    for (const owed of await releaseStranded(store, item => item.op === 'pdf')) {
      // A phone cannot render in the background.
      const mayGo = platform.foreground.isOn() && (ignoreBackoff || waitBeforeTry(owed, platform.clock.now()) === 0);
      const item = await store.write(ledger => this.claim(ledger, owed, mayGo));
      if (item) {
        await this.deliver(item);
      }
    }
  }

  private async claim(ledger: SyncLedger, owed: ItemOutline, mayGo: boolean): Promise<PdfItem | undefined> {
    const { confirmed, items } = await ledger.hold(owed.record_id);
    const item = items.find((other): other is PdfItem => other.id === owed.id);
    if (!item) {
      return undefined;
    }
    const approved = confirmed !== undefined && wasApprovedAt(confirmed, item.version);
    const decisionLost = !approved && writesOf(items).length === 0 && !(await ledger.position())?.rechecking;
    if (decisionLost || (approved && !item.payload.regenerate && (await ledger.hasPdf(item.record_id, item.version)))) {
      await ledger.removeItems([item.id]);
    } else if (approved && mayGo) {
      await advance(ledger, [item], { type: 'send' });
      return item;
    }
    return undefined;
  }

  private async deliver(item: PdfItem): Promise<void> {
    const { store, backend } = this.context;
    const { id: writeId, record_id: logId, version, payload } = item;
    try {
      const bytes = await this.maker().make(logId, version);
      const waitingLogs = countWaitingLogs(await store.read(ledger => ledger.outline()));
      const document = await backend.uploadPdf(
        { writeId, logId, version, regenerate: payload.regenerate, bytes },
        waitingLogs,
      );
      await store.write(async ledger => {
        await ledger.removeItems([writeId]);
        if ((await ledger.hold(logId)).confirmed) {
          await ledger.confirmPdfs([document]);
        }
      });
    } catch (error) {
      await store.write(ledger => this.settleFailure(ledger, item, error));
      if (error instanceof UnreachableError || error instanceof SessionEndedError) {
        throw error;
      }
    }
  }

  private async settleFailure(ledger: SyncLedger, item: PdfItem, error: unknown): Promise<void> {
    // A 413 backs off like any failure. Dropped, the PDF would be owed again, and asked for, at every sync.
    if (!(error instanceof Refusal && [404, 422].includes(error.status))) {
      return advance(ledger, await reread(ledger, [item]), setbackFrom(error, this.context));
    }
    // This device may never deliver it. The server still knows that it is owed, and will ask another.
    await ledger.removeItems([item.id]);
    const { confirmed } = await ledger.hold(item.record_id);
    if (confirmed) {
      await new Rescue(ledger, this.context.outbox).tell(confirmed, notApplied(item, error.message));
    }
  }
}
