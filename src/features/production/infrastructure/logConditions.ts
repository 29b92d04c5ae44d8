import { and, between, eq, inArray, isNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isAmong } from '../../../infrastructure/database/bulk';
import { confirmedLogs as confirmed, workingLogs as working } from '../../../infrastructure/database/schema';
import { isWaiting, type LogGroup } from '../domain/logGroups';
import type { Selection } from '../domain/selection';

export type LogTable = typeof confirmed | typeof working;

/** SQLite's "+" keeps a column's own index out of the plan. Only the production index holds every column needed. */
function unindexed(column: SQLWrapper): SQL {
  return sql`+${column}`;
}

function selected(logs: LogTable, { from, to, authorId, orderIds, approver, scope }: Selection): SQL | undefined {
  return and(
    between(logs.log_date, from, to),
    authorId === undefined ? undefined : eq(unindexed(logs.author_id), authorId),
    orderIds && isAmong(unindexed(logs.work_order_id), orderIds),
    approver &&
      or(
        eq(logs.approver_id, approver.userId),
        and(isNull(logs.approver_id), isAmong(logs.work_order_id, approver.orderIds)),
      ),
    scope && or(eq(logs.approver_id, scope.userId), isAmong(logs.work_order_id, scope.orderIds)),
  );
}

/** For a working copy: its confirmed log exists and meets `condition`. */
function confirmedAs(condition: SQL | undefined): SQL {
  return sql`exists (select 1 from ${confirmed} where ${and(eq(confirmed.id, working.id), condition)})`;
}

const APPROVED_OR_ARCHIVED = inArray(confirmed.status, ['approved', 'archived']);

const WAITING_GROUP = sql`case
  when ${working.status} = 'approved' and not ${confirmedAs(APPROVED_OR_ARCHIVED)}
    then 'approving'
  when ${working.version} > 1 and not ${confirmedAs(sql`${confirmed.version} >= ${working.version}`)}
    then 'correcting'
  else 'changing' end`;

// By rowid, which every index carries, so that the logs themselves are not read.
const UNCHANGED_HERE = sql`${confirmed}.rowid not in
  (select held.rowid from ${working} cross join ${confirmed} held on held.id = ${working.id})`;

const CONFIRMED_GROUPS = {
  counted: eq(confirmed.status, 'approved'),
  archived: eq(confirmed.status, 'archived'),
  submitted: and(eq(confirmed.status, 'submitted'), UNCHANGED_HERE),
  rejected: and(eq(confirmed.status, 'rejected'), UNCHANGED_HERE),
};

/** The table that holds a group's logs, and the condition that picks them. */
export function logsOf(selection: Selection, group: LogGroup): { logs: LogTable; where: SQL | undefined } {
  if (isWaiting(group)) {
    const inView = or(selected(working, selection), confirmedAs(selected(confirmed, selection)));
    return { logs: working, where: and(ne(working.status, 'draft'), eq(WAITING_GROUP, group), inView) };
  }
  const status = group === 'counted' && selection.countArchived ? APPROVED_OR_ARCHIVED : CONFIRMED_GROUPS[group];
  return { logs: confirmed, where: and(status, selected(confirmed, selection)) };
}
