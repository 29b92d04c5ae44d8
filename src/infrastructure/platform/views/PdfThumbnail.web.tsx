import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PdfCanvas } from './PdfCanvas.web';
import { PdfNotice } from './PdfNotice';
import type { PdfViewProps } from './props';
import { usePdfPages } from './usePdfPages.web';

/** As wide as its parent, in the shape of a Letter page. */
export function PdfThumbnail({ bytes, label }: PdfViewProps): ReactElement {
  const pages = usePdfPages(bytes, 1);
  return (
    <View className="aspect-[17/22] w-full">
      {pages?.[0] ? (
        <div role="img" aria-label={label}>
          <PdfCanvas page={pages[0].page} />
        </div>
      ) : (
        <PdfNotice failed={pages === null} />
      )}
    </View>
  );
}
