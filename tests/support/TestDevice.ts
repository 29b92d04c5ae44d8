import { strToU8 } from 'fflate';
import type { BoreLog } from '../../src/domain/boreLog';
import type { LogContent } from '../../src/domain/logContent';
import { unpackLog } from '../../src/domain/packedLog';
import type { SqlConnection } from '../../src/domain/ports/platform';
import { ACCESS } from '../../src/features/access/register';
import { CorrectLog } from '../../src/features/bore-logs/application/CorrectLog';
import { DeleteDraft } from '../../src/features/bore-logs/application/DeleteDraft';
import { SaveDraft } from '../../src/features/bore-logs/application/SaveDraft';
import { SubmitLog } from '../../src/features/bore-logs/application/SubmitLog';
import { DecideLog, type Decision } from '../../src/features/review/application/DecideLog';
import { DrizzleQueueView } from '../../src/features/sync/infrastructure/DrizzleQueueView';
import { createDevice } from '../../src/infrastructure/container/createDevice';
import { DeviceDatabase } from '../../src/infrastructure/database/DeviceDatabase';
import { shownLogs } from '../../src/infrastructure/database/schema';
import { readSetting, type Settings } from '../../src/infrastructure/database/settings';
import {
  createNodePlatform,
  type NodePlatform,
  type NodePlatformOptions,
} from '../../src/infrastructure/platform/node/createNodePlatform';
import type { ServiceKey, Services } from '../../src/infrastructure/Services';
import { LOG_STORE, SYNC } from '../../src/infrastructure/tokens';
import { transportTo, type Exchange, type InMemoryBackend, type Interference } from './InMemoryBackend';

export const PASSWORD = 'a sample password';

export interface TestDeviceOptions extends NodePlatformOptions {
  /** Runs the real triggers and timers. Otherwise the device syncs only when told to. */
  automatic?: boolean;
}

/** The app's real device code and encrypted database, with no screens. */
export class TestDevice {
  platform!: NodePlatform;
  device!: Services;
  interference: Interference | null = null;
  /** Called before each SQL statement; throw from it to fail that statement. */
  beforeStatement: ((sql: string) => void) | null = null;
  readonly requests: Exchange[] = [];

  constructor(
    private readonly backendAt: (url: string) => InMemoryBackend,
    private readonly options: TestDeviceOptions,
  ) {}

  async start() {
    const { automatic, ...options } = this.options;
    // A real PDF takes a third of a second; this one holds the HTML that it was made from.
    const platform = createNodePlatform({ pdf: { render: async html => strToU8(`%PDF-${html}`) }, ...options });
    platform.network.set(this.platform?.network.isOn() ?? true);
    const { openDatabase } = platform;
    platform.openDatabase = async (name): Promise<SqlConnection> => {
      const connection = await openDatabase(name);
      return {
        close: () => connection.close(),
        run: async (sql, params) => {
          this.beforeStatement?.(sql);
          return connection.run(sql, params);
        },
      };
    };
    this.platform = platform;
    const transport = transportTo(this.backendAt, () => (exchange, pass) => {
      this.requests.push(exchange);
      return platform.network.isOn()
        ? (this.interference?.(exchange, pass) ?? pass())
        : Promise.reject(new Error('Offline'));
    });
    this.device = createDevice(platform, { transport, manualSync: !automatic });
    await this.access.start();
    return this;
  }

  /** Like a kill: whatever was under way never finishes. */
  async restart() {
    await this.access.close();
    return this.start();
  }

  get access() {
    return this.device.get(ACCESS);
  }

  get phase() {
    return this.access.state().phase;
  }

  get<Service>(key: ServiceKey<Service>): Service {
    const state = this.access.state();
    if (state.phase !== 'signed-in') {
      throw new Error(`The device is ${state.phase}`);
    }
    return state.services.get(key);
  }

  enter(user: { email: string }, server = 'http://127.0.0.1') {
    return this.access.signIn({ server, email: user.email, password: PASSWORD });
  }

  async signIn(user: { email: string }, server?: string) {
    await this.enter(user, server);
    await this.sync();
    return this;
  }

  sync = () => this.get(SYNC).sync();
  retryNow = () => this.get(SYNC).retryNow();
  problem = () => this.get(SYNC).activity().problem;
  setOnline = (online: boolean) => this.platform.network.set(online);

  held = (id: string) => this.get(LOG_STORE).read(ledger => ledger.hold(id));
  shown = async (id: string) => (await this.held(id)).shown as BoreLog;
  setting = <Key extends keyof Settings>(key: Key) =>
    this.get(DeviceDatabase).read(queries => readSetting(queries, key));
  pendingCount = () => this.get(DrizzleQueueView).countWaitingLogs();
  notices = () => this.get(DrizzleQueueView).notices();
  items = async () => (await this.get(DrizzleQueueView).queuedLogs()).flatMap(log => log.items);
  logs = async () =>
    (await this.get(DeviceDatabase).read(queries => queries.select().from(shownLogs))).map(row =>
      unpackLog(row.record),
    );

  draft = (content: LogContent) => this.get(SaveDraft).run(null, content);
  edit = async (id: string, change: Partial<LogContent>) => {
    const seen = await this.shown(id);
    return this.get(SaveDraft).run(seen, { ...seen, ...change });
  };
  submit = async (id: string) => this.get(SubmitLog).run(await this.shown(id));
  submitNew = async (content: LogContent) => this.submit((await this.draft(content)).id);
  delete = async (id: string) => this.get(DeleteDraft).run(await this.shown(id));
  decide = async (id: string, decision: Decision) => this.get(DecideLog).run(await this.shown(id), decision);
  approve = (id: string) => this.decide(id, { action: 'approve' });
  correct = async (id: string, change: Partial<LogContent>, reason = 'Measured again') => {
    const seen = await this.shown(id);
    return this.get(CorrectLog).run(seen, { corrected: { ...seen, ...change }, reason });
  };
}
