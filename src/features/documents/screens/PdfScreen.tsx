import type { ReactElement } from 'react';
import { EmptyState, FileTextIcon, FirstSyncUnfinished, Page, Unloaded } from '../../../components';
import { useParams } from '../../../infrastructure/react/routes';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { useHeldLog } from '../../../infrastructure/react/useHeldLog';
import { PdfViewer } from '../components/PdfViewer';
import { currentPdf } from '../domain/logPdfs';
import { useFiledPdfs } from '../hooks/usePdfFile';

export function PdfScreen(): ReactElement {
  const { id, document: documentId } = useParams<'Pdf'>();
  const held = useHeldLog(id);
  const pdfs = useFiledPdfs(id);
  const synced = useFirstSyncDone();
  if (!held.data || !pdfs.data) {
    return (
      <Page title="PDF">
        <Unloaded query={held.data ? pdfs : held} />
      </Page>
    );
  }
  const log = held.data.shown;
  const named = pdfs.data.find(pdf => pdf.id === documentId);
  if (log && (named || documentId === undefined)) {
    return <PdfViewer log={log} pdf={named ?? currentPdf(log, pdfs.data)} />;
  }
  const detail = 'Its log may have been archived, or is on a work order that you are not assigned to.';
  return (
    <Page title="PDF">
      {synced ? (
        <EmptyState glyph={FileTextIcon} title="This PDF is not available" detail={detail} />
      ) : (
        <FirstSyncUnfinished />
      )}
    </Page>
  );
}
