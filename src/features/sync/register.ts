import { Outbox } from '../../domain/queue/Outbox';
import { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import { DeviceDatabases } from '../../infrastructure/database/DeviceDatabases';
import type { Services } from '../../infrastructure/Services';
import { ACCOUNT, BACKEND, LOG_PDF_MAKER, PLATFORM, SYNC } from '../../infrastructure/tokens';
import { HeldWork } from './application/HeldWork';
import { PullChanges } from './application/PullChanges';
import { PushWrites } from './application/PushWrites';
import type { SyncContext } from './application/SyncContext';
import { SyncEngine } from './application/SyncEngine';
import { UploadPdfs } from './application/UploadPdfs';
import { DrizzleQueueView } from './infrastructure/DrizzleQueueView';
import { StoredOtherUsers } from './infrastructure/StoredOtherUsers';
import { DrizzleSyncStore } from './infrastructure/DrizzleSyncStore';

export function registerSync(services: Services): void {
  const context: SyncContext = {
    store: new DrizzleSyncStore(services.get(DeviceDatabase), services.get(ACCOUNT).user_id),
    backend: services.get(BACKEND),
    outbox: services.get(Outbox),
    platform: services.get(PLATFORM),
  };
  const pdfs = new UploadPdfs(context, () => services.get(LOG_PDF_MAKER));
  services.provide(SYNC, () => new SyncEngine(context, new PushWrites(context), new PullChanges(context), pdfs));
  services.provide(DrizzleQueueView, () => new DrizzleQueueView(services.get(DeviceDatabase)));
  services.provide(
    HeldWork,
    () => new HeldWork(context, new StoredOtherUsers(services.get(DeviceDatabases), services.get(ACCOUNT))),
  );
}
