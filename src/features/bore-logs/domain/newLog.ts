import type { Day } from '../../../domain/days';
import { logContentSchema, type LogContent } from '../../../domain/logContent';

/** What a new log starts with. Readings, footage and notes describe one bore, so none carries over from `previous`. */
export function newLogContent(today: Day, workOrderId: string | null, previous?: LogContent): LogContent {
  return logContentSchema.parse({
    work_order_id: workOrderId,
    log_date: today,
    conduit_size_in: previous?.conduit_size_in,
    conduit_type: previous?.conduit_type,
    conduit_count: previous?.conduit_count ?? 1,
  });
}
