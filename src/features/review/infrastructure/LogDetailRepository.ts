import { and, desc, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import type { BoreLog } from '../../../domain/boreLog';
import { writesOf, type SyncItem } from '../../../domain/queue/syncItem';
import type { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { DrizzleLogLedger } from '../../../infrastructure/database/DrizzleLogStore';
import { corrections, shownLogs as logs } from '../../../infrastructure/database/schema';
import { hintsFor, type Hint } from '../domain/hints';
import { historyOf } from '../domain/history';
import type { Reading } from '../domain/reading';

export interface LogDetail extends Reading {
  /** Its queued writes, oldest first. */
  writes: SyncItem[];
}

export class LogDetailRepository {
  constructor(
    private readonly database: DeviceDatabase,
    private readonly ownerId: string,
  ) {}

  /** One read, so that a log and its history always agree. Null for a log that is not on this device. */
  find(logId: string): Promise<LogDetail | null> {
    return this.database.read(async queries => {
      const { shown: log, items } = await new DrizzleLogLedger(queries, this.ownerId).hold(logId);
      if (!log) {
        return null;
      }
      const rows = await queries
        .select({ record: corrections.record })
        .from(corrections)
        .where(eq(corrections.bore_log_id, logId));
      const records = rows.map(row => row.record);
      return { log, history: historyOf(log, records, items, this.ownerId), writes: writesOf(items) };
    });
  }

  hints(log: BoreLog): Promise<Hint[]> {
    return this.database.read(async queries => {
      const neighbours = await queries
        .select({
          id: logs.id,
          log_date: logs.log_date,
          from: sql<number>`${logs.span_from}`,
          to: sql<number>`${logs.span_to}`,
        })
        .from(logs)
        .where(
          and(
            eq(logs.work_order_id, log.work_order_id ?? ''),
            inArray(logs.status, ['submitted', 'approved', 'archived']),
            ne(logs.id, log.id),
            isNotNull(logs.span_from),
          ),
        )
        .orderBy(desc(logs.log_date));
      const original = await queries
        .select({ id: logs.id })
        .from(logs)
        .where(eq(logs.id, log.copy_of ?? ''))
        .get();
      return hintsFor(log, neighbours, original !== undefined);
    });
  }
}
