import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { openDatabase, type Store } from '../database/open';
import { CommandError, failWith } from './CommandError';
import { requireScheme, type StorageSettings } from './settings';

export function databaseFile(dataDir: string): string {
  return resolve(dataDir, 'bore-log-field.db');
}

export function postgresUrl({ databaseUrl }: StorageSettings): string | undefined {
  requireScheme('DATABASE_URL', databaseUrl, ['postgres', 'postgresql']);
  return databaseUrl;
}

/** For commands that work on a server's data, so that a mistyped folder does not become a new database. */
export function requireDatabase(settings: StorageSettings): void {
  const file = databaseFile(settings.dataDir);
  if (!postgresUrl(settings) && !existsSync(file)) {
    throw new CommandError(`There is no database at ${file}. Give the server's --data-dir or --database-url.`);
  }
}

export async function openStorage(settings: StorageSettings): Promise<Store> {
  const [url, file] = [postgresUrl(settings), databaseFile(settings.dataDir)];
  return openDatabase(url ? { url } : { file }).catch(failWith(`Cannot open ${url ? 'DATABASE_URL' : file}`));
}
