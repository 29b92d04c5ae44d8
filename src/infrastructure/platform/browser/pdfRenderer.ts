import { wrap } from 'comlink';
import type { PdfRenderer } from '../../../domain/ports/platform';
import { convertPages, type ConvertedPages } from '../pdfmake/convertPages';
import type { PdfWorker } from './pdf.worker';

let typesetter: PdfWorker | undefined;

/** One worker serves every render. If it fails to load, those waiting are told, and the next render starts another. */
function startTypesetter(): PdfWorker {
  const worker = new Worker(new URL('./pdf.worker.ts', import.meta.url), { type: 'module' });
  const remote = wrap<PdfWorker>(worker);
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = (): void => {
      worker.terminate();
      typesetter = undefined;
      reject(new Error('The part of the app that makes PDFs did not load. Check the connection and try again.'));
    };
  });
  return (pages: ConvertedPages): Promise<Uint8Array> => Promise.race([remote(pages), failure]);
}

export function createPdfRenderer(): PdfRenderer {
  return {
    async render(html: string): Promise<Uint8Array> {
      const pages = await convertPages(html, window);
      typesetter ??= startTypesetter();
      return typesetter(pages);
    },
  };
}
