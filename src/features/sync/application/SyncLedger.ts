import type { BoreLog } from '../../../domain/boreLog';
import type { LogLedger } from '../../../domain/ports/logStore';
import type { Unsubscribe } from '../../../domain/ports/platform';
import type { SyncPosition } from '../../../domain/queue/syncPosition';
import type { PullPage } from '../../../domain/syncWire';
import type { ItemOutline } from '../domain/planBatch';

/** What sync needs of the database beyond any use case, inside one transaction. */
export interface SyncLedger extends LogLedger {
  /** The whole queue, oldest first. */
  outline(): Promise<ItemOutline[]>;
  position(): Promise<SyncPosition | null>;
  savePosition(position: SyncPosition): Promise<void>;
  markSynced(at: number): Promise<void>;
  /** Stores a page's rows and carries out its removals. */
  storePage(page: PullPage): Promise<void>;
  hasOrder(workOrderId: string): Promise<boolean>;
  hasPdf(logId: string, version: number): Promise<boolean>;

  /** After a server restore: forgets all that it said, but sets aside the user's own logs and those with queued writes. */
  beginRecheck(): Promise<void>;
  /** Takes some of the logs set aside; where the server has not sent one again, its confirmed copy goes. */
  takeRechecks(): Promise<BoreLog[]>;
}

export interface SyncStore {
  read<Result>(work: (ledger: SyncLedger) => Promise<Result>): Promise<Result>;
  write<Result>(work: (ledger: SyncLedger) => Promise<Result>): Promise<Result>;
  /** Says whether the queue holds anything, now and whenever that changes. */
  watchQueue(listener: (waiting: boolean) => void): Unsubscribe;
}
