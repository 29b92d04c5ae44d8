import type { AxiosAdapter } from 'axios';
import type { DevicePlatform } from '../../domain/ports/platform';
import { Outbox } from '../../domain/queue/Outbox';
import { registerAccess, type WorkspaceParts } from '../../features/access/register';
import { registerBoreLogs } from '../../features/bore-logs/register';
import { registerDocuments } from '../../features/documents/register';
import { registerProduction } from '../../features/production/register';
import { registerReview } from '../../features/review/register';
import { registerSync } from '../../features/sync/register';
import { registerWorkOrders } from '../../features/work-orders/register';
import { DeviceDatabase } from '../database/DeviceDatabase';
import { DeviceDatabases } from '../database/DeviceDatabases';
import { DrizzleLogStore } from '../database/DrizzleLogStore';
import { Services } from '../Services';
import { ACCOUNT, BACKEND, LOG_STORE, PLATFORM, SYNC } from '../tokens';

export interface DeviceOptions {
  /** Stands in for the network. */
  transport?: AxiosAdapter;
  /** Syncs only when asked, for simulations and benchmarks. */
  manualSync?: boolean;
}

const FEATURES = [
  registerSync,
  registerBoreLogs,
  registerReview,
  registerWorkOrders,
  registerDocuments,
  registerProduction,
];

/** The composition root. It holds no global state, so a test can build as many devices as it likes. */
export function createDevice(platform: DevicePlatform, { transport, manualSync }: DeviceOptions = {}): Services {
  const device = new Services();
  device.provide(PLATFORM, () => platform);
  device.provide(DeviceDatabases, () => new DeviceDatabases(platform));

  registerAccess(device, transport, ({ account, database, backend }: WorkspaceParts) => {
    const services = device.child();
    services.provide(ACCOUNT, () => account);
    services.provide(BACKEND, () => backend);
    services.provide(DeviceDatabase, () => database);
    services.provide(LOG_STORE, () => new DrizzleLogStore(database, account.user_id));
    services.provide(Outbox, () => new Outbox(platform.clock, platform.ids));
    FEATURES.forEach(register => register(services));
    return { services, stop: manualSync ? () => undefined : services.get(SYNC).keepSyncing() };
  });
  return device;
}
