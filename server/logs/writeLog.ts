import { randomUUID } from 'node:crypto';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { BoreLog, LogEvent } from '../../src/domain/boreLog';
import { applyCorrection, applyEdit, applyStatusChange, checkDelete, startDraft } from '../../src/domain/logChanges';
import { baseFields, correctionRequestSchema, editSchema, statusChangeSchema } from '../../src/domain/logWrites';
import { invalidInput, notFound, parseOrRefuse } from '../../src/domain/refusal';
import type { PushOp } from '../../src/domain/syncWire';
import type { Person } from '../accounts/authenticate';
import { prepared } from '../database/prepared';
import { findReplay, keepReceipt, type Change } from '../database/receipts';
import { findRow } from '../directory/records';
import { isoTime } from '../http/context';
import { recheckDeletedLog, reviewKeptOrder } from '../sync/rechecks';
import { admit, footingOn } from './admission';
import { findLog, inSight, logOf, saveLog, type FoundLog } from './logRows';
import { owePdf } from './owedPdfs';

/* The handlers behind the log routes and a push. Each refuses before it stores anything. */

export interface LogWrite {
  op: PushOp;
  logId: string;
  writeId: string | undefined;
  /** Not called for a replay, or for a log that is out of sight. */
  readBody: () => unknown;
  /** The administrator who sends this in for a disabled author. */
  deliveredBy?: string;
}

export interface WriteResult {
  /** Differs from the id asked for where the client key was already known. */
  logId: string;
  /** What this write left, however long ago; null for a delete. */
  revision: number | null;
  /** Left out for a replay and a delete. */
  log?: BoreLog;
}

const deleteSchema = z.object(baseFields).partial();
const findDeleted = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deleted_logs').select('author_id').where('id', '=', id),
);

/** The writes of one push share a time, and leave one event between them. */
function withDelivery(log: BoreLog, { deliveredBy: by }: LogWrite): BoreLog {
  if (by === undefined) {
    return log;
  }
  const delivery: LogEvent = { action: 'deliver', by, at: log.updated_at, version: log.version };
  return { ...log, events: [...log.events.filter(event => !isEqual(event, delivery)), delivery] };
}

/** The author's log that already has this client key. */
async function twinOf({ db }: Change, author: Person, clientKey: string): Promise<BoreLog | undefined> {
  const twin = await findLog(db, author, 'client_key', clientKey);
  if (twin && twin.row.author_id !== author.id) {
    throw invalidInput({ client_key: 'That client key cannot be used' });
  }
  return twin && logOf(twin.row);
}

async function create(change: Change, author: Person, write: LogWrite): Promise<BoreLog> {
  const edit = parseOrRefuse(editSchema, write.readBody());
  const twin = await twinOf(change, author, edit.client_key);
  if (twin) {
    return twin;
  }
  const identity = {
    id: write.logId,
    client_key: edit.client_key,
    author_id: author.id,
    copy_of: edit.copy_of ?? null,
  };
  const log = startDraft(identity, edit, isoTime(change.now));
  const { assigned, late } = await admit(change.db, author, log);
  return saveLog(change, { ...author, assigned }, undefined, withDelivery({ ...log, late }, write));
}

/** A log stays late once it is, unless it moves to another order. */
async function saveFieldWork(
  change: Change,
  { row, actor }: FoundLog,
  log: BoreLog,
  write: LogWrite,
): Promise<BoreLog> {
  let { late } = log;
  if (log.work_order_id !== row.work_order_id) {
    ({ late } = await admit(change.db, actor, log));
  } else if (log.work_order_id !== null) {
    late ||= (await footingOn(change.db, actor.id, log.work_order_id))?.late === true;
  }
  return saveLog(change, actor, row, withDelivery({ ...log, late }, write));
}

type Handler = (change: Change, found: FoundLog, body: unknown, write: LogWrite) => Promise<BoreLog | undefined>;

const HANDLERS: Record<PushOp, Handler> = {
  async upsert(change, found, body, write) {
    const old = logOf(found.row);
    const edit = parseOrRefuse(editSchema, body);
    const twin = edit.client_key !== old.client_key && (await twinOf(change, found.actor, edit.client_key));
    if (twin) {
      return twin;
    }
    const log = applyEdit(old, found.actor, edit, isoTime(change.now));
    return log === old ? old : saveFieldWork(change, found, log, write);
  },

  async status_change(change, found, body, write) {
    const old = logOf(found.row);
    const log = applyStatusChange(old, found.actor, parseOrRefuse(statusChangeSchema, body), isoTime(change.now));
    if (log === old) {
      return old;
    }
    await owePdf(change, log);
    return log.status === 'submitted'
      ? saveFieldWork(change, found, log, write)
      : saveLog(change, found.actor, found.row, log);
  },

  async correction(change, { row, actor }, body) {
    const request = parseOrRefuse(correctionRequestSchema, body);
    const { log, correction } = applyCorrection(logOf(row), actor, request, isoTime(change.now));
    if (!(await findRow(change.db, 'work_orders', log.work_order_id ?? ''))) {
      throw invalidInput({ work_order_id: 'There is no such work order' });
    }
    const record = JSON.stringify({ id: randomUUID(), ...correction });
    await change.db.insertInto('corrections').values({ bore_log_id: log.id, version: log.version, record }).execute();
    await owePdf(change, log);
    return saveLog(change, actor, row, log, record.length);
  },

  async delete(change, { row, actor }, body) {
    const { version = row.version, revision } = parseOrRefuse(deleteSchema, body);
    checkDelete(logOf(row), actor, { version, revision });
    await change.db.deleteFrom('bore_logs').where('id', '=', row.id).execute();
    await change.db.insertInto('deleted_logs').values({ id: row.id, author_id: row.author_id }).execute();
    await recheckDeletedLog(change, row);
    await reviewKeptOrder(change, row.author_id, row.work_order_id);
    return undefined;
  },
};

async function apply(change: Change, person: Person, write: LogWrite): Promise<BoreLog | undefined> {
  const found = await findLog(change.db, person, 'id', write.logId);
  if (inSight(found)) {
    return HANDLERS[write.op](change, found, write.readBody(), write);
  }
  if (!found) {
    const deleted = await findDeleted(change.db, { id: write.logId });
    if (write.op === 'upsert' && !deleted) {
      return create(change, person, write);
    }
    if (write.op === 'delete' && deleted?.author_id === person.id) {
      return undefined;
    }
  }
  throw notFound('Bore log');
}

export async function writeLog(change: Change, person: Person, write: LogWrite): Promise<WriteResult> {
  const key = { userId: person.id, writeId: write.writeId, target: `${write.op} ${write.logId}` };
  const replay = await findReplay(change.db, key);
  if (replay) {
    return { logId: replay.result_id, revision: replay.revision };
  }
  const log = await apply(change, person, write);
  const result = { logId: log?.id ?? write.logId, revision: log?.revision ?? null, log };
  await keepReceipt(change.db, key, result.logId, result.revision);
  return result;
}
