import { execFile, execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUILT_SERVER, ServerProcess } from '../../../e2e/support/ServerProcess';
import { freshDatabase } from '../../tests/support/freshDatabase';

const cleanUps: (() => unknown)[] = [];

beforeAll(() => void execSync('npm run -s build -- server'));
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'bore-log-test-'));
  cleanUps.push(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Not yet started. */
export function sqliteServer(settings = {}, command?: string[]) {
  const server = new ServerProcess(settings, command);
  cleanUps.push(() => server.dispose());
  return server;
}

/** On PostgreSQL where TEST_DATABASE_URL is set, and otherwise on SQLite. */
export async function newServer(settings = {}, command?: string[]) {
  const { where, drop } = await freshDatabase();
  cleanUps.push(drop);
  return sqliteServer({ ...settings, ...(where.url && { DATABASE_URL: where.url }) }, command);
}

/** Runs `bore-log-field ARGS` to its end, with the settings of `server`. */
export function runCommand(server: ServerProcess, ...args: string[]) {
  const env = { DATA_DIR: server.dataDir, PORT: '0', ...server.settings };
  return new Promise<{ code: unknown; output: string }>(resolve =>
    execFile(process.execPath, [BUILT_SERVER, ...args], { env, timeout: 30_000 }, (error, out, problems) =>
      resolve({ code: error?.code ?? 0, output: out + problems }),
    ),
  );
}

export function samplePdf(size: number) {
  return Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(size, '\0\x01\xfe', 'latin1')]);
}
