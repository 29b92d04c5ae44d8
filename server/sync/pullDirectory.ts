import { sql } from 'kysely';
import type { User } from '../../src/domain/directory';
import { rowsWhere } from '../database/lists';
import type { Db, DirectoryEntity, Tables } from '../database/tables';
import { toAssignment, toColleague, toCompany, toDivision, toUser, toWorkOrder } from '../directory/records';
import type { Cursor } from './cursor';
import { assignedOrders, waysToSee } from './sight';

type Viewer = Tables['users'];

/** A row to send, or with no `record` one to remove. `seq` is when it changed or came into sight, whichever is later. */
export interface DirectoryItem {
  entity: DirectoryEntity;
  id: string;
  seq: number;
  record?: object;
}

const ROWS_PER_PAGE = 2000;

class DirectoryView {
  readonly items = new Map<string, DirectoryItem>();

  constructor(private readonly viewer: Viewer) {}

  /** Of several reasons to hold a row, the oldest counts. */
  hold(entity: DirectoryEntity, row: { id: string; seq: number }, since: number, record: object | undefined): void {
    const seq = Math.max(row.seq, since, this.viewer.role_seq);
    const key = `${entity} ${row.id}`;
    if (seq < (this.items.get(key)?.seq ?? Infinity)) {
      this.items.set(key, { entity, id: row.id, seq, record });
    }
  }
}

async function adminView(db: Db, viewer: Viewer, cursor: Cursor): Promise<DirectoryItem[]> {
  const view = new DirectoryView(viewer);
  const after = viewer.role_seq > cursor.directory ? 0 : cursor.directory;
  const add = async <Table extends DirectoryEntity>(
    table: Table,
    show: (row: Tables[Table]) => object | undefined,
  ): Promise<void> => {
    const { rows } = await sql<Tables[Table]>`select * from ${sql.table(table)} where seq > ${after}`.execute(db);
    for (const row of rows) {
      const record = show(row);
      if (record || row.seq > Math.max(cursor.start, cursor.directory)) {
        view.hold(table, row, 0, record);
      }
    }
  };
  await add('companies', toCompany);
  await add('divisions', toDivision);
  await add('users', toUser);
  await add('work_orders', toWorkOrder);
  await add('assignments', row => (row.active ? toAssignment(row) : undefined));
  return [...view.items.values()];
}

/** Orders by assignment or for a kept log, the viewer's own division, and the places of both. */
async function holdOrdersAndPlaces(db: Db, viewer: Viewer, view: DirectoryView): Promise<void> {
  const reasons = sql`(
    select work_order_id, seq from assignments where user_id = ${viewer.id} and active = 1
    union all select work_order_id, seq from kept_orders where user_id = ${viewer.id})`;
  const orders = await sql<Tables['work_orders'] & { since: number }>`
    select work_orders.*, reasons.seq as since from ${reasons} as reasons
    join work_orders on work_orders.id = reasons.work_order_id`.execute(db);
  const neededSince = new Map(viewer.division_id === null ? [] : [[viewer.division_id, viewer.seq]]);
  const need = (id: string, since: number): unknown =>
    neededSince.set(id, Math.min(since, neededSince.get(id) ?? since));
  for (const order of orders.rows) {
    view.hold('work_orders', order, order.since, toWorkOrder(order));
    need(order.division_id, Math.max(order.seq, order.since));
  }
  for (const division of await rowsWhere(db, 'divisions', 'id', [...neededSince.keys()])) {
    const since = neededSince.get(division.id) ?? 0;
    view.hold('divisions', division, since, toDivision(division));
    need(division.company_id, Math.max(division.seq, since));
  }
  for (const company of await rowsWhere(db, 'companies', 'id', [...neededSince.keys()])) {
    view.hold('companies', company, neededSince.get(company.id) ?? 0, toCompany(company));
  }
}

async function holdCrews(db: Db, viewer: Viewer, view: DirectoryView, lostAfter: number): Promise<void> {
  const assignments = await db
    .selectFrom('assignments as own')
    .innerJoin('assignments as crew', 'crew.work_order_id', 'own.work_order_id')
    .selectAll('crew')
    .select('own.seq as since')
    .where('own.user_id', '=', viewer.id)
    .where('own.active', '=', 1)
    .execute();
  const neededSince = new Map<string, number>();
  for (const row of assignments) {
    if (row.active) {
      view.hold('assignments', row, row.since, toAssignment(row));
      neededSince.set(row.user_id, Math.min(Math.max(row.seq, row.since), neededSince.get(row.user_id) ?? Infinity));
    } else if (row.seq > Math.max(lostAfter, row.since)) {
      view.hold('assignments', row, 0, undefined);
    }
  }
  neededSince.delete(viewer.id);
  for (const user of await rowsWhere(db, 'users', 'id', [...neededSince.keys()])) {
    view.hold('users', user, neededSince.get(user.id) ?? 0, toColleague(user));
  }
}

/** People named by logs come with those logs. This finds the ones who have changed since. */
async function holdNamedPeople(db: Db, viewer: Viewer, view: DirectoryView, after: number): Promise<void> {
  const changed = await db
    .selectFrom('users')
    .selectAll()
    .where('seq', '>', viewer.role_seq > after ? 0 : after)
    .execute();
  const strangers = changed.filter(user => !view.items.has(`users ${user.id}`));
  if (strangers.length > 0) {
    const lists = waysToSee(viewer).map(way => sql`select people from bore_logs where ${way}`);
    const { rows } = await sql<{ people: string }>`${sql.join(lists, sql` union `)}`.execute(db);
    const named = new Set(rows.flatMap(row => row.people.split(',')));
    strangers.filter(user => named.has(user.id)).forEach(user => view.hold('users', user, 0, toColleague(user)));
  }
}

async function memberView(db: Db, viewer: Viewer, cursor: Cursor): Promise<DirectoryItem[]> {
  const view = new DirectoryView(viewer);
  const after = Math.max(cursor.directory, cursor.start);
  view.hold('users', viewer, 0, toUser(viewer));
  await holdOrdersAndPlaces(db, viewer, view);
  await holdCrews(db, viewer, view, after);
  await holdNamedPeople(db, viewer, view, after);
  const rechecks = await db
    .selectFrom('directory_rechecks')
    .select(['entity', 'id', 'seq'])
    .where('user_id', '=', viewer.id)
    .where('seq', '>', after)
    .execute();
  return [...view.items.values(), ...rechecks.filter(({ entity, id }) => !view.items.has(`${entity} ${id}`))];
}

/** What changed for the viewer outside logs. `upTo` is given where more is to come. */
export async function pullDirectory(
  db: Db,
  viewer: Viewer,
  cursor: Cursor,
): Promise<{ items: DirectoryItem[]; upTo?: number }> {
  const view = await (viewer.role === 'admin' ? adminView : memberView)(db, viewer, cursor);
  const due = view.filter(item => item.seq > cursor.directory).sort((a, b) => a.seq - b.seq);
  const upTo = due[ROWS_PER_PAGE]?.seq ?? Infinity;
  const items = due.filter(item => item.seq <= upTo);
  return items.length < due.length ? { items, upTo } : { items };
}

/** Those of these people that the viewer does not already hold as crew. */
export async function peopleOffCrew(db: Db, viewer: Viewer, ids: string[]): Promise<User[]> {
  if (viewer.role === 'admin' || ids.every(id => id === viewer.id)) {
    return [];
  }
  const { rows } = await sql<{ user_id: string }>`
    select distinct user_id from assignments
    where work_order_id in ${assignedOrders(viewer.id)} and active = 1`.execute(db);
  const held = new Set([viewer.id, ...rows.map(row => row.user_id)]);
  return (
    await rowsWhere(
      db,
      'users',
      'id',
      ids.filter(id => !held.has(id)),
    )
  ).map(toColleague);
}
