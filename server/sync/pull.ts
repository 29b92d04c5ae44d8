import type { PullPage, PullQuery } from '../../src/domain/syncWire';
import { rowsWhere } from '../database/lists';
import { DIRECTORY_ENTITIES, type Db } from '../database/tables';
import { overduePdfs } from '../logs/owedPdfs';
import { toPdfDocument } from '../logs/pdfs';
import { readCursor, spellCursor } from './cursor';
import { peopleOffCrew, pullDirectory } from './pullDirectory';
import { correctionsOf, countDueLogs, pullLogs, type LogPage } from './pullLogs';

const DEFAULT_LIMIT = 1000;

/** JSON of `fields` and of lists whose items are JSON already. Empty lists are left out. */
function spliceJson(fields: object, lists: Record<string, string[]>): string {
  const members = Object.entries(lists)
    .filter(([, items]) => items.length > 0)
    .map(([name, items]) => `,"${name}":[${items.join(',')}]`);
  return `${JSON.stringify(fields).slice(0, -1)}${members.join('')}}`;
}

function unlessEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** One page as JSON. `db` must see one moment. The logs in `sentAlready` are left out, but not their PDFs. */
export async function pull(
  db: Db,
  userId: string,
  query: PullQuery,
  now: number,
  sentAlready: ReadonlySet<string> = new Set(),
): Promise<string> {
  // The role is read again here, since it must be of the same moment as the rechecks.
  const state = await db.selectFrom(['users', 'meta']).selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const [viewer, meta] = [state, state];
  const from = readCursor(query.since, meta, userId);

  // Logs wait until the directory is complete, since they name its rows.
  const directory = meta.directory_seq > from.directory ? await pullDirectory(db, viewer, from) : { items: [] };
  let logs: LogPage = { rows: [], removed: [], upTo: directory.upTo === undefined ? undefined : from.logs };
  if (directory.upTo === undefined && meta.counter > from.logs) {
    logs = await pullLogs(db, viewer, from, meta.counter, query.limit ?? DEFAULT_LIMIT);
  }

  const has_more = logs.upTo !== undefined;
  const to = { ...from, logs: logs.upTo ?? meta.counter, directory: directory.upTo ?? meta.counter, remaining: 0 };
  if (has_more) {
    const left = from.remaining - logs.rows.length - logs.removed.length;
    to.remaining = left > 0 ? left : await countDueLogs(db, viewer, to, meta.counter);
  }

  const named = new Set(logs.rows.flatMap(row => row.people.split(',')));
  directory.items.forEach(item => item.record && named.delete(item.id));
  const people = await peopleOffCrew(db, viewer, [...named]);
  const items = [...directory.items, ...people.map(record => ({ entity: 'users' as const, id: record.id, record }))];
  const approvedIds = logs.rows.filter(row => row.approver_id !== null).map(row => row.id);
  const pdfs = await rowsWhere(db, 'pdf_documents', 'bore_log_id', approvedIds);
  const fields: PullPage = {
    server_id: meta.server_id,
    epoch: meta.epoch,
    cursor: spellCursor(to, meta, userId),
    has_more,
    remaining: has_more ? to.remaining : undefined,
    ...Object.fromEntries(
      DIRECTORY_ENTITIES.map(entity => [
        entity,
        unlessEmpty(items.flatMap(item => (item.entity === entity && item.record) || [])),
      ]),
    ),
    pdf_documents: unlessEmpty(pdfs.sort((a, b) => a.seq - b.seq).map(toPdfDocument)),
    removed: unlessEmpty([
      ...logs.removed.map(id => ({ entity: 'bore_logs' as const, id })),
      ...items.filter(item => !item.record).map(({ entity, id }) => ({ entity, id })),
    ]),
    owed_pdfs: has_more ? undefined : unlessEmpty(await overduePdfs(db, viewer, now)),
  };
  const rows = logs.rows.filter(row => !sentAlready.has(row.id));
  return spliceJson(fields, { bore_logs: rows.map(row => row.record), corrections: await correctionsOf(db, rows) });
}
