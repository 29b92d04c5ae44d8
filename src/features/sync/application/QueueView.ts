import type { Notice } from '../../../domain/queue/notice';
import type { SyncItem } from '../../../domain/queue/syncItem';

export interface LogHeading {
  work_order_id: string | null;
  log_date: string | null;
  drilled_hundredths: number | null;
}

export interface QueuedLog {
  id: string;
  /** Missing for a PDF whose log has left the device. */
  heading: LogHeading | undefined;
  items: SyncItem[];
}

export interface ShownNotice extends Notice {
  heading: LogHeading | undefined;
}

/** The queue and the notices, as people see them. */
export interface QueueView {
  countWaitingLogs(): Promise<number>;
  queuedLogs(): Promise<QueuedLog[]>;
  notices(): Promise<ShownNotice[]>;
  dismissNotice(id: string): Promise<void>;
}
