export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since 1970, by a clock that may jump. */
  now(): number;
}

export interface IdSource {
  uuid(): string;
}

export type SqlValue = string | number | null | Uint8Array;

/** One open, encrypted SQLite database, with durable commits. Only reads overlap. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays; blobs come back as Uint8Array. */
  run(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Holds the signed-in session. `read` gives null only for "nothing stored", and rejects on any failure. */
export interface SessionVault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Signal {
  isOn(): boolean;
  subscribe(listener: (on: boolean) => void): Unsubscribe;
}

/** Turns the HTML of `domain/print` into a Letter-size PDF. */
export interface PdfRenderer {
  render(html: string): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The share sheet on a phone; a download or the clipboard in a browser. */
export interface Sharing {
  /** What the button that calls `sendFile` should say. */
  fileVerb: 'Share' | 'Download';
  sendFile(file: OutgoingFile): Promise<void>;
  textVerb: 'Share' | 'Copy';
  sendText(text: string): Promise<void>;
}

/** The device key cannot be read, or is gone while databases exist. Nothing was changed. */
export class StorageLockedError extends Error {
  override name = 'StorageLockedError';
}

/** Everything that differs between a phone, a browser and Node. */
export interface DevicePlatform {
  deviceName: string;
  /** A browser talks to the server that served it; a phone asks for the address. */
  fixedServerUrl: string | null;
  allowsPlainHttp: boolean;
  clock: Clock;
  ids: IdSource;
  /** Opens or creates the named database under the device key. Rejects rather than replace a key or a file. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** For a key that is lost for good: renames the unreadable databases, deleting none, so the app can start anew. */
  setAsideLockedStorage(): Promise<void>;
  vault: SessionVault;
  /** On unless the device knows that it has no network. */
  network: Signal;
  foreground: Signal;
  pdf: PdfRenderer;
  sharing: Sharing;
  /** Told whenever there starts or stops being work on this device that the server lacks. */
  guardUnsentWork(unsent: boolean): void;
}
