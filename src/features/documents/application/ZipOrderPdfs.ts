import { zipSync } from 'fflate';
import { distinctNamer, safeFileName } from '../../../domain/fileNames';
import type { OutgoingFile } from '../../../domain/ports/platform';
import type { ArchiveFilter } from '../domain/archiveFilter';
import { footageSheet } from '../domain/footageSheet';
import { currentPdf, pdfFileName } from '../domain/logPdfs';
import type { OpenPdf } from './OpenPdf';
import type { ArchiveShelf } from './ports';

export interface ZipProgress {
  done: number;
  total: number;
}

export interface OrderZip {
  file: OutgoingFile;
  pdfs: number;
  /** Logs that are in the CSV, but whose PDF has not arrived. */
  missing: number;
}

/** A zip is built in memory. */
const MOST_LOGS = 1000;
const DOWNLOADS_AT_ONCE = 4;

/** The current PDFs of a work order's logs, as filtered, with a CSV of their footage. */
export class ZipOrderPdfs {
  constructor(
    private readonly archive: ArchiveShelf,
    private readonly openPdf: OpenPdf,
  ) {}

  /** A failed download fails the whole zip. Those before it are saved, so trying again carries on from there. */
  async run(workOrderId: string, filter: ArchiveFilter, report: (progress: ZipProgress) => void): Promise<OrderZip> {
    const { logs, corrections, pdfs, roster } = await this.archive.papersOn(workOrderId, filter, MOST_LOGS + 1);
    if (logs.length === 0) {
      throw new RangeError('No logs match, so there is nothing to zip.');
    }
    if (logs.length > MOST_LOGS) {
      throw new RangeError('A zip holds at most 1,000 logs. Choose a shorter period.');
    }
    const distinct = distinctNamer();
    const entries = logs.reverse().map(log => {
      const pdf = currentPdf(log, pdfs);
      const fileName = pdf ? distinct(pdfFileName(log, log.version, roster)) : null;
      return { log, pdf, fileName, corrections: corrections.filter(({ bore_log_id }) => bore_log_id === log.id) };
    });
    const wanted = entries.flatMap(({ pdf, fileName }) => (pdf && fileName ? [{ id: pdf.id, fileName }] : []));

    const period = [filter.from && `from ${filter.from}`, filter.to && `to ${filter.to}`];
    const title = [roster.order(workOrderId)?.number, `${filter.status} logs`, ...period];
    const files = { [safeFileName(title, 'csv')]: footageSheet(entries, roster) };
    for (let done = 0; done < wanted.length; done += DOWNLOADS_AT_ONCE) {
      report({ done, total: wanted.length });
      await Promise.all(
        wanted.slice(done, done + DOWNLOADS_AT_ONCE).map(async ({ id, fileName }) => {
          files[fileName] = (await this.openPdf.run(id)).bytes;
        }),
      );
    }
    return {
      // PDFs are compressed already.
      file: { name: safeFileName(title, 'zip'), mimeType: 'application/zip', bytes: zipSync(files, { level: 0 }) },
      pdfs: wanted.length,
      missing: logs.length - wanted.length,
    };
  }
}
