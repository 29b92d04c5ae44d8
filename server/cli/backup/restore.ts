import { randomUUID } from 'node:crypto';
import { existsSync, renameSync } from 'node:fs';
import { needsSetup } from '../../accounts/codeRoutes';
import { openDatabase, type Store } from '../../database/open';
import { CommandError, failWith } from '../CommandError';
import type { StorageSettings } from '../settings';
import { databaseFile, openStorage, postgresUrl } from '../storage';
import { copyRows, sqliteReader } from './copyRows';
import { moveIntoPlace, snapshot, withScratchFile, withSqlite } from './sqliteFiles';

type RestoreSettings = StorageSettings & { force?: boolean };

function wouldOverwrite(place: string): CommandError {
  return new CommandError(`${place} already holds data. Add --force to replace it with the backup.`);
}

/** A copy of the backup, brought up to this release. Its new epoch tells devices to compare everything again. */
async function openCopy(backup: string, scratch: string): Promise<Store> {
  snapshot(backup, scratch);
  const copy = await openDatabase({ file: scratch });
  await copy.db.updateTable('meta').set({ epoch: randomUUID() }).execute();
  return copy;
}

async function restoreToPostgres(copy: Store, settings: RestoreSettings): Promise<string> {
  const target = await openStorage(settings);
  await target
    .write(async db => {
      if (!settings.force && !(await needsSetup(db))) throw wouldOverwrite('DATABASE_URL');
      await copyRows(sqliteReader(copy.db), db);
    })
    .finally(() => target.close());
  return 'Restored into PostgreSQL. Restart any server that uses it.';
}

/** A damaged file counts as holding data. */
function holdsData(file: string): boolean {
  try {
    return withSqlite(file, { timeout: 0 }, db => {
      // A server keeps a shared lock for as long as it runs.
      db.exec('pragma locking_mode = exclusive; begin exclusive; commit');
      return db.prepare('select 1 from users').get() !== undefined;
    });
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') return true;
    throw new CommandError(`${file} is in use. Stop the server, then restore.`);
  }
}

function restoreToFile(scratch: string, settings: RestoreSettings): string {
  const file = databaseFile(settings.dataDir);
  const replacesData = existsSync(file) && holdsData(file);
  if (replacesData && !settings.force) throw wouldOverwrite(file);
  const kept = `${file}.replaced-${new Date().toISOString().replaceAll(':', '')}`;
  // A write-ahead log left in place would be played into the restored file.
  for (const ending of ['-wal', '-shm', ...(replacesData ? [''] : [])]) {
    if (existsSync(file + ending)) renameSync(file + ending, kept + ending);
  }
  moveIntoPlace(scratch, file);
  return `Restored to ${file}${replacesData ? `\nWhat it replaced is kept as ${kept}` : ''}`;
}

export async function restore(backup: string, settings: RestoreSettings): Promise<string> {
  if (!existsSync(backup)) throw new CommandError(`There is no file ${backup}`);
  const toPostgres = postgresUrl(settings) !== undefined;
  return withScratchFile(settings.dataDir, async scratch => {
    const copy = await openCopy(backup, scratch).catch(failWith(`${backup} is not a backup that can be restored`));
    if (toPostgres) return restoreToPostgres(copy, settings).finally(() => copy.close());
    await copy.close();
    return restoreToFile(scratch, settings);
  });
}
