import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { World, type Person, type TestDevice } from '../../../../tests/support';
import type { LogContent } from '../../../domain/logContent';
import { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { loadRoster } from '../../../infrastructure/database/loadRoster';
import { ExportProduction } from '../application/ExportProduction';
import { ProductionReports } from '../application/ProductionReports';
import { freshnessOf, spellIncomplete } from '../domain/freshness';
import { sortPeople } from '../domain/people';
import type { ProductionView } from '../domain/productionView';
import { spellCorrections, spellNotCountedYet, spellOverlap, spellTrend } from '../domain/wording';
import { viewOf } from './sampleDevice';

const WEEK = viewOf('2027-01-04', '2027-01-10');
let world: World;
let truck: TestDevice;

beforeEach(async () => {
  world = await World.create();
  truck = await world.deviceOf(world.supervisor, { directory: join(world.directory, 'truck') });
});
afterEach(() => world.end());

const summary = (more: Partial<ProductionView> = {}, device = truck, me = world.supervisor) =>
  device.get(ProductionReports).summary({ ...WEEK, ...more }, me);
const roster = () => truck.get(DeviceDatabase).read(loadRoster);
const beside = async (more?: Partial<ProductionView>) =>
  (await summary(more)).beside.map(side => `${side.group} ${side.logs} ${side.drilled}`);

async function submitted(author: Person, changes: Partial<LogContent> = {}) {
  const phone = await world.deviceOf(author);
  const { id } = await phone.draft(world.content(changes));
  await phone.submit(id);
  await phone.sync();
  await truck.sync();
  return id;
}

async function approved(author: Person, changes: Partial<LogContent> = {}) {
  const id = await submitted(author, changes);
  await truck.approve(id);
  await truck.sync();
  return id;
}

test('what waits on this device is beside the totals, once, until the server confirms it', async () => {
  const toCorrect = await approved(world.worker);
  const ids = [];
  for (const drilled_ft of [401, 402, 403, 404]) {
    ids.push(await submitted(world.worker, { drilled_ft }));
  }
  truck.setOnline(false);
  await truck.correct(toCorrect, { drilled_ft: 420 });
  await truck.correct(ids[0], { drilled_ft: 411 });
  await truck.approve(ids[0]);
  await truck.correct(ids[1], { drilled_ft: 412 });
  await truck.decide(ids[2], { action: 'reject', reason: 'A depth is missing' });
  await truck.draft(world.content());

  expect((await summary()).total).toMatchObject({ logs: 1, drilled: 40_000 });
  expect(await beside()).toEqual(['approving 1 41100', 'correcting 2 83200', 'changing 1 40300', 'submitted 1 40400']);
  expect(spellOverlap(await summary())).toMatch(/still in the totals/);
  expect(spellNotCountedYet(await summary())).toMatch(/2 corrections waiting to sync, 1 change waiting to sync/);
  const waiting = await truck.get(ProductionReports).everyLog({ ...WEEK, show: 'correcting' }, world.supervisor);
  const names = await roster();
  expect(waiting.flatMap(log => spellCorrections(log, names)).sort()).toEqual([
    'Drilled ft: 400 → 420',
    'Drilled ft: 402 → 412',
  ]);

  truck.setOnline(true);
  await truck.retryNow();
  expect((await summary()).total).toMatchObject({ logs: 2, drilled: 83_100 });
  expect(await beside()).toEqual(['submitted 2 81600', 'rejected 1 40300']);
  expect(spellOverlap(await summary())).toBeNull();
  const office = await world.deviceOf(world.admin);
  expect((await summary({}, office, world.admin)).total).toEqual((await summary()).total);
});

test('a waiting correction of the date shows in the week it leaves and the week it joins', async () => {
  const id = await approved(world.worker);
  truck.setOnline(false);
  await truck.correct(id, { log_date: '2027-01-01' });
  const weekBefore = { from: '2026-12-28', to: '2027-01-03' };
  expect([await beside(), await beside(weekBefore)]).toEqual([['correcting 1 40000'], ['correcting 1 40000']]);
  expect([(await summary()).total.logs, (await summary(weekBefore)).total.logs]).toEqual([1, 0]);
});

test('off an order, a supervisor keeps what they approved, and not what they only wrote', async () => {
  const colleague = await world.addPerson('supervisor');
  await world.assign([world.worker, world.supervisor, colleague]);
  await approved(world.worker, { drilled_ft: 401 });
  const own = await submitted(world.supervisor, { drilled_ft: 402 });
  const colleaguesPhone = await world.deviceOf(colleague);
  await colleaguesPhone.approve(own);
  await colleaguesPhone.sync();
  await truck.sync();
  expect((await summary()).total.drilled).toBe(80_300);

  await world.assign([world.worker, colleague]);
  await truck.sync();
  expect((await truck.shown(own)).status).toBe('approved');
  expect((await summary()).total.drilled).toBe(40_100);
});

test('idle people show as zero, disabled people keep their history, and namesakes stay apart', async () => {
  const [first, second] = [await world.addPerson('worker', 'Sam Lee'), await world.addPerson('worker', 'Sam Lee')];
  const gone = await world.addPerson('worker', 'Left Early');
  await world.assign([world.worker, first, second, gone, world.supervisor, world.billing]);
  await approved(first, { drilled_ft: 500 });
  await approved(second);
  await world.setActive(second, false);
  await world.setActive(gone, false);
  await truck.sync();
  expect(sortPeople((await summary()).people, WEEK)).toMatchObject([
    { id: first.id, name: 'Sam Lee', note: `ID ${first.id.slice(-6)}`, drilled: 50_000 },
    { id: second.id, name: 'Sam Lee', note: `ID ${second.id.slice(-6)}, disabled`, drilled: 40_000 },
    { id: world.worker.id, note: '', logs: 0, drilled: 0, rate: null },
  ]);
  expect((await summary({ by: 'supervisor' })).people).toMatchObject([{ id: world.supervisor.id, logs: 2, days: 1 }]);
});

test('a period that is not over is not shown as a fall in percent', async () => {
  await approved(world.worker, { drilled_ft: 400 });
  await approved(world.worker, { drilled_ft: 500, log_date: '2027-01-01' });
  const week = await summary();
  expect([spellTrend(week, '2027-01-10'), spellTrend(week, '2027-01-11')]).toEqual([
    '−100 ft drilled so far, against all of Dec 28, 2026 – Jan 3, 2027',
    '−100 ft drilled (−20%) against Dec 28, 2026 – Jan 3, 2027',
  ]);
});

test('a later sync that stopped halfway leaves the totals incomplete', () => {
  const position = { epoch: '', cursor: '', complete: true, rechecking: false, remaining: 0 };
  expect(freshnessOf(position, world.time).complete).toBe(true);
  const halfway = freshnessOf({ ...position, remaining: 900 }, world.time);
  expect(halfway.complete).toBe(false);
  expect(spellIncomplete(halfway)).toMatch(/not finished its latest sync.*About 900 logs/);
});

test('exports keep names as text and numbers as numbers, and own up to an unfinished sync', async () => {
  const [formula, markup] = [await world.addPerson('worker', '=1+1'), await world.addPerson('worker', '<b>José & Co')];
  await world.assign([formula, markup, world.supervisor]);
  await approved(formula, { drilled_ft: 1250.5 });
  await approved(markup, { log_date: '2027-01-01' });
  const viewer = { me: world.supervisor, roster: await roster() };
  for (const kind of ['summary', 'report'] as const) {
    await truck.get(ExportProduction).run(kind, WEEK, viewer, { complete: false, remaining: 12, lastSyncedAt: null });
  }
  const read = (ending: string) =>
    readFileSync(
      join(world.directory, `truck/production_by-worker_2027-01-04_2027-01-10_incomplete.${ending}`),
      'utf8',
    );
  expect(read('csv').split('\r\n').slice(1, 4)).toEqual([
    expect.stringContaining(`"'=1+1",1,1250.5,400,1,1250.5,0,1250.5,2027-01-04,2027-01-10,`),
    expect.stringContaining('<b>José & Co,0,0,0,0,,400,-400,'),
    expect.stringMatching(
      /^Total,1,1250.5,400,1,1250.5,400,850.5,.*so far, against all of Dec 28, 2026 – Jan 3.*About 12 logs still to come/,
    ),
  ]);
  expect(read('pdf')).toMatch(/INCOMPLETE.*&lt;b&gt;José &amp; Co/);
});
