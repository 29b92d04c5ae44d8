import type { DevicePlatform } from '../../domain/ports/platform';
import { DeviceDatabase } from './DeviceDatabase';
import type { KnownAccount } from './settings';

/** Opens each of a device's databases once. They outlive a sign-out, as the work in them does. */
export class DeviceDatabases {
  private readonly opened = new Map<string, Promise<DeviceDatabase>>();

  constructor(private readonly platform: Pick<DevicePlatform, 'openDatabase'>) {}

  /** The one that belongs to no user. */
  shared(): Promise<DeviceDatabase> {
    return this.open('device');
  }

  /** The server's id is in the name, so data follows its server whatever the address. */
  of({ server_id, user_id }: Pick<KnownAccount, 'server_id' | 'user_id'>): Promise<DeviceDatabase> {
    return this.open(`${server_id}_${user_id}`);
  }

  async close(): Promise<void> {
    const databases = [...this.opened.values()];
    this.opened.clear();
    await Promise.allSettled(databases.map(async database => (await database).close()));
  }

  private open(name: string): Promise<DeviceDatabase> {
    let database = this.opened.get(name);
    if (!database) {
      database = this.platform.openDatabase(name).then(DeviceDatabase.open);
      this.opened.set(name, database);
      database.catch(() => this.opened.delete(name));
    }
    return database;
  }
}
