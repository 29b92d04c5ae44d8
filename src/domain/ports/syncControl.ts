import type { Unsubscribe } from './platform';

export interface SyncActivity {
  running: boolean;
  /** Why the last sync stopped short, in plain words; null after one that finished. */
  problem: string | null;
}

export interface SyncControl {
  /** Pushes what is due, then pulls. Resolves when a sync that began after this call is over; never rejects. */
  sync(): Promise<void>;
  /** The same, ignoring the back-off, and trying even when the device believes that it is offline. */
  retryNow(): Promise<void>;
  /** Syncs now, and from now on whenever it should, until the result is called. */
  keepSyncing(): Unsubscribe;
  activity(): SyncActivity;
  subscribe(listener: () => void): Unsubscribe;
}

/** Makes the PDF of a version that the server has confirmed, from the local database. */
export interface LogPdfMaker {
  make(logId: string, version: number): Promise<Uint8Array>;
}
