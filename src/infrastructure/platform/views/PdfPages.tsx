import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { writePlainCopy } from '../phone/plainCopies';
import { PdfNotice } from './PdfNotice';
import type { PdfViewProps } from './props';
import { usePreparedPdf, type Shown } from './usePreparedPdf';

const FIT_WIDTH = 0;

function copyForViewing(bytes: Uint8Array): Promise<Shown> {
  return writePlainCopy('pages.pdf', bytes);
}

export function PdfPages({ bytes, label }: PdfViewProps): ReactElement {
  const { uri, failed, fail } = usePreparedPdf(bytes, copyForViewing);
  if (uri === null) return <PdfNotice failed={failed} />;
  return (
    <View aria-label={label} className="flex-1">
      <Pdf source={{ uri }} trustAllCerts={false} fitPolicy={FIT_WIDTH} onError={fail} style={styles.pages} />
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, width: '100%', backgroundColor: 'transparent' } });
