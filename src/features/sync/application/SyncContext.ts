import { explain } from '../../../domain/explain';
import { SessionEndedError, type BackendApi } from '../../../domain/ports/backendApi';
import type { DevicePlatform } from '../../../domain/ports/platform';
import type { Outbox } from '../../../domain/queue/Outbox';
import type { ItemEvent } from '../domain/itemMachine';
import type { SyncStore } from './SyncLedger';

/** What each step of a sync is handed. */
export interface SyncContext {
  store: SyncStore;
  backend: BackendApi;
  outbox: Outbox;
  platform: Pick<DevicePlatform, 'clock' | 'network' | 'foreground' | 'guardUnsentWork'>;
}

/** Being offline or signed out is not the item's failure, and counts no attempt. */
export function setbackFrom(error: unknown, { platform }: SyncContext): ItemEvent {
  return error instanceof SessionEndedError || !platform.network.isOn()
    ? { type: 'release' }
    : { type: 'fail', error: explain(error), now: platform.clock.now() };
}
