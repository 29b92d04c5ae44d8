import { Outbox } from '../../domain/queue/Outbox';
import type { Services } from '../../infrastructure/Services';
import { LOG_STORE } from '../../infrastructure/tokens';
import { DecideLog } from './application/DecideLog';

export function registerReview(services: Services): void {
  services.provide(DecideLog, () => new DecideLog(services.get(LOG_STORE), services.get(Outbox)));
}
