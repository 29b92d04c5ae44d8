import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import type { PDFOptions } from 'react-native-html-to-pdf';
import { nativeFailure } from './failure';
import { files } from './files';

const ios = Platform.OS === 'ios';
const ANDROID_LIMIT_MS = 30_000;
let current: { options: PDFOptions; resolve: (result: object) => void } | null = null;

function print(html: string) {
  if (current === null) return;
  const { options, resolve } = current;
  current = null;
  const pdf = Buffer.from(`%PDF-1.4\n${html}\n%%EOF\n`);
  const filePath = join(files.temporary, `${options.fileName}${ios ? '' : '4815162342'}.pdf`);
  writeFileSync(filePath, pdf);
  resolve({ filePath, base64: options.base64 ? pdf.toString('base64') : '', numberOfPages: '1' });
}

/** HtmlToPdf.mm and PdfConverter.kt. The "PDF" is the HTML between a PDF's first and last lines. */
export const htmlToPdf = {
  requests: [] as PDFOptions[],
  /** How long the web view takes over each coming document. After these it takes 1 ms. */
  delays: [] as number[],
  reset() {
    current = null;
    Object.assign(htmlToPdf, { requests: [], delays: [] });
  },
  module: {
    convert: (options: PDFOptions) =>
      new Promise((resolve, reject) => {
        if (!ios && current) throw nativeFailure('CONVERSION_IN_PROGRESS', 'Another PDF conversion is in progress');
        htmlToPdf.requests.push(options);
        // iOS keeps one promise, and settles it with whichever document loads next.
        current = { options, resolve };
        const delay = htmlToPdf.delays.shift() ?? 1;
        if (!ios && delay > ANDROID_LIMIT_MS) {
          setTimeout(() => {
            current = null;
            reject(nativeFailure('PDF_CONVERSION_TIMEOUT', 'PDF conversion timed out'));
          }, ANDROID_LIMIT_MS);
        } else if (delay !== Infinity) {
          setTimeout(() => print(options.html), delay);
        }
      }),
  },
};
