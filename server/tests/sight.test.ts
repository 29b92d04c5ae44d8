import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { ROLES } from '../../src/domain/directory';
import { maySee } from '../../src/domain/permissions';
import { TABLES } from '../database/open';
import { Mirror } from './support/mirror';
import { logBody, startCompany, uploadPdf } from './support/server';

const RUNS = Number(process.env.SIGHT_RUNS ?? 12);
const pick = (list, n) => list[n % list.length];
const sortedIds = rows => [...new Set(rows.map(row => row.id))].sort();

async function readWorld(store) {
  const world = {};
  for (const table of TABLES.filter(name => !/receipts|rechecks|tokens|sessions|devices/.test(name))) {
    world[table] = await store.db.selectFrom(table).selectAll().execute();
  }
  world.assignments = world.assignments.filter(row => row.active);
  return world;
}

/** What one user should hold, worked out from whole tables and `maySee`. */
function expectedFor(world, userId) {
  const user = world.users.find(({ id }) => id === userId);
  const isAdmin = user.role === 'admin';
  const mine = new Set(world.assignments.filter(row => row.user_id === userId).map(row => row.work_order_id));
  const bore_logs = world.bore_logs.filter(log => maySee({ ...user, assigned: mine.has(log.work_order_id) }, log));
  const work_orders = world.work_orders.filter(
    ({ id }) => isAdmin || mine.has(id) || bore_logs.some(log => log.work_order_id === id),
  );
  const divisions = world.divisions.filter(
    ({ id }) => isAdmin || [user, ...work_orders].some(row => row.division_id === id),
  );
  const attached = rows => rows.filter(row => bore_logs.some(log => log.id === row.bore_log_id));
  return {
    bore_logs,
    work_orders,
    divisions,
    companies: world.companies.filter(({ id }) => isAdmin || divisions.some(row => row.company_id === id)),
    assignments: world.assignments.filter(row => isAdmin || mine.has(row.work_order_id)),
    corrections: attached(world.corrections).map(row => JSON.parse(row.record)),
    pdf_documents: attached(world.pdf_documents),
  };
}

function expectExact(mirror, world) {
  const { id: userId } = mirror.person;
  const expected = expectedFor(world, userId);
  for (const [entity, rows] of Object.entries(expected)) {
    expect({ [entity]: mirror.ids(entity) }).toEqual({ [entity]: sortedIds(rows) });
  }
  const logs = expected.bore_logs.map(row => JSON.parse(row.record));
  logs.forEach(log => expect(mirror.rows.bore_logs.get(log.id)).toEqual(log));
  expected.work_orders.forEach(row => expect(row).toMatchObject(mirror.rows.work_orders.get(row.id)));
  for (const entity of ['divisions', 'companies']) {
    expected[entity].forEach(row => expect(mirror.rows[entity].get(row.id).name).toBe(row.name));
  }
  const isAdmin = world.users.find(({ id }) => id === userId).role === 'admin';
  const needed = [userId, ...expected.assignments.map(row => row.user_id), ...logs.flatMap(log => mirror.namedBy(log))];
  for (const { id, full_name, role, email } of world.users) {
    const held = mirror.rows.users.get(id);
    if (isAdmin || needed.includes(id)) {
      expect(held).toMatchObject({ full_name, role });
    }
    expect(held?.email).toBe(isAdmin || id === userId ? email : undefined);
  }
}

/** Each takes the world and three random numbers. The server may refuse any of them. */
function movesOf(s, people) {
  const person = id => people.find(one => one.id === id);
  const logWith = (w, n, ...statuses) =>
    pick(
      w.bore_logs.filter(log => statuses.includes(log.status)),
      n,
    );
  const supervisorOf = (w, log) =>
    person(
      w.assignments.find(row => row.work_order_id === log.work_order_id && row.role_on_order === 'supervisor')?.user_id,
    ) ?? s.admin;
  const act = (who, log, action) =>
    who.call('POST', `/bore-logs/${log.id}/status`, { action, version: log.version, reason: 'A reason' });
  const on = (statuses, move) => (w, a, b, c) => {
    const log = logWith(w, a, ...statuses);
    return log && move(w, log, b, c);
  };
  const write = async (w, a, b) => {
    const { user_id = s.worker.id, work_order_id = null } = pick(w.assignments, a) ?? {};
    const reply = await person(user_id).call(
      'PUT',
      `/bore-logs/${randomUUID()}`,
      logBody(b % 7 ? { id: work_order_id } : null),
    );
    return reply.status === 200 && b % 3 ? act(person(user_id), reply.body, 'submit') : reply;
  };
  const decide = on(['submitted'], (w, log, b) => act(supervisorOf(w, log), log, b % 4 ? 'approve' : 'reject'));
  const correct = (who, log, after) =>
    who.call('POST', `/bore-logs/${log.id}/corrections`, { version: log.version, reason: 'A reason', after });
  return [
    write,
    write,
    write,
    decide,
    decide,
    on(['draft', 'rejected'], (w, log, b) =>
      person(log.author_id).call('PUT', `/bore-logs/${log.id}`, logBody(pick([null, ...w.work_orders], b))),
    ),
    on(['draft', 'rejected'], (_w, log) => act(person(log.author_id), log, 'submit')),
    on(['draft'], (_w, log) => person(log.author_id).call('DELETE', `/bore-logs/${log.id}`)),
    on(['approved'], (_w, log) => act(s.admin, log, 'archive')),
    on(['approved', 'archived'], (w, log, b) => uploadPdf(b % 2 ? s.admin : supervisorOf(w, log), log)),
    on(['submitted', 'approved'], (w, log, b) => correct(supervisorOf(w, log), log, { notes: `Note ${b}` })),
    on(['submitted', 'approved'], (w, log, b) => correct(s.admin, log, { work_order_id: pick(w.work_orders, b).id })),
    (w, a, b, c) =>
      s.assign(
        pick(w.work_orders, a),
        w.users.filter((user, n) => user.role !== 'admin' && (`${b}${c}${b}${c}`[n] ?? 0) < 7),
      ),
    (_w, a, b) => s.admin.call('PATCH', `/users/${pick(people.slice(1), a).id}`, { role: pick(ROLES, b) }),
    (w, a, b) =>
      s.admin.call('PATCH', `/users/${pick(people, a).id}`, {
        full_name: `Name ${b}`,
        division_id: pick([...w.divisions, {}], b).id ?? null,
      }),
    (w, a, b) => {
      const { id, company_id } = pick(w.divisions, b);
      return s.admin.call('PATCH', `/work-orders/${pick(w.work_orders, a).id}`, { company_id, division_id: id });
    },
    (w, a, b) =>
      s.admin.call('PATCH', `/divisions/${pick(w.divisions, a).id}`, {
        name: `Name ${b}`,
        company_id: pick(w.companies, b).id,
      }),
    (w, a, b) => s.admin.call('PATCH', `/companies/${pick(w.companies, a).id}`, { name: `Name ${b}` }),
  ];
}

async function play(steps) {
  const s = await startCompany();
  try {
    const people = [
      s.admin,
      s.worker,
      s.supervisor,
      s.billing,
      await s.addUser('worker'),
      await s.addUser('supervisor'),
    ];
    const company = await s.admin.ok('POST', '/companies', { name: 'Second' });
    const addDivision = name => s.admin.ok('POST', '/divisions', { company_id: company.id, name });
    await s.addOrder(people.slice(3), await addDivision('East'));
    await s.addOrder([s.worker, people[5]]);
    await addDivision('West');
    const moves = movesOf(s, people);
    const mirrors = people.map(person => new Mirror(person));
    const everSeen = new Map(people.map(({ id }) => [id, new Set()]));
    let world = await readWorld(s.store);
    for (const [move, a, b, c] of steps) {
      expect((await pick(moves, move)(world, a, b, c))?.status ?? 200).toBeLessThan(500);
      world = await readWorld(s.store);
      everSeen.forEach((ids, id) => expectedFor(world, id).bore_logs.forEach(log => ids.add(log.id)));
      // One small page at a time, so that sight changes while devices are part of the way through.
      const mirror = pick(mirrors, c);
      if (!(await mirror.page(1 + (b % 3))).has_more) {
        expectExact(mirror, world);
      }
    }
    for (const mirror of [...mirrors, ...people.map(person => new Mirror(person))]) {
      expectExact(await mirror.catchUp(4), world);
      expect([...mirror.sent, ...mirror.removed].filter(id => !everSeen.get(mirror.person.id).has(id))).toEqual([]);
    }
  } finally {
    await s.close();
  }
}

test(
  'after any history, paged pulls leave each device with just what its user may see',
  async () => {
    const n = fc.noBias(fc.nat(9999));
    const steps = fc.array(fc.tuple(n, n, n, n), { minLength: 120, maxLength: 120 });
    await fc.assert(fc.asyncProperty(steps, play), { seed: 20270301, numRuns: RUNS, endOnFailure: true });
  },
  RUNS * 20_000,
);
