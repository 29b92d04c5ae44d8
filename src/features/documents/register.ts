import { Outbox } from '../../domain/queue/Outbox';
import { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import type { Services } from '../../infrastructure/Services';
import { ACCOUNT, BACKEND, LOG_PDF_MAKER, LOG_STORE, PLATFORM } from '../../infrastructure/tokens';
import { MakeLogPdf } from './application/MakeLogPdf';
import { OpenPdf } from './application/OpenPdf';
import { RegeneratePdf } from './application/RegeneratePdf';
import { ZipOrderPdfs } from './application/ZipOrderPdfs';
import { ArchiveRepository } from './infrastructure/ArchiveRepository';
import { PdfRepository } from './infrastructure/PdfRepository';

export function registerDocuments(services: Services): void {
  services.provide(PdfRepository, () => new PdfRepository(services.get(DeviceDatabase)));
  services.provide(ArchiveRepository, () => new ArchiveRepository(services.get(DeviceDatabase)));
  services.provide(MakeLogPdf, () => {
    const { pdf } = services.get(PLATFORM);
    return new MakeLogPdf(services.get(PdfRepository), services.get(LOG_STORE), pdf, services.get(ACCOUNT).user_id);
  });
  services.provide(LOG_PDF_MAKER, () => services.get(MakeLogPdf));
  services.provide(OpenPdf, () => new OpenPdf(services.get(PdfRepository), services.get(BACKEND)));
  services.provide(RegeneratePdf, () => new RegeneratePdf(services.get(LOG_STORE), services.get(Outbox)));
  services.provide(ZipOrderPdfs, () => new ZipOrderPdfs(services.get(ArchiveRepository), services.get(OpenPdf)));
}
