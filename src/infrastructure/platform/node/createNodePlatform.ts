import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { StorageLockedError } from '../../../domain/ports/platform';
import type { DevicePlatform, OutgoingFile, SqlConnection } from '../../../domain/ports/platform';
import { createSettableSignal, type SettableSignal } from './settableSignal';
import { openEncryptedFile } from './sqlConnection';

export interface NodePlatform extends DevicePlatform {
  network: SettableSignal;
  foreground: SettableSignal;
}

export interface NodePlatformOptions extends Partial<NodePlatform> {
  /** Holds `device.key`, `session`, each `NAME.db`, and whatever is shared (text goes to `shared.txt`). */
  directory: string;
}

/** A device that lives in a folder, for tests and benchmarks. The same folder again is the same device, restarted. */
export function createNodePlatform({ directory, ...overrides }: NodePlatformOptions): NodePlatform {
  mkdirSync(directory, { recursive: true });
  const keyFile = join(directory, 'device.key');
  const sessionFile = join(directory, 'session');
  const databaseFiles = (): string[] => readdirSync(directory).filter(file => /\.db(-wal|-shm)?$/.test(file));

  function deviceKey(): string {
    if (!existsSync(keyFile)) {
      if (databaseFiles().length > 0) throw new StorageLockedError('The key to the stored data is gone.');
      writeFileSync(keyFile, randomBytes(32).toString('hex'), { mode: 0o600 });
    }
    return readFileSync(keyFile, 'utf8');
  }

  return {
    deviceName: 'Node',
    fixedServerUrl: null,
    allowsPlainHttp: true,
    clock: { now: (): number => Date.now() },
    ids: { uuid: (): string => randomUUID() },
    openDatabase: async (name: string): Promise<SqlConnection> =>
      openEncryptedFile(join(directory, `${name}.db`), deviceKey()),
    async setAsideLockedStorage(): Promise<void> {
      const suffix = `.locked-${randomUUID()}`;
      databaseFiles().forEach(file => renameSync(join(directory, file), join(directory, file + suffix)));
    },
    vault: {
      read: async (): Promise<string | null> => (existsSync(sessionFile) ? readFileSync(sessionFile, 'utf8') : null),
      write: async (value: string): Promise<void> => writeFileSync(sessionFile, value, { mode: 0o600 }),
      clear: async (): Promise<void> => rmSync(sessionFile, { force: true }),
    },
    network: createSettableSignal(true),
    foreground: createSettableSignal(true),
    pdf: {
      // Loaded on first use: it brings in jsdom and pdfmake, which take a second.
      render: async (html: string): Promise<Uint8Array> =>
        (await import('./pdfRenderer')).createPdfRenderer().render(html),
    },
    sharing: {
      fileVerb: 'Download',
      sendFile: async (file: OutgoingFile): Promise<void> =>
        writeFileSync(join(directory, basename(file.name)), file.bytes),
      textVerb: 'Copy',
      sendText: async (text: string): Promise<void> => writeFileSync(join(directory, 'shared.txt'), text),
    },
    guardUnsentWork: (): void => undefined,
    ...overrides,
  };
}
