import { sql, type RawBuilder } from 'kysely';
import type { Person } from '../accounts/authenticate';
import { rowsWhere } from '../database/lists';
import type { Db } from '../database/tables';
import type { LogRow } from '../logs/logRows';
import type { Cursor } from './cursor';
import { THROUGH_ORDERS, waysToSee } from './sight';

const BYTES_PER_PAGE = 2 * 2 ** 20;

interface Due {
  id: string;
  seq: number;
  size: number;
}

/** A log is due at its own `seq` or at its recheck's, whichever is later, so it comes once. */
function streams(viewer: Person, { logs: after, start }: Cursor, until: number): RawBuilder<Due>[] {
  const ways = waysToSee(viewer);
  const visible = sql`(${sql.join(ways, sql`) or (`)})`;
  return [
    ...ways.map(
      // No index holds several orders' logs in sequence. Without the "+ 0", PostgreSQL would walk every log for them.
      (way, at) => sql<Due>`
        select id, ${sql.raw(at === THROUGH_ORDERS ? 'seq + 0' : 'seq')} as seq, size from bore_logs
        where ${way} and seq > ${after} and seq <= ${until} and not exists (
          select 1 from log_rechecks
          where user_id = ${viewer.id} and bore_log_id = bore_logs.id and log_rechecks.seq > bore_logs.seq)`,
    ),
    // A log that is out of sight has no size, and is removed.
    sql<Due>`
      select bore_log_id as id, log_rechecks.seq as seq, coalesce(size, 0) as size from log_rechecks
      left join bore_logs on bore_logs.id = bore_log_id and (${visible})
      where user_id = ${viewer.id} and log_rechecks.seq > ${after} and log_rechecks.seq <= ${until}
        and log_rechecks.seq > coalesce(bore_logs.seq, ${start})`,
  ];
}

const PAGE_COLUMNS = ['id', 'seq', 'version', 'approver_id', 'people', 'record'] as const;

export interface LogPage {
  rows: Pick<LogRow, (typeof PAGE_COLUMNS)[number]>[];
  removed: string[];
  /** Given where more is to come. */
  upTo?: number;
}

/**
 * The first `count` that are due. In a long pull, it looks only as far ahead as should hold twice that many, and
 * further if that falls short, so that a page does not cost more for the pages behind it.
 */
async function firstDue(db: Db, viewer: Person, cursor: Cursor, latest: number, count: number): Promise<Due[]> {
  const share = Math.min(1, (2 * count) / cursor.remaining);
  for (let reach = Math.ceil((latest - cursor.logs) * share); ; reach *= 4) {
    const until = Math.min(cursor.logs + reach, latest);
    const heads = streams(viewer, cursor, until).map(
      stream => sql`select * from (${stream} order by 2 limit ${count}) as head`,
    );
    const { rows } = await sql<Due>`${sql.join(heads, sql` union all `)} order by 2 limit ${count}`.execute(db);
    if (rows.length === count || until === latest) {
      return rows;
    }
  }
}

/** `latest` is where the change counter stands. */
export async function pullLogs(
  db: Db,
  viewer: Person,
  cursor: Cursor,
  latest: number,
  limit: number,
): Promise<LogPage> {
  const due = await firstDue(db, viewer, cursor, latest, limit + 1);
  let bytes = 0;
  const taken = due.slice(0, limit).filter(({ size }, index) => (bytes += size) <= BYTES_PER_PAGE || index === 0);
  const idsOf = (isSent: boolean): string[] => taken.filter(({ size }) => size > 0 === isSent).map(({ id }) => id);
  const rows = (await rowsWhere(db, 'bore_logs', 'id', idsOf(true), PAGE_COLUMNS)).sort((a, b) => a.seq - b.seq);
  return { rows, removed: idsOf(false), upTo: taken.length < due.length ? taken[taken.length - 1]?.seq : undefined };
}

export async function countDueLogs(db: Db, viewer: Person, cursor: Cursor, latest: number): Promise<number> {
  // An administrator's rechecks are nearly all for logs counted here, and this count reads only an index.
  const all =
    viewer.role === 'admin'
      ? [sql`select 1 from bore_logs where seq > ${cursor.logs}`]
      : streams(viewer, cursor, latest);
  const { rows } = await sql<{
    due: number;
  }>`select count(*) as due from (${sql.join(all, sql` union all `)}) as due`.execute(db);
  return rows[0]?.due ?? 0;
}

/** The corrections of these logs, each as JSON. */
export async function correctionsOf(db: Db, logs: Pick<LogRow, 'id' | 'version'>[]): Promise<string[]> {
  const ids = logs.filter(log => log.version > 1).map(log => log.id);
  return (await rowsWhere(db, 'corrections', 'bore_log_id', ids))
    .sort((a, b) => a.version - b.version)
    .map(row => row.record);
}
