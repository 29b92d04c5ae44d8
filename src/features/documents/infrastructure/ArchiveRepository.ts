import { and, count, desc, eq, gt, gte, lt, ne, or, sql, sum, type SQL } from 'drizzle-orm';
import type { BoreLog } from '../../../domain/boreLog';
import { unpackLog } from '../../../domain/packedLog';
import type { DeviceDatabase, Queries } from '../../../infrastructure/database/DeviceDatabase';
import { confirmedLogs as logs, corrections, orderTallies } from '../../../infrastructure/database/schema';
import type { ArchiveShelf, LogPapers } from '../application/ports';
import { periodBounds, type ArchiveFilter } from '../domain/archiveFilter';
import type { Tally } from '../domain/archiveTree';
import { readPapers } from './PdfRepository';

function inPeriod(filter: ArchiveFilter): SQL | undefined {
  if (filter.from === null && filter.to === null) {
    return undefined;
  }
  const { since, before } = periodBounds(filter);
  const within = (moment: SQL): SQL => sql`(${moment} >= ${since} and ${moment} < ${before})`;
  const approvedAt = sql`${logs.record} ->> 'approved_at'`;
  const correctedAt = sql`${corrections.record} ->> 'created_at'`;
  const correctedWithin = sql`exists (select 1 from ${corrections} where ${corrections.bore_log_id} = ${logs.id}
    and ${correctedAt} >= ${approvedAt} and ${within(correctedAt)})`;
  // `updated_at` settles most logs from the index. Only one that changed again after the period needs reading.
  return and(
    gte(logs.updated_at, since),
    or(
      and(eq(logs.status, 'approved'), lt(logs.updated_at, before)),
      and(or(gt(logs.version, 1), ne(logs.status, 'approved')), or(within(approvedAt), correctedWithin)),
    ),
  );
}

function filtered(filter: ArchiveFilter): SQL | undefined {
  return and(eq(logs.status, filter.status), inPeriod(filter));
}

async function readLogs(queries: Queries, orderId: string, filter: ArchiveFilter, limit: number): Promise<BoreLog[]> {
  const rows = await queries
    .select({ record: logs.record })
    .from(logs)
    .where(and(eq(logs.work_order_id, orderId), filtered(filter)))
    .orderBy(desc(logs.log_date), desc(logs.submitted_at), desc(logs.id))
    .limit(limit);
  return rows.map(row => unpackLog(row.record));
}

type TallyRow = Tally & { work_order_id: string };

function sumPeriod(queries: Queries, orders: SQL | undefined, filter: ArchiveFilter): PromiseLike<TallyRow[]> {
  // A cross join fixes SQLite's order of work, so that each order is one stretch of `logs_by_order`.
  return queries
    .select({
      work_order_id: orderTallies.work_order_id,
      logs: count(),
      drilled: sum(logs.drilled_hundredths).mapWith(Number),
      installed: sum(logs.installed_hundredths).mapWith(Number),
    })
    .from(orderTallies)
    .crossJoin(logs)
    .where(and(orders, eq(logs.work_order_id, orderTallies.work_order_id), filtered(filter)))
    .groupBy(orderTallies.work_order_id);
}

/** Only what the server has confirmed, so that every device shows billing the same figures. */
export class ArchiveRepository implements ArchiveShelf {
  constructor(private readonly database: DeviceDatabase) {}

  /** By work order, for those with a log that matches: all of them, or the one given. */
  async tallies(filter: ArchiveFilter, workOrderId?: string): Promise<Map<string, Tally>> {
    const orders = and(
      eq(orderTallies.status, filter.status),
      gt(orderTallies.logs, 0),
      workOrderId === undefined ? undefined : eq(orderTallies.work_order_id, workOrderId),
    );
    const rows = await this.database.read<TallyRow[]>(queries =>
      inPeriod(filter) ? sumPeriod(queries, orders, filter) : queries.select().from(orderTallies).where(orders),
    );
    return new Map(
      rows.map(row => [row.work_order_id, { logs: row.logs, drilled: row.drilled, installed: row.installed }]),
    );
  }

  /** Newest first. */
  logsOn(workOrderId: string, filter: ArchiveFilter, limit: number): Promise<BoreLog[]> {
    return this.database.read(queries => readLogs(queries, workOrderId, filter, limit));
  }

  papersOn(workOrderId: string, filter: ArchiveFilter, limit: number): Promise<LogPapers> {
    return this.database.read(async queries =>
      readPapers(queries, await readLogs(queries, workOrderId, filter, limit)),
    );
  }
}
