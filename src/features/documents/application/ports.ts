import type { BoreLog, Correction } from '../../../domain/boreLog';
import type { Roster } from '../../../domain/Roster';
import type { ArchiveFilter } from '../domain/archiveFilter';
import type { FiledPdf } from '../domain/logPdfs';

/** Confirmed logs with all that is printed or filed beside them, as they stood at one moment. */
export interface LogPapers {
  logs: BoreLog[];
  /** Oldest first. */
  corrections: Correction[];
  pdfs: FiledPdf[];
  roster: Roster;
}

export interface PdfShelf {
  papersOf(logId: string): Promise<LogPapers>;
  savedBytes(documentId: string): Promise<Uint8Array | undefined>;
  save(documentId: string, bytes: Uint8Array): Promise<void>;
}

export interface ArchiveShelf {
  papersOn(workOrderId: string, filter: ArchiveFilter, limit: number): Promise<LogPapers>;
}
