import { eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { BoreLog } from '../../../domain/boreLog';
import { unpackLog } from '../../../domain/packedLog';
import { isAmong } from '../../../infrastructure/database/bulk';
import type { DeviceDatabase, Queries } from '../../../infrastructure/database/DeviceDatabase';
import { loadRoster } from '../../../infrastructure/database/loadRoster';
import { confirmedLogs, corrections, pdfDocuments, pdfFiles } from '../../../infrastructure/database/schema';
import type { LogPapers, PdfShelf } from '../application/ports';
import { newestFirst, type FiledPdf } from '../domain/logPdfs';

async function readPdfs(queries: Queries, logIds: string[]): Promise<FiledPdf[]> {
  const rows = await queries
    .select({ ...getTableColumns(pdfDocuments), saved: isNotNull(pdfFiles.id).mapWith(Boolean) })
    .from(pdfDocuments)
    .leftJoin(pdfFiles, eq(pdfFiles.id, pdfDocuments.id))
    .where(isAmong(pdfDocuments.bore_log_id, logIds));
  return rows.sort(newestFirst);
}

export async function readPapers(queries: Queries, logs: BoreLog[]): Promise<LogPapers> {
  const logIds = logs.map(log => log.id);
  const rows = await queries
    .select({ record: corrections.record })
    .from(corrections)
    .where(isAmong(corrections.bore_log_id, logIds))
    .orderBy(corrections.version);
  return {
    logs,
    corrections: rows.map(row => row.record),
    pdfs: await readPdfs(queries, logIds),
    roster: await loadRoster(queries),
  };
}

export class PdfRepository implements PdfShelf {
  constructor(private readonly database: DeviceDatabase) {}

  /** Newest first. */
  pdfsOf(logId: string): Promise<FiledPdf[]> {
    return this.database.read(queries => readPdfs(queries, [logId]));
  }

  papersOf(logId: string): Promise<LogPapers> {
    return this.database.read(async queries => {
      const row = await queries
        .select({ record: confirmedLogs.record })
        .from(confirmedLogs)
        .where(eq(confirmedLogs.id, logId))
        .get();
      return readPapers(queries, row ? [unpackLog(row.record)] : []);
    });
  }

  async savedBytes(documentId: string): Promise<Uint8Array | undefined> {
    const row = await this.database.read(queries =>
      queries.select({ bytes: pdfFiles.bytes }).from(pdfFiles).where(eq(pdfFiles.id, documentId)).get(),
    );
    return row?.bytes;
  }

  /** The database refuses a PDF whose log left this device during the download. */
  async save(documentId: string, bytes: Uint8Array): Promise<void> {
    await this.database.write(queries =>
      queries.insert(pdfFiles).values({ id: documentId, bytes }).onConflictDoNothing(),
    );
  }
}
