import { eq, sql } from 'drizzle-orm';
import type { SyncPosition } from '../../domain/queue/syncPosition';
import { builtOnce } from './builtOnce';
import type { Queries } from './DeviceDatabase';
import { settings } from './schema';

export interface KnownAccount {
  server_id: string;
  user_id: string;
}

export interface Settings {
  sync_position: SyncPosition;
  /** When a sync last reached its last page. */
  last_synced_at: number;
  /** The user's signature, drawn once. */
  signature: string;

  /* These three are in the device's own database, which belongs to no user. */
  device_id: string;
  server_url: string;
  accounts: KnownAccount[];
}

const selectSetting = builtOnce(queries =>
  queries
    .select({ value: settings.value })
    .from(settings)
    .where(eq(settings.key, sql.placeholder('key'))),
);
const upsertSetting = builtOnce(queries =>
  queries
    .insert(settings)
    .values({ key: sql.placeholder('key'), value: sql.placeholder('value') })
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } }),
);

export async function readSetting<Key extends keyof Settings>(
  queries: Queries,
  key: Key,
): Promise<Settings[Key] | null> {
  const row = await selectSetting(queries).get({ key });
  return (row?.value ?? null) as Settings[Key] | null;
}

export async function writeSetting<Key extends keyof Settings>(
  queries: Queries,
  key: Key,
  value: Settings[Key] | null,
): Promise<void> {
  await upsertSetting(queries).run({ key, value });
}
