import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { Kysely, sql } from 'kysely';
import { postgresEngine } from '../../database/engines';
import { openDatabase, SCHEMA_VERSION, type Tables } from '../../database/open';
import { Store } from '../../database/Store';
import { CommandError } from '../CommandError';
import type { StorageSettings } from '../settings';
import { databaseFile, postgresUrl, requireDatabase } from '../storage';
import { copyRows, postgresReader } from './copyRows';
import { moveIntoPlace, snapshot, withScratchFile, withSqlite } from './sqliteFiles';

/** Not through `openDatabase`, which would upgrade the very data that is being saved first. */
async function copyFromPostgres(url: string, file: string): Promise<void> {
  const engine = postgresEngine(url);
  const source = new Store(new Kysely<Tables>({ dialect: engine.dialect }), engine);
  const copy = await openDatabase({ file });
  try {
    await source.read(async db => {
      const { rows: applied } = await sql`select number from migrations`.execute(db);
      if (applied.length !== SCHEMA_VERSION) {
        throw new CommandError('Back up this database with the release of Bore Log Field that runs it.');
      }
      await copy.write(target => copyRows(postgresReader(db), target));
    });
  } finally {
    await Promise.all([source.close(), copy.close()]);
  }
  withSqlite(file, {}, db => db.pragma('journal_mode = delete'));
}

/** Writes everything, as of one moment, to a SQLite file. The server may be running. */
export async function backUp(file: string, settings: StorageSettings & { force?: boolean }): Promise<string> {
  const [url, source] = [postgresUrl(settings), databaseFile(settings.dataDir)];
  requireDatabase(settings);
  if (resolve(file).replace(/-(wal|shm)$/, '') === source) {
    throw new CommandError(`${file} is the database itself. Choose another name.`);
  }
  if (existsSync(file) && !settings.force) {
    throw new CommandError(`${file} already exists. Choose another name, or add --force to replace it.`);
  }
  await withScratchFile(dirname(file), async scratch => {
    await (url ? copyFromPostgres(url, scratch) : snapshot(source, scratch));
    moveIntoPlace(scratch, file);
  });
  return `Backed up to ${file}`;
}
