import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  CheckIcon,
  ClockIcon,
  FileTextIcon,
  Icon,
  IconButton,
  Pill,
  Problem,
  RefreshCwIcon,
  Unloaded,
} from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { spellMoment } from '../../../domain/days';
import { useNavigator } from '../../../infrastructure/react/routes';
import type { FiledPdf } from '../domain/logPdfs';
import { useLogPdfs, useSendPdf } from '../hooks/useLogPdfs';
import { SEND_GLYPHS } from './sendGlyphs';

function PdfRow({ log, pdf, current }: { log: BoreLog; pdf: FiledPdf; current: boolean }): ReactElement {
  const navigator = useNavigator();
  const send = useSendPdf(log, pdf);
  const name = `PDF version ${pdf.version}${current ? ', current' : ''}`;
  return (
    <View testID="pdf-row" className="gap-1">
      <View className="-mr-3 flex-row items-center gap-1">
        <Pressable
          role="button"
          aria-label={`View ${name}`}
          onPress={() => navigator.navigate('Pdf', { id: log.id, document: pdf.id })}
          className="min-h-12 flex-1 flex-row items-center gap-3 rounded-lg active:opacity-70"
        >
          <Icon glyph={FileTextIcon} ink="info" size={24} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="strong" ink="info">{`PDF version ${pdf.version}`}</AppText>
              {current && <Pill label="current" tone="success" glyph={CheckIcon} />}
            </View>
            <AppText variant="caption">{`${spellMoment(pdf.generated_at)}${pdf.saved ? ' · Opens\u00a0offline' : ''}`}</AppText>
          </View>
        </Pressable>
        <IconButton
          label={`${send.verb} ${name}`}
          glyph={SEND_GLYPHS[send.verb]}
          disabled={send.busy}
          onPress={send.run}
        />
      </View>
      <Problem message={send.problem} />
    </View>
  );
}

/** Every PDF of a log, newest first, for the inside of a card. Nothing for a log that was never approved. */
export function LogPdfs({ log }: { log: BoreLog }): ReactElement | null {
  const { query, current, delay, regenerate } = useLogPdfs(log);
  if (query.error) {
    return <Unloaded query={query} />;
  }
  if (!query.data || (query.data.length === 0 && delay === null)) {
    return null;
  }
  return (
    <View className="gap-2">
      {delay !== null && <Banner tone="warning" glyph={ClockIcon} message={delay} />}
      {query.data.map(pdf => (
        <PdfRow key={pdf.id} log={log} pdf={pdf} current={pdf.id === current?.id} />
      ))}
      <Problem message={regenerate?.problem} />
      {regenerate && (
        <Button
          kind="quiet"
          label="Regenerate PDF"
          glyph={RefreshCwIcon}
          busy={regenerate.busy}
          className="-ml-3.5 self-start"
          onPress={regenerate.run}
        />
      )}
    </View>
  );
}
