import { and, asc, count, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { STATUSES } from '../../../domain/boreLog';
import { fromHundredths } from '../../../domain/feet';
import { isAmong } from '../../../infrastructure/database/bulk';
import type { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { shownLogs as logs } from '../../../infrastructure/database/schema';
import type { ListedLog, LogFilter } from '../domain/listedLog';

const ORDERS = {
  newest: [desc(logs.log_date), desc(logs.submitted_at), desc(logs.id)],
  'longest-waiting': [asc(logs.submitted_at), asc(logs.id)],
};

const COLUMNS = {
  id: logs.id,
  work_order_id: logs.work_order_id,
  author_id: logs.author_id,
  status: logs.status,
  log_date: logs.log_date,
  version: logs.version,
  submitted_at: logs.submitted_at,
  waiting: logs.waiting,
  drilled: logs.drilled_hundredths,
  installed: logs.installed_hundredths,
  from: logs.span_from,
  to: logs.span_to,
  reject_reason: sql<string | null>`${logs.record} ->> 'reject_reason'`,
  copy_of: sql<string | null>`${logs.record} ->> 'copy_of'`,
  late: sql`${logs.record} ->> 'late'`.mapWith(Boolean),
};

/** SQLite picks a narrower index for an equality than for a list of one. */
function oneOf(column: Column, values: readonly string[]): SQL {
  return values.length === 1 ? eq(column, values[0]) : isAmong(column, values);
}

function matching({ authorId, workOrderIds, statuses }: LogFilter): SQL | undefined {
  return and(
    statuses && oneOf(logs.status, statuses),
    authorId === undefined ? undefined : eq(logs.author_id, authorId),
    workOrderIds && oneOf(logs.work_order_id, workOrderIds),
  );
}

const inFeet = (hundredths: number | null): number | null => (hundredths === null ? null : fromHundredths(hundredths));

/** Lists of logs as this device shows them, read without their stations. */
export class LogListRepository {
  constructor(private readonly database: DeviceDatabase) {}

  async first(filter: LogFilter, limit: number): Promise<ListedLog[]> {
    const order = ORDERS[filter.order ?? 'newest'];
    const rows = await this.database.read(async queries => {
      // An index is in date order only within one status, so each status offers its own first few.
      const found = await Promise.all(
        (filter.statuses ?? STATUSES).map(status =>
          queries
            .select({ id: logs.id, log_date: logs.log_date, submitted_at: logs.submitted_at })
            .from(logs)
            .where(matching({ ...filter, statuses: [status] }))
            .orderBy(...order)
            .limit(limit),
        ),
      );
      const candidates = found.flat().map(row => row.id);
      return candidates.length === 0
        ? []
        : queries
            .select(COLUMNS)
            .from(logs)
            .where(isAmong(logs.id, candidates))
            .orderBy(...order)
            .limit(limit);
    });
    return rows.map(({ drilled, installed, from, to, ...log }) => ({
      ...log,
      drilled_ft: inFeet(drilled),
      installed_ft: inFeet(installed),
      span: from === null || to === null ? null : { from, to },
    }));
  }

  async count(filter: LogFilter): Promise<number> {
    const [row] = await this.database.read(queries =>
      queries.select({ total: count() }).from(logs).where(matching(filter)),
    );
    return row?.total ?? 0;
  }
}
