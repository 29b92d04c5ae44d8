import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { acceptInviteSchema, setupSchema, signInSchema } from '../../../domain/accountWire';
import { explain } from '../../../domain/explain';
import { StorageLockedError, type DevicePlatform, type Unsubscribe } from '../../../domain/ports/platform';
import type { SessionKeeper, Tokens } from '../../../domain/ports/sessionKeeper';
import { invalidInput, parseOrRefuse, Refusal } from '../../../domain/refusal';
import { RetryKey } from '../../../domain/RetryKey';
import { readServerAddress } from '../domain/serverAddress';
import type { AccountKey, DeviceRecords, EntryPath, FrontDoor, OpenWorkspace } from './ports';

export const NOT_AUTHORIZED = 'Access not authorized';

export type AccessState<Scope> =
  | { phase: 'starting' }
  /** `locked`: the device key is the trouble. */
  | { phase: 'failed'; problem: string; locked: boolean }
  /** `ended`: the server, not the user, did it. */
  | { phase: 'signed-out'; ended: boolean }
  | { phase: 'signed-in'; services: Scope };

type StoredSession = AccountKey & Tokens;
interface Arrival {
  /** The address as typed. It is not needed in a browser or once it is known. */
  server?: string;
  /** The code in the link that opened the screen, or "" without one. The user may have typed another. */
  linkCode?: string;
}
type Entry<Schema extends z.ZodType> = z.input<Schema> & Arrival;

/** Who is signed in on this device. Nothing here ever touches a user's logs or queue. */
export class AccessControl<Scope> {
  private current: AccessState<Scope> = { phase: 'starting' };
  private readonly listeners = new Set<() => void>();
  private starting: Promise<void> | null = null;
  private active: { session: StoredSession; stop: Unsubscribe } | null = null;
  /** The stored session and the active one change together, or a late write could undo a sign-out. */
  private readonly turn = new Mutex();
  private deviceId = '';
  private address = '';
  private readonly retryKey: RetryKey;
  private readonly spentCodes: string[] = [];

  constructor(
    private readonly platform: DevicePlatform,
    private readonly records: DeviceRecords,
    private readonly door: FrontDoor,
    private readonly openWorkspace: OpenWorkspace<Scope>,
  ) {
    this.retryKey = new RetryKey(platform.ids);
  }

  state(): AccessState<Scope> {
    return this.current;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Empty until a phone has been told one. */
  serverUrl(): string {
    return this.platform.fixedServerUrl ?? this.address;
  }

  /** True of a set-up or invitation screen that has let someone in here. Its link may still be the app's address. */
  isSpent(linkCode: string): boolean {
    return this.spentCodes.includes(linkCode);
  }

  /** Reopens the stored session, with no network. After a failure it can be called again. */
  start(): Promise<void> {
    this.starting ??= this.restore().catch((error: unknown) => {
      this.starting = null;
      this.show({ phase: 'failed', problem: explain(error), locked: error instanceof StorageLockedError });
    });
    return this.starting;
  }

  /** For a device key that is gone for good. The unreadable databases are kept under other names. */
  async startAfresh(): Promise<void> {
    await this.records.close();
    await this.platform.setAsideLockedStorage();
    await this.platform.vault.clear();
    await this.start();
  }

  signIn(entry: Entry<typeof signInSchema>): Promise<void> {
    return this.enter('/auth/sign-in', signInSchema, entry);
  }

  setUp(entry: Entry<typeof setupSchema>): Promise<void> {
    return this.enter('/auth/setup', setupSchema, entry);
  }

  acceptInvitation(entry: Entry<typeof acceptInviteSchema>): Promise<void> {
    return this.enter('/auth/accept-invite', acceptInviteSchema, entry);
  }

  async signOut(): Promise<void> {
    const session = this.active?.session;
    await this.turn.runExclusive(async () => {
      await this.platform.vault.clear();
      this.leave(false);
    });
    if (session) {
      // Offline, the server cannot be told; the tokens are gone from here all the same.
      this.door.leave(this.serverUrl(), session.access_token).catch(() => undefined);
    }
  }

  /** Points the signed-in user at their own server's new address. Another server takes a sign-out. */
  async moveServer(typed: string): Promise<void> {
    const url = readServerAddress(typed, this.platform.allowsPlainHttp);
    if ((await this.door.serverIdAt(url)) !== this.active?.session.server_id) {
      throw invalidInput({
        server: 'That is a different server. Sign out to use it; your unsent work stays here for this one.',
      });
    }
    await this.remember(url);
  }

  async close(): Promise<void> {
    this.active?.stop();
    this.active = null;
    await this.records.close();
  }

  private async restore(): Promise<void> {
    const { deviceId, serverUrl } = await this.records.load();
    this.deviceId = deviceId;
    this.address = serverUrl ?? '';
    const stored = await this.platform.vault.read();
    // Without an address, the session is one that an iOS keychain kept through an uninstall.
    if (stored === null || serverUrl === null) {
      this.show({ phase: 'signed-out', ended: false });
    } else {
      await this.activate(JSON.parse(stored) as StoredSession);
    }
  }

  private async enter(
    path: EntryPath,
    schema: z.ZodType<object>,
    { server, linkCode, ...input }: Arrival,
  ): Promise<void> {
    const url =
      this.platform.fixedServerUrl ?? readServerAddress(server ?? this.address, this.platform.allowsPlainHttp);
    const body = parseOrRefuse(schema, { ...input, device_id: this.deviceId, device_name: this.platform.deviceName });
    const session = await this.retryKey
      .attempt([url, path, body], writeId => this.door.enter(url, path, body, writeId))
      .catch((error: unknown) => {
        const denied = error instanceof Refusal && (error.status === 401 || error.status === 403);
        throw denied ? new Refusal(error.status, error.code, NOT_AUTHORIZED) : error;
      });
    this.spentCodes.push(...(linkCode === undefined ? [] : [linkCode]));
    await this.records.welcome(session);
    await this.remember(url);
    const { server_id, access_token, refresh_token } = session;
    const stored: StoredSession = { server_id, user_id: session.user.id, access_token, refresh_token };
    await this.turn.runExclusive(async () => {
      await this.platform.vault.write(JSON.stringify(stored));
      await this.activate(stored);
    });
  }

  private async remember(url: string): Promise<void> {
    await this.records.saveServerUrl(url);
    this.address = url;
  }

  private async activate(session: StoredSession): Promise<void> {
    this.active?.stop();
    const active = { session, stop: (): void => undefined };
    this.active = active;
    // A late reply for a session that has been left must change nothing.
    const whileActive = (change: () => Promise<void>): Promise<void> =>
      this.turn.runExclusive(() => (this.active === active ? change() : undefined));
    const keeper: SessionKeeper = {
      tokens: () => active.session,
      renewed: ({ access_token, refresh_token }) => {
        active.session = { ...active.session, access_token, refresh_token };
        // The stored refresh token is still good, so a failed write loses nothing.
        return whileActive(() => this.platform.vault.write(JSON.stringify(active.session)).catch(() => undefined));
      },
      ended: () =>
        whileActive(async () => {
          // If this fails, the next start meets the same refusal.
          await this.platform.vault.clear().catch(() => undefined);
          this.leave(true);
        }),
    };
    const { services, stop } = await this.openWorkspace(session, keeper, () => this.serverUrl());
    active.stop = stop;
    this.show({ phase: 'signed-in', services });
  }

  private leave(ended: boolean): void {
    this.active?.stop();
    this.active = null;
    this.show({ phase: 'signed-out', ended });
  }

  private show(state: AccessState<Scope>): void {
    this.current = state;
    this.listeners.forEach(listener => listener());
  }
}
