import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const BUILT_SERVER = join(__dirname, '../../dist/server.js');
export const SETUP_CODE = 'test-setup-code';

/** The built server as a process of its own, on a free loopback port, with a temporary data folder. */
export class ServerProcess {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'bore-log-server-'));
  url = '';
  /** All that it has printed. */
  output = '';
  private child?: ChildProcess;

  /** `command` comes before "serve". Of this process's own settings, only PATH is passed on. */
  constructor(
    public settings: Record<string, string> = {},
    public command = [process.execPath, BUILT_SERVER],
  ) {}

  get pid() {
    return this.child!.pid!;
  }

  /** After `stop`, starts again with the same port and data. */
  async start() {
    const PORT = this.url ? new URL(this.url).port : '0';
    const env = { PATH: process.env.PATH, PORT, DATA_DIR: this.dataDir, SETUP_CODE, ...this.settings };
    const child = spawn(this.command[0]!, [...this.command.slice(1), 'serve'], { env, cwd: this.dataDir });
    this.child = child;
    const from = this.output.length;
    this.url = await new Promise((resolve, reject) => {
      let listening: RegExpExecArray | null = null;
      const read = (chunk: Buffer) => {
        this.output += chunk;
        listening ??= /is listening on (\S+)\n/.exec(this.output.slice(from));
        if (listening) resolve(listening[1]!);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.on('error', reject).on('close', () => reject(new Error(`The server stopped: ${this.output.slice(from)}`)));
    });
    return this;
  }

  /** Returns the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (this.child?.kill(signal)) await once(this.child, 'close');
    return this.child?.exitCode;
  }

  async dispose() {
    await this.stop('SIGKILL');
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
