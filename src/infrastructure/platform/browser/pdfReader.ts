import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;
const worker = new PDFWorker();

export function openPdf(bytes: Uint8Array): PDFDocumentLoadingTask {
  // The library takes the buffer that it is given away to its worker.
  return getDocument({ data: bytes.slice(), worker, isEvalSupported: false });
}
