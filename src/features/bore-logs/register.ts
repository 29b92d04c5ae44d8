import { Outbox } from '../../domain/queue/Outbox';
import { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import type { Services } from '../../infrastructure/Services';
import { LOG_STORE } from '../../infrastructure/tokens';
import { CorrectLog } from './application/CorrectLog';
import { DeleteDraft } from './application/DeleteDraft';
import { SaveDraft } from './application/SaveDraft';
import { SubmitLog } from './application/SubmitLog';
import { LogListRepository } from './infrastructure/LogListRepository';

export function registerBoreLogs(services: Services): void {
  services.provide(SaveDraft, () => new SaveDraft(services.get(LOG_STORE), services.get(Outbox)));
  services.provide(SubmitLog, () => new SubmitLog(services.get(LOG_STORE), services.get(Outbox)));
  services.provide(DeleteDraft, () => new DeleteDraft(services.get(LOG_STORE), services.get(Outbox)));
  services.provide(CorrectLog, () => new CorrectLog(services.get(LOG_STORE), services.get(Outbox)));
  services.provide(LogListRepository, () => new LogListRepository(services.get(DeviceDatabase)));
}
