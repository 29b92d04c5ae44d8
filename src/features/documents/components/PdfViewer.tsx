import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, PageFrame, pageColumn, Problem, Unloaded } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { spellDay } from '../../../domain/days';
import { PdfPages } from '../../../infrastructure/platform/views/PdfPages';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import type { FiledPdf } from '../domain/logPdfs';
import { useLogPdfs, useSendPdf } from '../hooks/useLogPdfs';
import { usePdfFile } from '../hooks/usePdfFile';
import { SEND_GLYPHS } from './sendGlyphs';

/** A filed PDF, or with none given, a preview of the log. */
export function PdfViewer({ log, pdf }: { log: BoreLog; pdf: FiledPdf | undefined }): ReactElement {
  const { roster } = useSignedIn();
  const { delay } = useLogPdfs(log);
  const file = usePdfFile(log, pdf, true);
  const send = useSendPdf(log, pdf, file.data?.bytes);
  const title = pdf ? `PDF version ${pdf.version}` : 'PDF preview';
  const cautions = [
    !pdf && delay,
    pdf && pdf.version < log.version && `This log has since been corrected, and is now version ${log.version}.`,
    file.data?.notSaved && !pdf?.saved && `Not saved for offline use. ${file.data.notSaved}`,
  ].filter(caution => typeof caution === 'string');
  const footer = file.data && (
    <>
      <Problem message={send.problem} />
      <Button
        label={`${send.verb} PDF`}
        glyph={SEND_GLYPHS[send.verb]}
        busy={send.busy}
        className="w-full max-w-sm self-center"
        onPress={send.run}
      />
    </>
  );
  return (
    <PageFrame
      wide
      title={title}
      subtitle={`${roster.orderLabel(log.work_order_id)} · ${spellDay(log.log_date)}`}
      footer={footer}
    >
      {cautions.map(caution => (
        <View key={caution} className={`px-2 pt-2 ${pageColumn()}`}>
          <Banner tone="warning" message={caution} />
        </View>
      ))}
      {file.data ? <PdfPages bytes={file.data.bytes} label={title} /> : <Unloaded query={file} />}
    </PageFrame>
  );
}
