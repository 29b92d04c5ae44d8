import { ACCESS } from '../features/access';
import { createDevice } from '../infrastructure/container/createDevice';
import { createPlatform } from '../infrastructure/platform/createPlatform';
import type { Services } from '../infrastructure/Services';
import { SYNC } from '../infrastructure/tokens';

let device: Services | undefined;

/** The screens and background sync can share a runtime, and must share the databases and the queue. */
export function runningDevice(): Services {
  device ??= createDevice(createPlatform());
  return device;
}

/** One sync, with no screen and no timers. */
export async function syncInBackground(): Promise<void> {
  const access = runningDevice().get(ACCESS);
  await access.start();
  const state = access.state();
  if (state.phase === 'signed-in') {
    await state.services.get(SYNC).sync();
  }
}
