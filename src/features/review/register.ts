import { Outbox } from '../../domain/queue/Outbox';
import { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import type { Services } from '../../infrastructure/Services';
import { ACCOUNT, LOG_STORE } from '../../infrastructure/tokens';
import { DecideLog } from './application/DecideLog';
import { LogDetailRepository } from './infrastructure/LogDetailRepository';

export function registerReview(services: Services): void {
  services.provide(DecideLog, () => new DecideLog(services.get(LOG_STORE), services.get(Outbox)));
  services.provide(
    LogDetailRepository,
    () => new LogDetailRepository(services.get(DeviceDatabase), services.get(ACCOUNT).user_id),
  );
}
