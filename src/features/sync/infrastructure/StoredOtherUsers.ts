import type { User } from '../../../domain/directory';
import { isAmong } from '../../../infrastructure/database/bulk';
import type { DeviceDatabases } from '../../../infrastructure/database/DeviceDatabases';
import { users } from '../../../infrastructure/database/schema';
import { readSetting, type KnownAccount } from '../../../infrastructure/database/settings';
import type { OtherUsers } from '../application/HeldWork';
import type { SyncStore } from '../application/SyncLedger';
import { DrizzleSyncStore } from './DrizzleSyncStore';

export class StoredOtherUsers implements OtherUsers {
  constructor(
    private readonly databases: DeviceDatabases,
    private readonly me: KnownAccount,
  ) {}

  async list(): Promise<User[]> {
    const accounts = await (await this.databases.shared()).read(queries => readSetting(queries, 'accounts'));
    const ids = (accounts ?? [])
      .filter(({ server_id, user_id }) => server_id === this.me.server_id && user_id !== this.me.user_id)
      .map(account => account.user_id);
    return (await this.databases.of(this.me)).read(queries =>
      queries.select().from(users).where(isAmong(users.id, ids)),
    );
  }

  async storeOf(userId: string): Promise<SyncStore> {
    return new DrizzleSyncStore(await this.databases.of({ server_id: this.me.server_id, user_id: userId }), userId);
  }
}
