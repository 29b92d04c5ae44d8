import type * as PdfJs from 'pdfjs-dist';
import libraryUrl from 'pdfjs-dist/legacy/build/pdf.min.mjs?url';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

let worker: PdfJs.PDFWorker | undefined;

export async function openPdf(bytes: Uint8Array): Promise<PdfJs.PDFDocumentLoadingTask> {
  // By its address, which keeps it out of the app's one script.
  const { getDocument, GlobalWorkerOptions, PDFWorker }: typeof PdfJs = await import(/* @vite-ignore */ libraryUrl);
  GlobalWorkerOptions.workerSrc = workerUrl;
  worker ??= new PDFWorker();
  // The library takes the buffer that it is given away to its worker.
  return getDocument({ data: bytes.slice(), worker, isEvalSupported: false });
}
