import type { Session } from '../../../domain/accountWire';
import type { Unsubscribe } from '../../../domain/ports/platform';
import type { SessionKeeper } from '../../../domain/ports/sessionKeeper';

export type AccountKey = { server_id: string; user_id: string };

/** What the device remembers whoever is signed in. */
export interface DeviceRecords {
  load(): Promise<{ deviceId: string; serverUrl: string | null }>;
  saveServerUrl(url: string): Promise<void>;
  /** Notes the account on this device, and puts its user in their own database. */
  welcome(session: Session): Promise<void>;
  close(): Promise<void>;
}

export type EntryPath = '/auth/sign-in' | '/auth/setup' | '/auth/accept-invite';

/** The routes that need no live session. */
export interface FrontDoor {
  enter(url: string, path: EntryPath, body: object, writeId: string): Promise<Session>;
  leave(url: string, accessToken: string): Promise<void>;
  serverIdAt(url: string): Promise<string>;
}

export interface Workspace<Scope> {
  /** The signed-in user's services. */
  services: Scope;
  stop: Unsubscribe;
}

export type OpenWorkspace<Scope> = (
  account: AccountKey,
  session: SessionKeeper,
  serverUrl: () => string,
) => Promise<Workspace<Scope>>;
