import { lastEvent } from '../../domain/boreLog';
import { toHundredths } from '../../domain/feet';
import { packedSpan, type PackedLog } from '../../domain/packedLog';
import type { confirmedLogs } from './schema';

export function logRow(log: PackedLog): typeof confirmedLogs.$inferInsert {
  const [span_from, span_to] = packedSpan(log.stations);
  return {
    id: log.id,
    work_order_id: log.work_order_id,
    author_id: log.author_id,
    approver_id: log.approver_id,
    status: log.status,
    log_date: log.log_date,
    drilled_hundredths: log.drilled_ft === null ? null : toHundredths(log.drilled_ft),
    installed_hundredths: log.installed_ft === null ? null : toHundredths(log.installed_ft),
    span_from,
    span_to,
    version: log.version,
    revision: log.revision,
    submitted_at: lastEvent(log, 'submit')?.at ?? null,
    updated_at: log.updated_at,
    record: log,
  };
}
