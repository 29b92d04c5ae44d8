import { resolve } from 'node:path';
import { openDatabase, type Store } from '../database/open';
import { failWith } from './CommandError';
import { requireScheme, type StorageSettings } from './settings';

export function databaseFile(dataDir: string): string {
  return resolve(dataDir, 'bore-log-field.db');
}

export function postgresUrl({ databaseUrl }: StorageSettings): string | undefined {
  requireScheme('DATABASE_URL', databaseUrl, ['postgres', 'postgresql']);
  return databaseUrl;
}

export async function openStorage(settings: StorageSettings): Promise<Store> {
  const [url, file] = [postgresUrl(settings), databaseFile(settings.dataDir)];
  return openDatabase(url ? { url } : { file }).catch(failWith(`Cannot open ${url ? 'DATABASE_URL' : file}`));
}
