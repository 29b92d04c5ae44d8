import { closeSync, fsyncSync, mkdirSync, mkdtempSync, openSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';

export function withSqlite<Result>(
  file: string,
  options: Sqlite.Options,
  work: (db: Sqlite.Database) => Result,
): Result {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** One moment of a Bore Log Field database, which may be in use, as a single file. Fails on any other file. */
export function snapshot(source: string, target: string): void {
  closeSync(openSync(target, 'wx', 0o600));
  withSqlite(source, { readonly: true }, db => {
    db.prepare('select server_id, epoch from meta').get();
    db.prepare('vacuum into ?').run(target);
  });
}

/** Lends a file name in a private folder inside `folder`, and clears up after. */
export async function withScratchFile<Result>(
  folder: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const scratch = mkdtempSync(join(folder, '.unfinished-'));
  return work(join(scratch, 'copy.db')).finally(() => rmSync(scratch, { recursive: true }));
}

function flush(path: string): void {
  const descriptor = openSync(path, 'r+');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** Whatever stops the machine, `target` is then what it was before, or whole. */
export function moveIntoPlace(file: string, target: string): void {
  flush(file);
  renameSync(file, target);
}
