import { eq } from 'drizzle-orm';
import type { SyncPosition } from '../../domain/queue/syncPosition';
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

export async function readSetting<Key extends keyof Settings>(
  queries: Queries,
  key: Key,
): Promise<Settings[Key] | null> {
  const row = await queries.select({ value: settings.value }).from(settings).where(eq(settings.key, key)).get();
  return (row?.value ?? null) as Settings[Key] | null;
}

export async function writeSetting<Key extends keyof Settings>(
  queries: Queries,
  key: Key,
  value: Settings[Key] | null,
): Promise<void> {
  await queries.insert(settings).values({ key, value }).onConflictDoUpdate({ target: settings.key, set: { value } });
}
