import type { UseQueryResult } from '@tanstack/react-query';
import type { BoreLog, PdfDocument } from '../../../domain/boreLog';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { MakeLogPdf } from '../application/MakeLogPdf';
import { OpenPdf, type OpenedPdf } from '../application/OpenPdf';
import type { FiledPdf } from '../domain/logPdfs';
import { PdfRepository } from '../infrastructure/PdfRepository';

/** A log's PDFs, newest first. */
export function useFiledPdfs(logId: string): UseQueryResult<FiledPdf[]> {
  const repository = useService(PdfRepository);
  return useLocalQuery({ key: ['log-pdfs', logId], topics: ['pdfs'], read: () => repository.pdfsOf(logId) });
}

/** The bytes of a filed PDF, or with none given, of a preview of the log. */
export function usePdfFile(log: BoreLog, pdf: PdfDocument | undefined, enabled: boolean): UseQueryResult<OpenedPdf> {
  const openPdf = useService(OpenPdf);
  const maker = useService(MakeLogPdf);
  return useLocalQuery({
    key: pdf ? ['pdf-file', pdf.id] : ['pdf-preview', log.id, log.version, log.status, log.updated_at],
    topics: pdf ? [] : ['directory'],
    enabled,
    read: async () => (pdf ? openPdf.run(pdf.id) : { bytes: await maker.preview(log), notSaved: null }),
  });
}
