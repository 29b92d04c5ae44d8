import { Mutex } from 'async-mutex';
import { toByteArray } from 'base64-js';
import { generatePDF } from 'react-native-html-to-pdf';
import { v4 as randomUuid } from 'uuid';
import type { PdfRenderer } from '../../../domain/ports/platform';
import { PAGE } from '../../../domain/print/sheetStyle';
import { discardFile, PLAIN_PREFIX } from './plainCopies';
import { foreground } from './signals';

/** Longer than Android's own limit of 30 s. iOS has none, and never answers when its web view fails. */
const WATCHDOG_MS = 45_000;
const STRAGGLER_MS = 15_000;

async function convert(html: string): Promise<Uint8Array> {
  const { filePath, base64 } = await generatePDF({
    html,
    fileName: PLAIN_PREFIX + randomUuid(),
    base64: true,
    // For iOS. Android ignores both, and takes its margins from the layout's `@page`.
    bgColor: '#FFFFFF',
    padding: PAGE.margin,
  });
  await discardFile(filePath);
  if (!base64) throw new Error('The phone made an empty PDF.');
  return toByteArray(base64);
}

function within<Result>(limitMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise<Result>((resolve, reject): void => {
    const timer = setTimeout((): void => reject(new Error('The phone took too long to make the PDF.')), limitMs);
    work.then(resolve, reject).finally((): void => clearTimeout(timer));
  });
}

/** One at a time: Android refuses an overlap, and iOS answers it with the wrong document. */
export function createPdfRenderer(): PdfRenderer {
  const turn = new Mutex();
  return {
    async render(html: string): Promise<Uint8Array> {
      const release = await turn.acquire();
      if (!foreground.isOn()) {
        release();
        throw new Error('A PDF is made only while the app is open.');
      }
      const conversion = convert(html);
      try {
        return await within(WATCHDOG_MS, conversion);
      } finally {
        // When a suspended app wakes, the watchdog fires just as the web view resumes. Let that one finish first.
        within(STRAGGLER_MS, conversion).then(release, release);
      }
    },
  };
}
