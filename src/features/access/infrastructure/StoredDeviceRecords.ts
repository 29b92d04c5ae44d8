import type { Session } from '../../../domain/accountWire';
import type { IdSource } from '../../../domain/ports/platform';
import { upsertRows } from '../../../infrastructure/database/bulk';
import type { DeviceDatabases } from '../../../infrastructure/database/DeviceDatabases';
import { users } from '../../../infrastructure/database/schema';
import { readSetting, writeSetting } from '../../../infrastructure/database/settings';
import type { DeviceRecords } from '../application/ports';

export class StoredDeviceRecords implements DeviceRecords {
  constructor(
    private readonly databases: DeviceDatabases,
    private readonly ids: IdSource,
  ) {}

  async load(): ReturnType<DeviceRecords['load']> {
    return (await this.databases.shared()).write(async queries => {
      let deviceId = await readSetting(queries, 'device_id');
      if (deviceId === null) {
        deviceId = this.ids.uuid();
        await writeSetting(queries, 'device_id', deviceId);
      }
      return { deviceId, serverUrl: await readSetting(queries, 'server_url') };
    });
  }

  async saveServerUrl(url: string): Promise<void> {
    await (await this.databases.shared()).write(queries => writeSetting(queries, 'server_url', url));
  }

  async welcome({ server_id, user }: Session): Promise<void> {
    const account = { server_id, user_id: user.id };
    await (
      await this.databases.shared()
    ).write(async queries => {
      const known = (await readSetting(queries, 'accounts')) ?? [];
      const others = known.filter(other => other.server_id !== server_id || other.user_id !== user.id);
      await writeSetting(queries, 'accounts', [...others, account]);
    });
    await (await this.databases.of(account)).write(queries => upsertRows(queries, users, [user]));
  }

  close(): Promise<void> {
    return this.databases.close();
  }
}
