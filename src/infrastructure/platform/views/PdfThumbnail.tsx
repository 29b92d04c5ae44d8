import { readFile } from '@dr.pogodin/react-native-fs';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import Thumbnails from 'react-native-pdf-thumbnail';
import { discardFile, PLAIN_PREFIX, writePlainCopy } from '../phone/plainCopies';
import { PdfNotice } from './PdfNotice';
import type { PdfViewProps } from './props';
import { usePreparedPdf, type Shown } from './usePreparedPdf';

/** The picture is held in memory, so neither it nor the PDF stays on disk. */
async function drawFirstPage(bytes: Uint8Array): Promise<Shown> {
  // The library names its JPEG after the PDF.
  const copy = await writePlainCopy(`${PLAIN_PREFIX}preview.pdf`, bytes);
  const { uri } = await Thumbnails.generate(copy.uri, 0).finally(copy.discard);
  const jpeg = await readFile(uri, 'base64').finally((): Promise<void> => discardFile(uri));
  return { uri: `data:image/jpeg;base64,${jpeg}` };
}

/** As wide as its parent, in the shape of a Letter page. */
export function PdfThumbnail({ bytes, label }: PdfViewProps): ReactElement {
  const { uri, failed } = usePreparedPdf(bytes, drawFirstPage);
  return (
    <View className="aspect-[17/22] w-full">
      {uri === null ? (
        <PdfNotice failed={failed} />
      ) : (
        <Image alt={label} source={{ uri }} resizeMode="contain" className="h-full w-full" />
      )}
    </View>
  );
}
