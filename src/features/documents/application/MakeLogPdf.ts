import type { BoreLog, Correction } from '../../../domain/boreLog';
import type { LogStore } from '../../../domain/ports/logStore';
import type { PdfRenderer } from '../../../domain/ports/platform';
import type { LogPdfMaker } from '../../../domain/ports/syncControl';
import { logAtVersion } from '../../../domain/print/logAtVersion';
import { logSheetHtml, type LogSheet } from '../../../domain/print/logSheet';
import { queuedCorrections } from '../../../domain/queue/queuedCorrections';
import type { Roster } from '../../../domain/Roster';
import type { PdfShelf } from './ports';

function sheetOf(log: BoreLog, corrections: Correction[], version: number, roster: Roster): LogSheet {
  // The order that an earlier version was on may since have left this device.
  const workOrder = roster.order(logAtVersion(log, corrections, version).content.work_order_id);
  return {
    log,
    corrections,
    version,
    workOrder,
    company: roster.companies.get(workOrder?.company_id ?? ''),
    division: roster.divisions.get(workOrder?.division_id ?? ''),
    nameOf: id => roster.nameOf(id),
    orderNumberOf: id => roster.order(id)?.number,
  };
}

export class MakeLogPdf implements LogPdfMaker {
  constructor(
    private readonly shelf: PdfShelf,
    private readonly store: LogStore,
    private readonly renderer: PdfRenderer,
    private readonly ownerId: string,
  ) {}

  /** A filed PDF is never overwritten, so this refuses rather than print one with a part missing. */
  async make(logId: string, version: number): Promise<Uint8Array> {
    const { logs, corrections, roster } = await this.shelf.papersOf(logId);
    const [log] = logs;
    if (!log) {
      throw new Error('This log is no longer on this device.');
    }
    const sheet = sheetOf(log, corrections, version, roster);
    const told = corrections.filter(correction => correction.version <= version);
    const people = [log.author_id, log.approver_id, ...told.map(correction => correction.editor_id)];
    if (
      !sheet.company ||
      !sheet.division ||
      told.length < version - 1 ||
      people.some(id => id && !roster.users.has(id))
    ) {
      throw new Error('This log’s work order, people or corrections have not all reached this device yet.');
    }
    return this.renderer.render(logSheetHtml(sheet));
  }

  /** The log as this device shows it, queued changes included. It is marked as such, and never uploaded. */
  async preview(log: BoreLog): Promise<Uint8Array> {
    const { corrections, roster } = await this.shelf.papersOf(log.id);
    const items = await this.store.read(ledger => ledger.itemsOf([log.id]));
    const queued = queuedCorrections(items, this.ownerId);
    const confirmed = corrections.filter(({ version }) => !queued.some(other => other.version === version));
    const sheet = sheetOf(log, [...confirmed, ...queued], log.version, roster);
    return this.renderer.render(logSheetHtml({ ...sheet, preview: true }));
  }
}
