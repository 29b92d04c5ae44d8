import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, FileTextIcon, Icon } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { explain } from '../../../domain/explain';
import { PdfThumbnail } from '../../../infrastructure/platform/views/PdfThumbnail';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useLogThumbnail } from '../hooks/useLogThumbnail';

/** The first page of the log's current PDF, or of a preview while it has none. For the inside of a card. */
export function LogPdfPreview({ log }: { log: BoreLog }): ReactElement {
  const navigator = useNavigator();
  const { pdf, file } = useLogThumbnail(log);
  const title = pdf ? 'Open the PDF' : 'Open the PDF preview';
  const detail = pdf ? `Version ${pdf.version}, as billing gets it.` : 'Made on this device, and not filed.';
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => navigator.navigate('Pdf', { id: log.id })}
      className="flex-row items-center gap-4 active:opacity-70"
    >
      <View className="w-28 overflow-hidden rounded-md border border-border bg-muted">
        {file.data ? (
          <PdfThumbnail bytes={file.data.bytes} label="First page of the PDF" />
        ) : (
          <View className="aspect-[17/22] w-full items-center justify-center">
            <Icon glyph={FileTextIcon} size={28} />
          </View>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" ink="info">
          {title}
        </AppText>
        <AppText variant="caption">{file.error ? explain(file.error) : detail}</AppText>
      </View>
    </Pressable>
  );
}
