import { expose } from 'comlink';
import boldFont from '../../../../assets/fonts/Inter-Bold.ttf?url';
import regularFont from '../../../../assets/fonts/Inter-Regular.ttf?url';
import type { ConvertedPages } from '../pdfmake/convertPages';
import { typeset } from '../pdfmake/typeset';

const FONTS = { normal: new URL(regularFont, location.href).href, bold: new URL(boldFont, location.href).href };

export type PdfWorker = (pages: ConvertedPages) => Promise<Uint8Array>;

expose(((pages): Promise<Uint8Array> => typeset(pages, FONTS)) satisfies PdfWorker);
