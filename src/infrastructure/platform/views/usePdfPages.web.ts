import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useState } from 'react';
import { openPdf } from '../browser/pdfReader';

export interface ReadPage {
  page: PDFPageProxy;
  text: string;
}

async function readPage(page: PDFPageProxy): Promise<ReadPage> {
  const { items } = await page.getTextContent();
  return { page, text: items.map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('') };
}

/** A PDF's pages, up to `limit`: undefined while they are being read, null if they cannot be. */
export function usePdfPages(bytes: Uint8Array, limit: number = Infinity): ReadPage[] | null | undefined {
  const [outcome, setOutcome] = useState<{ of: Uint8Array; pages: ReadPage[] | null }>();

  useEffect((): (() => void) => {
    let wanted = true;
    const opening = openPdf(bytes);
    opening
      .then(async (task): Promise<ReadPage[]> => {
        const pdf = await task.promise;
        const length = Math.min(pdf.numPages, limit);
        return Promise.all(Array.from({ length }, (_, index) => pdf.getPage(index + 1).then(readPage)));
      })
      .catch((): null => null)
      .then(pages => wanted && setOutcome({ of: bytes, pages }));
    return (): void => {
      wanted = false;
      opening.then(task => task.destroy()).catch((): void => undefined);
    };
  }, [bytes, limit]);

  return outcome?.of === bytes ? outcome.pages : undefined;
}
