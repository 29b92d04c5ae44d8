import { unpackStations, type PackedLog } from '../../src/domain/packedLog';
import { maySee } from '../../src/domain/permissions';
import { invalidInput, notAllowed, Refusal } from '../../src/domain/refusal';
import { SKIPPED, type PushOutcome, type PushRequest, type PushWrite } from '../../src/domain/syncWire';
import type { Person } from '../accounts/authenticate';
import { rowsWhere } from '../database/lists';
import { receiptOf, type Change } from '../database/receipts';
import type { Db } from '../database/tables';
import { findRow, getRow } from '../directory/records';
import type { LogRow } from '../logs/logRows';
import { writeLog } from '../logs/writeLog';

export interface Pushed {
  /** Whom the writes were made as. */
  authorId: string;
  outcomes: PushOutcome[];
  /** The logs that the writes named or turned out to mean. */
  logIds: Set<string>;
  /** How many logs had every one of their writes accepted. */
  delivered: number;
}

async function authorOf(db: Db, caller: Person, onBehalfOf: string | undefined): Promise<Person> {
  if (onBehalfOf === undefined) {
    return caller;
  }
  if (caller.role !== 'admin') {
    throw notAllowed("Only an administrator can send in someone else's work");
  }
  const author = await findRow(db, 'users', onBehalfOf);
  if (!author || author.active) {
    throw invalidInput({ on_behalf_of: "Only a disabled user's work can be sent in for them" });
  }
  return author;
}

async function baseRevisionOf(
  db: Db,
  author: Person,
  { id, revision, after }: PushWrite,
): Promise<PushWrite['revision']> {
  if (after === undefined) {
    return revision;
  }
  // A replay needs no base, and is answered whatever became of the write before it.
  const base = (await receiptOf(db, author.id, after)) ?? (await receiptOf(db, author.id, id));
  if (!base) {
    throw new Refusal(SKIPPED, 'skipped', 'The write before this one was not applied');
  }
  return base.revision;
}

/** The body as the matching route takes it. */
function bodyOf({ op, body, version }: PushWrite, revision: PushWrite['revision']): object {
  const stations = op === 'upsert' && typeof body.stations === 'string' ? unpackStations(body.stations) : body.stations;
  return { ...body, stations, version, revision };
}

export async function applyPush(change: Change, caller: Person, request: PushRequest): Promise<Pushed> {
  const { db } = change;
  if (request.epoch !== undefined) {
    const { epoch } = await db.selectFrom('meta').select('epoch').executeTakeFirstOrThrow();
    if (request.epoch !== epoch) {
      throw new Refusal(409, 'epoch_changed', 'The server was restored from a backup. Pull before pushing again.');
    }
  }
  const author = await authorOf(db, caller, request.on_behalf_of);
  const deliveredBy = author === caller ? undefined : caller.id;
  const outcomes: PushOutcome[] = [];
  const logIds = new Set(request.writes.map(write => write.log_id));
  const delivered = new Set(logIds);
  for (const write of request.writes) {
    const { op, id: writeId, log_id: logId } = write;
    try {
      if (deliveredBy && op !== 'upsert' && !(op === 'status_change' && write.body.action === 'submit')) {
        throw notAllowed('Only edits and submits can be sent in for someone else');
      }
      const revision = await baseRevisionOf(db, author, write);
      const readBody = (): object => bodyOf(write, revision);
      const result = await writeLog(change, author, { op, logId, writeId, readBody, deliveredBy });
      logIds.add(result.logId);
      outcomes.push({ status: 200, revision: result.revision ?? undefined });
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      delivered.delete(logId);
      outcomes.push({
        status: error.status,
        error: { code: error.code, message: error.message, fields: error.fields },
      });
    }
  }
  return { authorId: author.id, outcomes, logIds, delivered: delivered.size };
}

export async function visibleRows(db: Db, { authorId: id, logIds }: Pushed): Promise<LogRow[]> {
  const rows = await rowsWhere(db, 'bore_logs', 'id', [...logIds]);
  if (rows.every(row => row.author_id === id)) {
    return rows;
  }
  const { role } = await getRow(db, 'users', id);
  const assignments = await rowsWhere(db, 'assignments', 'user_id', [id]);
  const orders = new Set(assignments.filter(row => row.active).map(row => row.work_order_id));
  return rows.filter(row => maySee({ id, role, assigned: orders.has(row.work_order_id ?? '') }, row));
}

/** Each log as JSON, without the stations that the device has just sent. */
export function recordsOf(rows: LogRow[], writes: PushWrite[]): string[] {
  const sent = new Map(writes.filter(write => write.op === 'upsert').map(write => [write.log_id, write.body.stations]));
  return rows.map(({ id, record }) => {
    const log = sent.has(id) ? (JSON.parse(record) as PackedLog) : undefined;
    return log && log.stations === sent.get(id) ? JSON.stringify({ ...log, stations: undefined }) : record;
  });
}
