import type { BoreLog, LogStatus } from '../../../domain/boreLog';
import type { StationSpan } from '../../../domain/stationing';

/** What a list shows of a log. */
export interface ListedLog extends Pick<
  BoreLog,
  | 'id'
  | 'work_order_id'
  | 'author_id'
  | 'status'
  | 'log_date'
  | 'drilled_ft'
  | 'installed_ft'
  | 'version'
  | 'reject_reason'
  | 'late'
  | 'copy_of'
> {
  span: StationSpan | null;
  submitted_at: string | null;
  /** It has queued writes, so it cannot be deleted. */
  waiting: boolean;
}

/** A part that is left out matches every log; an empty list matches none. */
export interface LogFilter {
  authorId?: string;
  workOrderIds?: readonly string[];
  statuses?: readonly LogStatus[];
  /** Newest log date first unless told otherwise. */
  order?: 'newest' | 'longest-waiting';
}
