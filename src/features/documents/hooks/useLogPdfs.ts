import type { UseQueryResult } from '@tanstack/react-query';
import type { BoreLog } from '../../../domain/boreLog';
import { mayDo } from '../../../domain/permissions';
import type { Sharing } from '../../../domain/ports/platform';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { useHeldLog } from '../../../infrastructure/react/useHeldLog';
import { PLATFORM, SYNC } from '../../../infrastructure/tokens';
import { OpenPdf } from '../application/OpenPdf';
import { RegeneratePdf } from '../application/RegeneratePdf';
import { currentPdf, PDF_MIME_TYPE, pdfDelay, pdfFileName, type FiledPdf } from '../domain/logPdfs';
import { useFiledPdfs } from './usePdfFile';

export interface LogPdfsModel {
  query: UseQueryResult<FiledPdf[]>;
  current: FiledPdf | undefined;
  delay: string | null;
  /** Null for those who may not, and while a PDF is waiting to upload. */
  regenerate: Action<[]> | null;
}

export function useLogPdfs(log: BoreLog): LogPdfsModel {
  const { me, roster } = useSignedIn();
  const regeneratePdf = useService(RegeneratePdf);
  const sync = useService(SYNC);
  const query = useFiledPdfs(log.id);
  const items = useHeldLog(log.id).data?.items;
  const regenerate = useAction(async () => {
    await regeneratePdf.run(log.id);
    sync.sync();
  });
  const allowed = mayDo(roster.actorOn(me, log.work_order_id), 'regenerate_pdf', log);
  const uploading = items?.some(item => item.op === 'pdf' && item.version === log.version);
  return {
    query,
    current: currentPdf(log, query.data ?? []),
    delay: query.data && items ? pdfDelay(log, query.data, items) : null,
    regenerate: allowed && !uploading ? regenerate : null,
  };
}

export type SendPdf = Action<[]> & { verb: Sharing['fileVerb'] };

/** Shares or downloads a filed PDF, or a preview, under a readable name. `shown` saves fetching it again. */
export function useSendPdf(log: BoreLog, pdf: FiledPdf | undefined, shown?: Uint8Array): SendPdf {
  const { roster } = useSignedIn();
  const { sharing } = useService(PLATFORM);
  const openPdf = useService(OpenPdf);
  const send = useAction(async () => {
    const bytes = shown ?? (pdf && (await openPdf.run(pdf.id)).bytes);
    const name = pdfFileName(log, pdf?.version ?? 'preview', roster);
    return bytes && sharing.sendFile({ name, mimeType: PDF_MIME_TYPE, bytes });
  });
  return { ...send, verb: sharing.fileVerb };
}
