import { useSyncExternalStore } from 'react';
import type { SyncActivity } from '../../domain/ports/syncControl';
import { DeviceDatabase } from '../database/DeviceDatabase';
import { readSetting, type Settings } from '../database/settings';
import { PLATFORM, SYNC } from '../tokens';
import { useService } from './ServicesContext';
import { useLocalQuery } from './useLocalQuery';

export function useIsOnline(): boolean {
  const { network } = useService(PLATFORM);
  return useSyncExternalStore(
    listener => network.subscribe(listener),
    () => network.isOn(),
  );
}

export function useSyncActivity(): SyncActivity {
  const sync = useService(SYNC);
  return useSyncExternalStore(
    listener => sync.subscribe(listener),
    () => sync.activity(),
  );
}

/** Undefined while it is being read, null when it is not set. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] | null | undefined {
  const database = useService(DeviceDatabase);
  const read = (): Promise<Settings[Key] | null> => database.read(queries => readSetting(queries, key));
  return useLocalQuery({ key: ['setting', key], topics: ['settings'], read }).data;
}

/** Until a first sync has reached its last page, an empty list may only mean that its rows are still to come. */
export function useFirstSyncDone(): boolean {
  return useSetting('sync_position')?.complete ?? false;
}
