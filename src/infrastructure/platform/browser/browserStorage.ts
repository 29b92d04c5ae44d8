import { Mutex } from 'async-mutex';
import { wrap, type Remote } from 'comlink';
import type { DevicePlatform, SqlConnection, SqlValue } from '../../../domain/ports/platform';
import { databaseKey } from './databaseKey';
import { readSealed, removeSealed, writeSealed } from './sealedStore';
import type { SqliteEngine } from './sqlite.worker';

interface RunningEngine {
  folder: string;
  worker: Worker;
  engine: Remote<SqliteEngine>;
}

const SESSION = 'session';
const FOLDER_PREFIX = 'databases-';
const START_TRIES = 20;
const START_PAUSE_MS = 250;

/** Databases live in numbered folders. The highest is in use; the rest were set aside. */
async function currentFolderNumber(): Promise<number> {
  const root = (await navigator.storage.getDirectory()) as FileSystemDirectoryHandle & {
    keys(): AsyncIterable<string>;
  };
  let highest = 1;
  for await (const name of root.keys()) {
    if (name.startsWith(FOLDER_PREFIX)) highest = Math.max(highest, Number(name.slice(FOLDER_PREFIX.length)));
  }
  return highest;
}

/** Just after a reload, the last page's worker may still hold the files; a worker that failed cannot try again. */
async function startEngine(folder: string, triesLeft: number, onRunning?: () => void): Promise<RunningEngine> {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
  const engine = wrap<SqliteEngine>(worker);
  const failedToLoad = new Promise<never>((_resolve, reject) => {
    worker.onerror = (): void => reject(new Error('Part of the app did not load. Check the connection and reload.'));
  });
  engine.greet().then(onRunning);
  try {
    await Promise.race([engine.start(folder), failedToLoad]);
    return { folder, worker, engine };
  } catch (error) {
    worker.terminate();
    if (triesLeft === 1 || (error as Error).name !== 'NoModificationAllowedError') throw error;
    await new Promise(resolve => setTimeout(resolve, START_PAUSE_MS));
    return startEngine(folder, triesLeft - 1);
  }
}

interface BrowserStorage extends Pick<DevicePlatform, 'openDatabase' | 'setAsideLockedStorage' | 'vault'> {
  /**
   * Starts SQLite ahead of need, and resolves once its worker runs without this thread's help. If that fails,
   * `openDatabase` tries again and gives the reason.
   */
  warmUp(): Promise<void>;
}

/** Only for the tab that holds the tab lock (web/tabLock.ts). */
function createBrowserStorage(): BrowserStorage {
  const opening = new Mutex();
  let running: RunningEngine | null = null;
  const started = async (tries: number, onRunning?: () => void): Promise<RunningEngine> =>
    (running ??= await startEngine(FOLDER_PREFIX + (await currentFolderNumber()), tries, onRunning));

  return {
    warmUp: (): Promise<void> =>
      new Promise(resolve => void opening.runExclusive(() => started(1, resolve)).catch(() => resolve())),

    openDatabase: (name: string): Promise<SqlConnection> =>
      opening.runExclusive(async () => {
        const { engine, folder } = await started(START_TRIES);
        await engine.open(name, await databaseKey(folder, name, () => engine.saltOf(name)));
        return {
          run: (sql: string, params: SqlValue[]): Promise<SqlValue[][]> => engine.run(name, sql, params),
          close: (): Promise<void> => engine.close(name),
        };
      }),

    setAsideLockedStorage: (): Promise<void> =>
      opening.runExclusive(async () => {
        running?.worker.terminate();
        running = null;
        const root = await navigator.storage.getDirectory();
        await root.getDirectoryHandle(FOLDER_PREFIX + ((await currentFolderNumber()) + 1), { create: true });
      }),

    vault: {
      read: (): Promise<string | null> => readSealed(SESSION),
      write: (value: string): Promise<void> => writeSealed('put', SESSION, value),
      clear: (): Promise<void> => removeSealed(SESSION),
    },
  };
}

/** One for the page, since one worker owns the files. */
export const browserStorage = createBrowserStorage();
