import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { World } from '../../../../tests/support';
import { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { loadRoster } from '../../../infrastructure/database/loadRoster';
import { ZipOrderPdfs } from '../application/ZipOrderPdfs';
import { filterFrom } from '../domain/archiveFilter';
import { archiveTree } from '../domain/archiveTree';
import { ArchiveRepository } from '../infrastructure/ArchiveRepository';

let world, worker, supervisor;

beforeEach(async () => {
  world = await World.create();
  worker = await world.deviceOf(world.worker);
  supervisor = await world.deviceOf(world.supervisor);
});
afterEach(() => world.end());

const at = moment => (world.time = new Date(moment).getTime());
const filter = (params = {}) => filterFrom(params, world.admin);

async function submitted(content) {
  await worker.sync();
  const { id } = await worker.submitNew(world.content(content));
  await worker.sync();
  await supervisor.sync();
  return id;
}

async function approved(content) {
  const id = await submitted(content);
  await supervisor.approve(id);
  await supervisor.sync();
  return id;
}

async function corrected(id, change) {
  await supervisor.correct(id, change);
  await supervisor.sync();
}

test('the tree sums approved logs exactly, and a search keeps a match under its parents', async () => {
  const other = await world.addOrder('WO-2', [world.worker, world.supervisor]);
  await approved({ drilled_ft: 400.1 });
  await approved({ drilled_ft: 400.2 });
  await approved({ work_order_id: other.id });
  await submitted({});
  const roster = await supervisor.get(DeviceDatabase).read(loadRoster);
  const tallies = await supervisor.get(ArchiveRepository).tallies(filter());
  const tree = (me, search) => archiveTree(me, roster, tallies, search).map(row => [row.name, row.tally.drilled]);
  expect(tree(world.supervisor, '')).toEqual([
    ['Sample Fiber', 120030],
    ['North', 120030],
    ['WO-1 · Job WO-1', 80030],
    ['WO-2 · Job WO-2', 40000],
  ]);
  expect(tree(world.supervisor, ' north wo-2').map(([, drilled]) => drilled)).toEqual([40000, 40000, 40000]);
  expect(tree(world.billing, '').map(([, drilled]) => drilled)).toEqual([80030, 80030, 80030]);
});

test('the kept totals equal a fresh sum through corrections, a move, archiving and loss of sight', async () => {
  const other = await world.addOrder('WO-2', [world.worker, world.supervisor]);
  const [first, second, third] = [await approved({}), await approved({}), await approved({})];
  const admin = await world.deviceOf(world.admin);
  const billing = await world.deviceOf(world.billing);
  await admin.correct(first, { drilled_ft: 410.5 });
  await admin.correct(second, { work_order_id: other.id });
  await admin.decide(third, { action: 'archive' });
  await admin.sync();
  await billing.sync();
  const tallies = async (device, status) => {
    const kept = await device.get(ArchiveRepository).tallies(filter({ status }));
    expect(kept).toEqual(await device.get(ArchiveRepository).tallies(filter({ status, from: '2000-01-01' })));
    return Object.fromEntries([...kept].map(([id, { logs, drilled }]) => [id, [logs, drilled]]));
  };
  expect(await tallies(admin, 'approved')).toEqual({ [world.order.id]: [1, 41050], [other.id]: [1, 40000] });
  expect(await tallies(admin, 'archived')).toEqual({ [world.order.id]: [1, 40000] });
  expect(await tallies(billing, 'approved')).toEqual({ [world.order.id]: [1, 41050] });
  await world.assign([world.worker, world.supervisor]);
  await billing.sync();
  expect(await tallies(billing, 'approved')).toEqual({});
});

test('a period finds a log by its approval or any later correction, on whole local days', async () => {
  at('2027-01-20T12:00:00');
  const early = await submitted({ log_date: '2027-01-02' });
  await corrected(early, { notes: 'Before approval' });
  at('2027-01-31T23:59:00');
  const twice = await approved({ log_date: '2027-01-01' });
  at('2027-02-01T00:00:00');
  await supervisor.approve(early);
  await supervisor.sync();
  at('2027-03-10T12:00:00');
  await corrected(twice, { drilled_ft: 410 });
  at('2027-05-10T12:00:00');
  await corrected(twice, { drilled_ft: 420 });
  const admin = await world.deviceOf(world.admin);
  const found = async params =>
    (await admin.get(ArchiveRepository).logsOn(world.order.id, filter(params), 9)).map(log => log.id);

  expect(await found({ to: '2027-01-31' })).toEqual([twice]);
  expect(await found({ from: '2027-02-01', to: '2027-02-01' })).toEqual([early]);
  expect(await found({ from: '2027-03-01', to: '2027-03-31' })).toEqual([twice]);
  expect(await found({ from: '2027-04-01', to: '2027-04-30' })).toEqual([]);
  expect(await found({ from: '2027-05-10' })).toEqual([twice]);
  expect(await found({ from: '2027-03-01', to: '2027-02-01' })).toEqual([]);
  expect(await found({ from: '0002-01-01', to: '9999-12-31' })).toEqual([early, twice]);
  expect(await found({ from: 'soon' })).toEqual([early, twice]);

  await admin.decide(early, { action: 'archive' });
  await admin.sync();
  expect(await found({})).toEqual([twice]);
  expect(await found({ status: 'archived', to: '2027-02-01' })).toEqual([early]);
  expect(await found({ status: 'archived', from: '2027-05-10' })).toEqual([]);
  expect(filterFrom({ status: 'archived' }, world.supervisor).status).toBe('approved');
});

test('a zip has each current PDF under its own name, and a CSV that also lists a log without one', async () => {
  await approved({ conduit_type: '=1+1' });
  await approved({ conduit_type: '=1+1' });
  await corrected(await approved({ log_date: '2027-01-04' }), { drilled_ft: 380.1 });
  supervisor.platform.foreground.set(false);
  await approved({ log_date: '2027-01-06' });
  const billing = await world.deviceOf(world.billing);
  const zip = () => billing.get(ZipOrderPdfs).run(world.order.id, filter(), () => {});

  billing.setOnline(false);
  await expect(zip()).rejects.toThrow('needs a connection');
  billing.setOnline(true);
  const { file, pdfs, missing } = await zip();
  expect([file.name, pdfs, missing]).toEqual(['WO-1_approved-logs.zip', 3, 1]);
  const { 'WO-1_approved-logs.csv': csv, ...files } = unzipSync(file.bytes);
  const rows = Papa.parse(strFromU8(csv), { header: true, skipEmptyLines: true }).data;
  expect(rows).toMatchObject([
    {
      'Drilled ft': '380.1',
      Version: '2',
      'Drilled ft change since approval': '-19.9',
      Corrections: 'Version 2 (Measured again): Drilled ft: 400 → 380.1',
      PDF: 'WO-1_2027-01-04_v2_0+00-to-4+00.pdf',
    },
    { 'Conduit type': "'=1+1", PDF: 'WO-1_2027-01-05_v1_0+00-to-4+00.pdf' },
    { PDF: 'WO-1_2027-01-05_v1_0+00-to-4+00_2.pdf' },
    { PDF: 'Not arrived yet' },
  ]);
  expect(Object.keys(files)).toHaveLength(3);
  for (const row of rows.slice(0, 3)) {
    expect(strFromU8(files[row.PDF])).toContain(`Log ${row['Log id'].slice(-8)}`);
  }
});
