import fc from 'fast-check';
import type { LogStatus } from '../../../domain/boreLog';
import { upsertRows } from '../../../infrastructure/database/bulk';
import { assignments, users, workOrders } from '../../../infrastructure/database/schema';
import type { ProductionView } from '../domain/productionView';
import { ADMIN, sampleDevice, sampleLog, viewOf } from './sampleDevice';

const SUPERVISORS = ['s1', 's2'];
const AUTHORS = ['w1', 'w2', 'w3', 's1'];
const ORDERS: Record<string, { company_id: string; division_id: string }> = {
  o1: { company_id: 'c1', division_id: 'd1' },
  o2: { company_id: 'c1', division_id: 'd1' },
  o3: { company_id: 'c1', division_id: 'd2' },
  o4: { company_id: 'c2', division_id: 'd3' },
};

/** The model: day numbers and whole hundredths, with none of the product's arithmetic. */
interface Entry {
  author: string;
  reviewer: string;
  order: string;
  day: number;
  drilled: number;
  installed: number;
  status: LogStatus;
}

const dateOf = (day: number) => new Date(Date.UTC(2027, 11, 20 + day)).toISOString().slice(0, 10);
const feetOf = (hundredths: number) =>
  Number(`${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`);
const isApproved = (entry: Entry) => entry.status === 'approved' || entry.status === 'archived';
const sum = (entries: { drilled: number; installed: number; logs?: number }[]) => ({
  logs: entries.reduce((total, entry) => total + (entry.logs ?? 1), 0),
  drilled: entries.reduce((total, entry) => total + entry.drilled, 0),
  installed: entries.reduce((total, entry) => total + entry.installed, 0),
});

const among = <Item>(items: Item[]) => fc.constantFrom(...items);
const seldom = (items: string[]) => fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, among(items));
const measured = {
  order: among(Object.keys(ORDERS)),
  day: fc.oneof(fc.nat(90), fc.integer({ min: 40, max: 44 })),
  drilled: fc.nat(500_000),
  installed: fc.nat(500_000),
};
const status = among<LogStatus>(['approved', 'approved', 'approved', 'archived', 'submitted', 'rejected', 'draft']);
const anyEntry = fc.record({ author: among(AUTHORS), reviewer: among(SUPERVISORS), status, ...measured });
/** A correction, which may move the log, or an archiving. */
const anyChange = fc.tuple(
  fc.nat(),
  fc.oneof(fc.record(measured, { requiredKeys: [] }), fc.constant('archive' as const)),
);
const anyCrews = fc.subarray(Object.keys(ORDERS).flatMap(order => [...AUTHORS, 's2'].map(user => `${order} ${user}`)));
const anyQuestion = fc.record({
  days: fc.tuple(fc.nat(44), fc.integer({ min: 40, max: 90 })).filter(([first, last]) => first <= last),
  me: among([
    ADMIN,
    ADMIN,
    { id: 's1', role: 'supervisor' },
    { id: 's2', role: 'supervisor' },
    { id: 'w1', role: 'worker' },
  ] as const),
  by: among<ProductionView['by']>(['worker', 'supervisor']),
  archived: fc.boolean(),
  worker: seldom(AUTHORS),
  supervisor: seldom(SUPERVISORS),
  company: seldom(['c1', 'c2']),
  division: seldom(['d1', 'd2', 'd3']),
  order: seldom(Object.keys(ORDERS)),
});
type Device = Awaited<ReturnType<typeof sampleDevice>>;
type Question = typeof anyQuestion extends fc.Arbitrary<infer Value> ? Value : never;

async function store({ database, confirm }: Device, entries: Entry[], crews: string[], revision: number) {
  const roleOf = (id: string) => (SUPERVISORS.includes(id) ? ('supervisor' as const) : ('worker' as const));
  await database.write(async queries => {
    await upsertRows(
      queries,
      users,
      [...AUTHORS, 's2'].map(id => ({ id, full_name: 'Same Name', role: roleOf(id), active: id !== 'w3' })),
    );
    await upsertRows(
      queries,
      workOrders,
      Object.entries(ORDERS).map(([id, place]) => ({
        id,
        number: id,
        job_name: id,
        status: 'open' as const,
        created_at: '',
        ...place,
      })),
    );
    await queries.delete(assignments);
    await upsertRows(
      queries,
      assignments,
      crews.map(id => ({
        id,
        work_order_id: id.slice(0, 2),
        user_id: id.slice(3),
        role_on_order: roleOf(id.slice(3)),
      })),
    );
  });
  await confirm(
    entries.map((entry, index) =>
      sampleLog(`log ${index}`, {
        revision,
        status: entry.status,
        author_id: entry.author,
        approver_id: isApproved(entry) ? entry.reviewer : null,
        work_order_id: entry.order,
        log_date: dateOf(entry.day),
        drilled_ft: feetOf(entry.drilled),
        installed_ft: feetOf(entry.installed),
      }),
    ),
  );
}

/** Returns how many logs the answer counted. */
async function check({ reports }: Device, entries: Entry[], crews: string[], { days, me, ...asked }: Question) {
  const view = viewOf(dateOf(days[0]), dateOf(days[1]), asked);
  const between = (from: string, to: string) =>
    entries.filter(entry => {
      const supervises = (id: string) => crews.includes(`${entry.order} ${id}`);
      const approvedBy = (id: string) => isApproved(entry) && entry.reviewer === id;
      const worker = me.role === 'worker' ? me.id : view.worker;
      return [
        dateOf(entry.day) >= from && dateOf(entry.day) <= to,
        me.role !== 'supervisor' || supervises(me.id) || approvedBy(me.id),
        !worker || entry.author === worker,
        !view.supervisor || (isApproved(entry) ? approvedBy(view.supervisor) : supervises(view.supervisor)),
        !view.company || ORDERS[entry.order].company_id === view.company,
        !view.division || ORDERS[entry.order].division_id === view.division,
        !view.order || entry.order === view.order,
      ].every(Boolean);
    });
  const counts = (entry: Entry) => entry.status === 'approved' || (view.archived && entry.status === 'archived');
  const inView = between(view.from, view.to);
  const counted = inView.filter(counts);

  const summary = await reports.summary(view, me);
  const earlier = between(summary.before!.from, summary.before!.to).filter(counts);
  expect(summary.total).toMatchObject({ ...sum(counted), change: sum(counted).drilled - sum(earlier).drilled });
  expect(sum(summary.people)).toEqual(sum(counted));
  expect(sum(summary.timeline.buckets)).toEqual(sum(counted));
  expect(summary.beside).toEqual(
    ['submitted', 'rejected', ...(view.archived ? [] : ['archived'])]
      .map(group => ({ group, ...sum(inView.filter(entry => entry.status === group)) }))
      .filter(side => side.logs > 0),
  );
  for (const row of summary.people) {
    const isTheirs = (entry: Entry) => (view.by === 'worker' ? entry.author : entry.reviewer) === row.id;
    const theirs = counted.filter(isTheirs);
    const drilledBefore = sum(earlier.filter(isTheirs)).drilled;
    expect(row).toMatchObject({ ...sum(theirs), days: new Set(theirs.map(entry => entry.day)).size, drilledBefore });
    const level = await reports.breakdown({ ...view, [view.by]: row.id }, me, 1_000);
    expect([level.total, sum(level.orders), sum(level.days), sum(level.logs)]).toEqual(Array(4).fill(sum(theirs)));
  }
  return counted.length;
}

test.each([1, 2, 3, 4])('through changes, every figure equals an independent integer sum (seed %i)', async seed => {
  let logsCounted = 0;
  const round = fc.tuple(fc.array(anyChange), anyCrews, fc.array(anyQuestion, { minLength: 2, maxLength: 3 }));
  const history = [
    fc.array(anyEntry, { maxLength: 80, size: 'max' }),
    fc.array(round, { minLength: 2, maxLength: 3 }),
  ] as const;
  await fc.assert(
    fc.asyncProperty(...history, async (first, rounds) => {
      // Slices of 20 days, so that long ranges are cut up as they are on a full device.
      const device = await sampleDevice(20);
      const entries: Entry[] = first.map(entry => ({ ...entry }));
      for (const [revision, [changes, crews, questions]] of rounds.entries()) {
        for (const [pick, change] of entries.length > 0 ? changes : []) {
          const entry = entries[pick % entries.length];
          Object.assign(entry, change !== 'archive' ? change : isApproved(entry) ? { status: 'archived' } : {});
        }
        await store(device, entries, crews, revision);
        for (const question of questions) {
          logsCounted += await check(device, entries, crews, question);
        }
      }
      await device.database.close();
    }),
    { seed, numRuns: 10 },
  );
  expect(logsCounted).toBeGreaterThan(100);
});

test('sums read one covering index by date and never a log itself, whatever the filters', async () => {
  const device = await sampleDevice();
  await store(device, [], ['o1 s1'], 1);
  device.statements.length = 0;
  for (const more of [{}, { worker: 'w1' }, { supervisor: 's1' }, { company: 'c1', archived: true }]) {
    const view = viewOf('2027-01-01', '2027-12-31', more);
    await device.reports.summary(view, { id: 's1', role: 'supervisor' });
    await device.reports.breakdown(view, ADMIN, 50);
  }
  const steps = new Set();
  for (const [sql, params] of device.statements.filter(([text]) => text.includes('sum('))) {
    const plan = await device.connection.run(`explain query plan ${sql}`, params);
    plan
      .map(step => String(step[3]))
      .forEach(step => /confirmed_logs|held/.test(step) && !step.endsWith('(id=?)') && steps.add(step));
  }
  expect([...steps]).toEqual([
    'SEARCH confirmed_logs USING COVERING INDEX logs_for_production (status=? AND log_date>? AND log_date<?)',
  ]);
});

test('slices reach both ends of the calendar, and the days on either side of a cut', async () => {
  const { confirm, reports } = await sampleDevice(2);
  const dates = ['0001-01-01', '2027-01-01', '2027-01-02', '2027-01-03', '9999-12-29', '9999-12-31'];
  await confirm(dates.map((log_date, n) => sampleLog(log_date, { log_date, drilled_ft: 2 ** n })));
  const { total } = await reports.summary(viewOf('0001-01-01', '9999-12-31'), ADMIN);
  expect(total).toMatchObject({ logs: 6, days: 6, drilled: 6_300 });
});
