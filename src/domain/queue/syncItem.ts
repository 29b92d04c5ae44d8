import type { StatusAction } from '../boreLog';
import type { LogContent, LogSnapshot } from '../logContent';
import type { FieldErrors } from '../refusal';

export type UpsertPayload = Omit<LogContent, 'stations'> & {
  client_key: string;
  copy_of: string | null;
  /** Packed. */
  stations: string;
};

export interface StatusPayload {
  action: StatusAction;
  reason?: string;
  signature?: string;
  confirm_overage?: boolean;
}

export interface CorrectionPayload {
  reason: string;
  /** Kept for the history on this device; the server takes its own. */
  before: LogSnapshot;
  after: Partial<LogSnapshot>;
  confirm_overage?: boolean;
}

export type QueuedWrite =
  | { op: 'upsert'; payload: UpsertPayload }
  | { op: 'status_change'; payload: StatusPayload }
  | { op: 'correction'; payload: CorrectionPayload }
  | { op: 'delete'; payload: Record<string, never> }
  | { op: 'pdf'; payload: { regenerate: boolean } };

export type ItemState = 'pending' | 'sending' | 'failed';

export interface ItemProgress {
  state: ItemState;
  attempts: number;
  last_error: string | null;
  next_try_at: number;
  /** It has been handed to the network, so its payload may never change again. */
  frozen: boolean;
  /** It was handed to the network and no answer came, so the server may have applied it. */
  in_doubt: boolean;
  /** What the server last said is wrong with it. */
  refused_fields: FieldErrors | null;
}

export interface ItemBase {
  /** The version that the write is based on; for a PDF, the version to print. */
  version: number;
  /** Null while `after` names the item whose result is the base. */
  revision: number | null;
  after: string | null;
}

export type SyncItem = QueuedWrite &
  ItemProgress &
  ItemBase & {
    /** Also the write's Idempotency-Key. */
    id: string;
    record_id: string;
    created_at: number;
  };

export function newItem(id: string, logId: string, write: QueuedWrite, base: ItemBase, now: number): SyncItem {
  return {
    id,
    record_id: logId,
    ...write,
    ...base,
    state: 'pending',
    attempts: 0,
    last_error: null,
    next_try_at: now,
    frozen: false,
    in_doubt: false,
    refused_fields: null,
    created_at: now,
  };
}

/** An author's edit or submit, as against a decision on someone's log. */
export function isFieldWork(item: QueuedWrite): boolean {
  return item.op === 'upsert' || (item.op === 'status_change' && item.payload.action === 'submit');
}

/** A log's writes go in order; its PDFs stand outside that order. */
export function writesOf(items: readonly SyncItem[]): SyncItem[] {
  return items.filter(item => item.op !== 'pdf');
}

export const DELETE_LOCK_MESSAGE = 'Waiting to sync — cannot delete';
