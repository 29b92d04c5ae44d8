import { join } from 'node:path';
import { JSDOM } from 'jsdom';
import type { PdfRenderer } from '../../../domain/ports/platform';
import { convertPages } from '../pdfmake/convertPages';
import { typeset } from '../pdfmake/typeset';

const FONT_FOLDER = join(__dirname, '../../../../assets/fonts');
const FONTS = { normal: join(FONT_FOLDER, 'Inter-Regular.ttf'), bold: join(FONT_FOLDER, 'Inter-Bold.ttf') };

export function createPdfRenderer(): PdfRenderer {
  return {
    async render(html: string): Promise<Uint8Array> {
      const { window } = new JSDOM();
      return typeset(await convertPages(html, window).finally(() => window.close()), FONTS);
    },
  };
}
