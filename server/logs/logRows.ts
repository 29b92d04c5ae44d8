import type { BoreLog } from '../../src/domain/boreLog';
import { packLog, unpackLog, type PackedLog } from '../../src/domain/packedLog';
import { maySee, type Actor } from '../../src/domain/permissions';
import { notFound } from '../../src/domain/refusal';
import type { Person } from '../accounts/authenticate';
import { prepared } from '../database/prepared';
import type { Change } from '../database/receipts';
import type { Db, Flag, Tables } from '../database/tables';
import { recheckLogForCrew, reviewKeptOrder } from '../sync/rechecks';

export type LogRow = Tables['bore_logs'];

/** A stored log, and where one person stands toward it. */
export interface FoundLog {
  row: LogRow;
  actor: Actor;
}

type LogKey = 'id' | 'client_key';
type LogLookup = (
  db: Db,
  args: { userId: string; value: string },
) => Promise<(LogRow & { active: Flag | null }) | undefined>;

function lookupBy(column: LogKey): LogLookup {
  return prepared((db, { userId, value }) =>
    db
      .selectFrom('bore_logs')
      .leftJoin('assignments', join =>
        join.onRef('assignments.work_order_id', '=', 'bore_logs.work_order_id').on('user_id', '=', userId),
      )
      .selectAll('bore_logs')
      .select('active')
      .where(`bore_logs.${column}`, '=', value),
  );
}

const lookups = { id: lookupBy('id'), client_key: lookupBy('client_key') };
const insertLog = prepared((db, row: LogRow) => db.insertInto('bore_logs').values(row));
const updateLog = prepared((db, { id, ...columns }: Omit<LogRow, 'client_key' | 'author_id'>) =>
  db.updateTable('bore_logs').set(columns).where('id', '=', id),
);

export async function findLog(db: Db, person: Person, by: LogKey, value: string): Promise<FoundLog | undefined> {
  const row = await lookups[by](db, { userId: person.id, value });
  return row && { row, actor: { id: person.id, role: person.role, assigned: row.active === 1 } };
}

export function inSight(found: FoundLog | undefined): found is FoundLog {
  return found !== undefined && maySee(found.actor, found.row);
}

export function logOf(row: LogRow): BoreLog {
  return unpackLog(JSON.parse(row.record) as PackedLog);
}

export function withPeople(people: string | undefined, ids: string[]): string {
  return [...new Set([...(people?.split(',') ?? []), ...ids])].sort().join(',');
}

/** Stores the log as its next revision, and tells everyone who loses sight of it by that. */
export async function saveLog(
  change: Change,
  writer: Actor,
  old: LogRow | undefined,
  changed: BoreLog,
  correctionSize = 0,
): Promise<BoreLog> {
  const log = { ...changed, revision: changed.revision + 1 };
  const { id, client_key, work_order_id, author_id, approver_id, status, version } = log;
  const record = JSON.stringify(packLog(log));
  const columns = {
    work_order_id,
    approver_id,
    status,
    version,
    record,
    seq: change.changes.next(),
    size: record.length + correctionSize + (old ? old.size - old.record.length : 0),
    people: withPeople(old?.people, [writer.id, ...log.events.map(event => event.by)]),
  };
  if (!old) {
    await insertLog(change.db, { id, client_key, author_id, ...columns });
    if (!writer.assigned) {
      await reviewKeptOrder(change, author_id, work_order_id);
    }
    return log;
  }
  await updateLog(change.db, { id, ...columns });
  const moved = old.work_order_id !== work_order_id;
  if (moved || status === 'archived') {
    await recheckLogForCrew(change, old);
  }
  if (moved) {
    for (const keeper of [author_id, approver_id].filter(userId => userId !== null)) {
      await reviewKeptOrder(change, keeper, old.work_order_id);
      await reviewKeptOrder(change, keeper, work_order_id);
    }
  }
  return log;
}

export async function getVisibleLog(db: Db, person: Person, id: string): Promise<FoundLog> {
  const found = await findLog(db, person, 'id', id);
  return inSight(found) ? found : Promise.reject(notFound('Bore log'));
}
