import type { BoreLog, Correction, PdfDocument } from '../boreLog';
import type { PackedLog } from '../packedLog';
import type { Actor } from '../permissions';
import type { Notice } from '../queue/notice';
import type { ItemBase, ItemProgress, SyncItem } from '../queue/syncItem';

/** One log as this device holds it. */
export interface HeldLog {
  /** As the server last confirmed it. */
  confirmed: BoreLog | undefined;
  /** With this device's queued writes applied. It exists exactly while the log has such writes. */
  working: BoreLog | undefined;
  /** What screens show: the working copy, else the confirmed one; nothing once a delete is queued. */
  shown: BoreLog | undefined;
  /** Oldest first. */
  items: SyncItem[];
}

/** The logs and the queue, inside one transaction. */
export interface LogLedger {
  hold(logId: string): Promise<HeldLog>;
  /** The owner of this database, as an actor on a log of that work order. */
  actorOn(workOrderId: string | null): Promise<Actor>;
  saveWorking(log: BoreLog): Promise<void>;
  /** Hides a draft until its queued delete is confirmed. The database refuses while it has other items. */
  markDeleted(log: BoreLog): Promise<void>;
  /** Drops the working copies that no longer have queued writes. */
  releaseWorking(logIds: string[]): Promise<void>;

  /** Adds items at the back of the queue. */
  addItems(items: SyncItem[]): Promise<void>;
  updateItems(ids: string[], change: Partial<ItemProgress & ItemBase & Pick<SyncItem, 'payload'>>): Promise<void>;
  removeItems(ids: string[]): Promise<void>;
  /** The items of those logs, oldest first. */
  itemsOf(logIds: string[]): Promise<SyncItem[]>;

  /** Never replaces a newer revision. */
  confirmLogs(logs: PackedLog[]): Promise<void>;
  confirmCorrections(corrections: Correction[]): Promise<void>;
  confirmPdfs(documents: PdfDocument[]): Promise<void>;
  /** Takes confirmed logs off the device, with their corrections and PDFs. Working copies stay. */
  forgetLogs(logIds: string[]): Promise<void>;

  addNotice(notice: Notice): Promise<void>;
  /** Where this log's losing edits last went. */
  latestCopyOf(logId: string): Promise<string | undefined>;
}

export interface LogStore {
  read<Result>(work: (ledger: LogLedger) => Promise<Result>): Promise<Result>;
  write<Result>(work: (ledger: LogLedger) => Promise<Result>): Promise<Result>;
}
