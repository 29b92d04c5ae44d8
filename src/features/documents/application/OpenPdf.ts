import { strFromU8 } from 'fflate';
import { explain } from '../../../domain/explain';
import { UnreachableError, type BackendApi } from '../../../domain/ports/backendApi';
import type { PdfShelf } from './ports';

export interface OpenedPdf {
  bytes: Uint8Array;
  /** Why it could not be kept for offline use, if it could not. */
  notSaved: string | null;
}

const PDF_START = '%PDF-';

/** A filed PDF, from this device if it was opened before, else from the server. */
export class OpenPdf {
  constructor(
    private readonly shelf: PdfShelf,
    private readonly backend: BackendApi,
  ) {}

  async run(documentId: string): Promise<OpenedPdf> {
    const saved = await this.shelf.savedBytes(documentId);
    if (saved) {
      return { bytes: saved, notSaved: null };
    }
    const bytes = await this.download(documentId);
    return { bytes, notSaved: await this.shelf.save(documentId, bytes).then(() => null, explain) };
  }

  private async download(documentId: string): Promise<Uint8Array> {
    try {
      const bytes = await this.backend.downloadPdf(documentId);
      // A Wi-Fi sign-in page also answers 200, and must not be kept as the PDF for good.
      if (strFromU8(bytes.subarray(0, PDF_START.length), true) !== PDF_START) {
        throw new UnreachableError('The answer was not a PDF.');
      }
      return bytes;
    } catch (cause) {
      throw cause instanceof UnreachableError
        ? new UnreachableError('A PDF needs a connection the first time it is opened. Connect and try again.', {
            cause,
          })
        : cause;
    }
  }
}
