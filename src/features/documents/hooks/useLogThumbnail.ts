import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { BoreLog } from '../../../domain/boreLog';
import type { OpenedPdf } from '../application/OpenPdf';
import { currentPdf, type FiledPdf } from '../domain/logPdfs';
import { useFiledPdfs, usePdfFile } from './usePdfFile';

/** Long enough for the log's screen to slide in, and for a supervisor who is only passing through to leave. */
const SETTLE_MS = 500;

export function useLogThumbnail(log: BoreLog): { pdf: FiledPdf | undefined; file: UseQueryResult<OpenedPdf> } {
  const [settledOn, setSettledOn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(log.id), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [log.id]);
  const { data: pdfs } = useFiledPdfs(log.id);
  const pdf = currentPdf(log, pdfs ?? []);
  return { pdf, file: usePdfFile(log, pdf, settledOn === log.id && pdfs !== undefined) };
}
