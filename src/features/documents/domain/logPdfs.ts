import { wasApprovedAt, type BoreLog, type PdfDocument } from '../../../domain/boreLog';
import { safeFileName } from '../../../domain/fileNames';
import { writesOf, type SyncItem } from '../../../domain/queue/syncItem';
import type { Roster } from '../../../domain/Roster';
import { spellSpan, stationSpan } from '../../../domain/stationing';

export const PDF_MIME_TYPE = 'application/pdf';

export interface FiledPdf extends PdfDocument {
  /** It is in this device's database, so it opens offline. */
  saved: boolean;
}

export function newestFirst(a: PdfDocument, b: PdfDocument): number {
  return b.version - a.version || Date.parse(b.generated_at) - Date.parse(a.generated_at) || (a.id < b.id ? 1 : -1);
}

/** The newest PDF of the log's latest version. An earlier version's never stands in for it. */
export function currentPdf<Pdf extends PdfDocument>(log: BoreLog, pdfs: readonly Pdf[]): Pdf | undefined {
  return pdfs.filter(pdf => pdf.bore_log_id === log.id && pdf.version === log.version).sort(newestFirst)[0];
}

/** What keeps an approved log's newest PDF from being here, in words for the screen; null when nothing does. */
export function pdfDelay(log: BoreLog, pdfs: readonly PdfDocument[], items: readonly SyncItem[]): string | null {
  const subject = `The PDF of version ${log.version}`;
  const upload = items.find(item => item.op === 'pdf' && item.version === log.version);
  const arrived = currentPdf(log, pdfs) !== undefined;
  if (!wasApprovedAt(log, log.version) || (arrived && !upload)) {
    return null;
  }
  if (!upload) {
    return `${subject} has not arrived yet. It comes when a supervisor’s or administrator’s device next syncs.`;
  }
  if (!arrived && writesOf(items).length > 0) {
    return `${subject} will be made once this log has synced.`;
  }
  const trouble = upload.last_error === null ? '' : ` Last try: ${upload.last_error}`;
  return `${arrived ? 'A new PDF' : subject} is waiting to upload.${trouble}`;
}

/** "WO-1042_2027-01-05_v2_0+00-to-15+50.pdf". */
export function pdfFileName(log: BoreLog, version: number | 'preview', roster: Roster): string {
  const edition = version === 'preview' ? version : `v${version}`;
  const span = spellSpan(stationSpan(log.stations));
  return safeFileName([roster.order(log.work_order_id)?.number ?? 'Bore log', log.log_date, edition, span], 'pdf');
}
