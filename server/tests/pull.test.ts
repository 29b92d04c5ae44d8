import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { unpackStations } from '../../src/domain/packedLog';
import { Mirror } from './support/mirror';
import { logBody, startCompany, uploadPdf } from './support/server';

let s;
beforeEach(async () => {
  s = await startCompany();
});
afterEach(() => s.close());

const synced = person => new Mirror(person).catchUp();
const addLogs = (count, status, options) => Promise.all(Array.from({ length: count }, () => s.addLog(status, options)));
const idsOf = logs => logs.map(log => log.id).sort();

test('a log comes packed, with its corrections and PDFs, and then nothing comes', async () => {
  const log = await s.addLog('approved');
  const mirror = await synced(s.billing);
  await s.supervisor.ok('POST', `/bore-logs/${log.id}/corrections`, {
    version: 1,
    reason: 'Remeasured',
    after: { drilled_ft: 420 },
  });
  const pdf = (await uploadPdf(s.supervisor, log)).body;
  const page = await mirror.page();
  expect(unpackStations(page.bore_logs[0].stations)).toEqual(logBody().stations);
  expect(page).toMatchObject({
    bore_logs: [{ version: 2 }],
    corrections: [{ after: { drilled_ft: 420 } }],
    pdf_documents: [pdf],
  });
  expect(Object.keys(await mirror.page()).sort()).toEqual(['cursor', 'epoch', 'has_more', 'server_id']);
});

test("a new assignment brings the order's history in pages, each log once, counting down", async () => {
  const logs = await addLogs(7, 'submitted');
  await s.addLog('draft');
  const newcomer = await s.addUser('worker');
  const [old, fresh] = [await synced(newcomer), new Mirror(newcomer)];
  await s.assign(s.order, [s.worker, newcomer]);
  for (const mirror of [old, fresh]) {
    const pages = [await mirror.page(3), await mirror.page(3), await mirror.page(3)];
    expect(pages.map(page => [page.has_more, page.remaining])).toEqual([
      [true, 4],
      [true, 1],
      [false, undefined],
    ]);
    expect(mirror.sent.sort()).toEqual(idsOf(logs));
  }
});

test("every page of a long pull is full, however its logs lie among other people's", async () => {
  const logs = await addLogs(3, 'approved');
  await addLogs(150, 'draft');
  logs.push(...(await addLogs(17, 'approved')));
  const mirror = new Mirror(s.billing);
  const pages = [];
  while (pages.at(-1)?.has_more !== false) {
    pages.push(await mirror.page(2));
  }
  expect(pages.map(page => page.bore_logs.length)).toEqual(Array(10).fill(2));
  expect(mirror.sent.sort()).toEqual(idsOf(logs));
});

test('a page is cut short by its bytes', async () => {
  const stations = Array.from({ length: 2000 }, () => ({ note: 'x'.repeat(200) }));
  const logs = await addLogs(6, 'draft', { stations });
  const mirror = new Mirror(s.worker);
  expect((await mirror.page()).bore_logs).toHaveLength(4);
  expect((await mirror.catchUp()).ids('bore_logs')).toEqual(idsOf(logs));
});

test('a long directory is paged too, ahead of the logs', async () => {
  const log = await s.addLog();
  await s.store.write(async (db, changes) => {
    const company = () => ({
      id: randomUUID(),
      name: 'Sample',
      active: 1,
      created_at: '',
      seq: changes.nextInDirectory(),
    });
    await db
      .insertInto('companies')
      .values(Array.from({ length: 2500 }, company))
      .execute();
  });
  const mirror = new Mirror(s.admin);
  expect([(await mirror.page()).has_more, mirror.sent]).toEqual([true, []]);
  await mirror.catchUp();
  expect([mirror.rows.companies.size, mirror.sent]).toEqual([2501, [log.id]]);
});

describe('losing sight', () => {
  const move = async log =>
    s.admin.ok('POST', `/bore-logs/${log.id}/corrections`, {
      version: 1,
      reason: 'Wrong order',
      after: { work_order_id: (await s.addOrder()).id },
    });

  test.each([
    ['unassigned', () => s.assign(s.order, [s.worker]), 0],
    ['a new role', () => s.admin.ok('PATCH', `/users/${s.billing.id}`, { role: 'worker' }), 0],
    ['archived', log => s.admin.ok('POST', `/bore-logs/${log.id}/status`, { action: 'archive', version: 1 }), 1],
    ['moved', move, 1],
  ])('%s: the log is removed, and no log that was never in sight', async (_name, lose, ordersLeft) => {
    const log = await s.addLog('approved');
    await Promise.all([s.addLog('submitted'), s.addLog('draft')]);
    const mirror = await synced(s.billing);
    await lose(log);
    await mirror.catchUp();
    expect(mirror.removed).toEqual([log.id]);
    expect(['work_orders', 'divisions', 'companies'].map(entity => mirror.rows[entity].size)).toEqual(
      Array(3).fill(ordersLeft),
    );
    expect((await s.billing.ok('GET', '/sync/pull')).removed).toBeUndefined();
  });

  test('authors and approvers keep their logs and the order, but not its crew', async () => {
    const [approved, waiting] = [await s.addLog('approved'), await s.addLog('submitted')];
    const [author, approver] = [await synced(s.worker), await synced(s.supervisor)];
    await s.assign(s.order, []);
    expect((await author.catchUp()).ids('bore_logs')).toEqual(idsOf([approved, waiting]));
    expect((await approver.catchUp()).ids('bore_logs')).toEqual([approved.id]);
    expect([approver.ids('work_orders'), approver.ids('assignments')]).toEqual([[s.order.id], []]);
  });

  test("a deleted draft leaves its author's and administrators' devices, and nobody else hears of it", async () => {
    const log = await s.addLog();
    const mirrors = await Promise.all([s.worker, s.admin, s.supervisor].map(synced));
    await s.worker.ok('DELETE', `/bore-logs/${log.id}`);
    await Promise.all(mirrors.map(mirror => mirror.catchUp()));
    expect(mirrors.map(mirror => mirror.removed)).toEqual([[log.id], [log.id], []]);
  });

  test("a demoted administrator loses the logs and other people's addresses", async () => {
    const log = await s.addLog();
    const second = await s.addUser('admin');
    const mirror = await synced(second);
    expect(mirror.rows.users.get(s.worker.id).email).toBe(s.worker.email);
    await s.admin.ok('PATCH', `/users/${second.id}`, { role: 'worker' });
    await mirror.catchUp();
    expect(mirror.removed).toEqual([log.id]);
    expect([...mirror.rows.users.values()]).toMatchObject([{ id: second.id, role: 'worker', email: second.email }]);
  });
});

test("another user's cursor or another epoch's starts over, and a malformed one is refused", async () => {
  await s.addLog('submitted');
  const { cursor } = await s.worker.ok('GET', '/sync/pull');
  expect(cursor.length).toBeLessThan(60);
  expect((await s.supervisor.ok('GET', `/sync/pull?since=${cursor}`)).bore_logs).toHaveLength(1);
  await s.store.db.updateTable('meta').set({ epoch: 'restored' }).execute();
  expect(await s.worker.ok('GET', `/sync/pull?since=${cursor}`)).toMatchObject({ epoch: 'restored', bore_logs: [{}] });
  for (const query of ['since=nonsense', `since=${cursor}x`, 'since=%00', 'limit=0', 'limit=2001', 'since=a&since=b']) {
    expect((await s.worker.call('GET', `/sync/pull?${query}`)).status).toBe(422);
  }
});

test('a PDF that is ten minutes overdue is offered to those who may upload it, five at a time', async () => {
  const [first] = await addLogs(6, 'approved');
  const [colleague, outsider] = [await s.addUser('supervisor'), await s.addUser('supervisor')];
  await s.assign(s.order, [s.worker, s.billing, colleague]);
  const owed = async person => (await person.ok('GET', '/sync/pull')).owed_pdfs ?? [];
  const counts = async () =>
    (await Promise.all([s.supervisor, colleague, s.admin, outsider, s.worker, s.billing].map(owed))).map(
      list => list.length,
    );
  s.clock.now += 10 * 60_000 - 1;
  expect(await counts()).toEqual([0, 0, 0, 0, 0, 0]);
  s.clock.now += 1;
  expect(await counts()).toEqual([5, 5, 5, 0, 0, 0]);
  await uploadPdf(colleague, first);
  const others = await owed(colleague);
  expect(others).not.toContainEqual({ bore_log_id: first.id, version: 1 });
  await Promise.all(others.map(({ bore_log_id, version }) => uploadPdf(colleague, { id: bore_log_id, version })));
  expect(await counts()).toEqual([0, 0, 0, 0, 0, 0]);
});

test('a page is gzipped where that is accepted', async () => {
  await s.addLog();
  const get = encoding => s.worker.call('GET', '/sync/pull', undefined, { 'accept-encoding': encoding });
  const [zipped, plain] = [await get('br, gzip;q=0.5'), await get('gzip;q=0')];
  expect(JSON.parse(gunzipSync(zipped.body).toString())).toEqual(plain.body);
});
