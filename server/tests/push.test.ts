import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { packStations } from '../../src/domain/packedLog';
import { pushReplySchema, SKIPPED } from '../../src/domain/syncWire';
import { logBody, startCompany, uploadPdf } from './support/server';

let s;
beforeEach(async () => {
  s = await startCompany();
});
afterEach(() => s.close());

const queued = (op, log_id, body, base = {}) => ({ id: randomUUID(), op, log_id, version: 1, body, ...base });
const upsert = (id = randomUUID(), fields = {}, base = {}) =>
  queued('upsert', id, logBody(s.order, { stations: packStations(logBody().stations), ...fields }), base);
const then = (write, op, body) => queued(op, write.log_id, body, { after: write.id });
const submitAfter = write => then(write, 'status_change', { action: 'submit' });
const push = async (person, writes, extra = {}, headers = {}) =>
  pushReplySchema.parse(await person.ok('POST', '/sync/push', { writes, ...extra }, headers));
const statusesOf = reply => reply.outcomes.map(outcome => outcome.status);

test('a chain is applied in order, and its replay changes nothing however late it comes', async () => {
  const first = upsert();
  const second = upsert(first.log_id, { notes: 'Second' }, { after: first.id });
  const writes = [first, second, submitAfter(second)];
  const outcomes = [1, 2, 3].map(revision => ({ status: 200, revision }));
  const reply = await push(s.worker, writes);
  expect(reply).toMatchObject({ outcomes, records: [{ status: 'submitted', notes: 'Second', revision: 3 }] });
  expect(reply.records[0].stations).toBeUndefined();

  await s.supervisor.ok('POST', `/bore-logs/${first.log_id}/corrections`, {
    version: 1,
    reason: 'One row',
    after: { stations: [{ station: '0+00', depth_ft: 1 }] },
  });
  await s.supervisor.ok('POST', `/bore-logs/${first.log_id}/status`, {
    action: 'reject',
    version: 2,
    reason: 'Too short',
  });
  expect(await push(s.worker, writes)).toMatchObject({
    outcomes,
    records: [{ status: 'rejected', revision: 5, stations: '0|100||-|' }],
    corrections: [{ version: 2 }],
  });
});

test('a base may be a write of an earlier request, by either route', async () => {
  const id = randomUUID();
  await s.worker.ok('PUT', `/bore-logs/${id}`, logBody(s.order), { 'idempotency-key': 'by-rest' });
  expect(statusesOf(await push(s.worker, [submitAfter({ id: 'by-rest', log_id: id })]))).toEqual([200]);
});

test("one write's trouble skips what follows it and nothing else", async () => {
  const stale = await s.addLog();
  const [damaged, conflicting, good] = [
    upsert(undefined, { stations: '1|2' }),
    upsert(stale.id, { notes: 'Mine' }, { revision: 0 }),
    upsert(),
  ];
  const reply = await push(
    s.worker,
    [damaged, conflicting, good].flatMap(write => [write, submitAfter(write)]),
  );
  expect(statusesOf(reply)).toEqual([422, SKIPPED, 409, SKIPPED, 200, 200]);
  expect(reply.outcomes[0].error.fields).toHaveProperty('stations');
  expect(reply.records.map(log => [log.id, log.revision]).sort()).toEqual(
    [
      [stale.id, 1],
      [good.log_id, 2],
    ].sort(),
  );
});

test("a follower conflicts when another device wrote after its predecessor's lost reply", async () => {
  const first = upsert();
  await push(s.worker, [first]);
  await s.worker.ok('PUT', `/bore-logs/${first.log_id}`, logBody(s.order, { notes: 'From the other phone' }));
  expect(statusesOf(await push(s.worker, [first, submitAfter(first)]))).toEqual([200, 409]);
});

test('replaying a log and its delete does not bring it back, and a new edit finds it gone', async () => {
  const first = upsert();
  const writes = [first, then(first, 'delete', {})];
  await push(s.worker, writes);
  const reply = await push(s.worker, [...writes, upsert(first.log_id)]);
  expect([statusesOf(reply), reply.records]).toEqual([[200, 200, 404], []]);
});

test('a refused write leaves no receipt, so it can be tried again', async () => {
  const order = await s.addOrder();
  const write = upsert(undefined, { work_order_id: order.id });
  expect(statusesOf(await push(s.worker, [write]))).toEqual([422]);
  await s.assign(order, [s.worker]);
  expect(statusesOf(await push(s.worker, [write]))).toEqual([200]);
});

test('a gzipped push brings the next page, less its own records', async () => {
  const other = await s.addLog('approved');
  const mine = upsert();
  const body = gzipSync(JSON.stringify({ writes: [mine], pull: {} }));
  const { page, records } = await s.worker.ok('POST', '/sync/push', body, {
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  });
  expect([records, page.bore_logs]).toMatchObject([[{ id: mine.log_id }], [{ id: other.id }]]);
  expect((await s.worker.ok('GET', `/sync/pull?since=${page.cursor}`)).bore_logs).toBeUndefined();
});

test.each([
  [{ epoch: 'before-the-restore' }, 409, 'epoch_changed'],
  [{ pull: { since: 'nonsense' } }, 422, 'invalid'],
])('a push with %j applies nothing', async (extra, status, code) => {
  expect(await s.worker.call('POST', '/sync/push', { writes: [upsert()], ...extra })).toMatchObject({
    status,
    body: { code },
  });
  expect((await s.admin.ok('GET', '/sync/pull')).bore_logs).toBeUndefined();
});

describe('the waiting count', () => {
  const waiting = count => ({ 'x-waiting-logs': String(count) });
  const deviceOf = async (person, name = 'Unnamed device') =>
    (await s.admin.ok('GET', '/devices')).devices.find(device => device.user_id === person.id && device.name === name);

  test('leaves out the logs that a push or an upload delivered in full', async () => {
    const [whole, partial] = [upsert(), upsert(undefined, { stations: '' })];
    await push(s.worker, [whole, submitAfter(whole), partial, submitAfter(partial)], {}, waiting(3));
    expect(await deviceOf(s.worker)).toMatchObject({ waiting_count: 2, last_sync_at: '2027-03-01T12:00:00.000Z' });
    await uploadPdf(s.supervisor, await s.addLog('approved'), undefined, undefined, waiting(4));
    expect((await deviceOf(s.supervisor)).waiting_count).toBe(3);
  });

  test('costs an idle device one write a minute', async () => {
    const writes = jest.spyOn(s.store, 'write');
    const counts = [];
    for (const [seconds, count] of [
      [0, 0],
      [59, 0],
      [0, 1],
      [60, 1],
    ]) {
      s.clock.now += seconds * 1000;
      await s.worker.ok('GET', '/sync/pull', undefined, waiting(count));
      counts.push(writes.mock.calls.length);
    }
    expect(counts).toEqual([1, 1, 2, 3]);
  });

  test("is noted from a disabled user's refused request, and cleared when an administrator delivers", async () => {
    const phone = { device_id: randomUUID(), device_name: 'Truck phone' };
    const worker = await s.signIn(s.worker.email, phone);
    const first = upsert();
    const writes = [first, submitAfter(first)];
    await s.admin.ok('PATCH', `/users/${worker.id}`, { active: false });
    expect((await worker.call('POST', '/sync/push', { writes }, waiting(1))).status).toBe(403);
    expect(await deviceOf(worker, 'Truck phone')).toMatchObject({
      waiting_count: 1,
      signed_in: false,
      last_sync_at: null,
    });
    await push(await s.signIn(s.admin.email, phone), writes, { on_behalf_of: worker.id }, waiting(1));
    expect((await deviceOf(worker, 'Truck phone')).waiting_count).toBe(0);
  });
});

describe("delivering a disabled user's queue", () => {
  test('is for administrators, and only once the user is disabled', async () => {
    const body = { writes: [upsert()], on_behalf_of: s.worker.id };
    expect((await s.admin.call('POST', '/sync/push', body)).status).toBe(422);
    await s.admin.ok('PATCH', `/users/${s.worker.id}`, { active: false });
    expect((await s.supervisor.call('POST', '/sync/push', body)).status).toBe(422);
  });

  test('sends edits and submits as their author, once, and never a decision', async () => {
    const [others, hidden] = [await s.addLog('submitted'), await s.addLog('draft')];
    const first = upsert();
    const writes = [
      first,
      submitAfter(first),
      queued('status_change', others.id, { action: 'approve' }),
      upsert(hidden.id),
    ];
    await s.admin.ok('PATCH', `/users/${s.supervisor.id}`, { active: false });
    const reply = await push(s.admin, writes, { on_behalf_of: s.supervisor.id, pull: {} });
    expect([statusesOf(reply), reply.page]).toEqual([[200, 200, 422, 404], undefined]);
    expect(reply.records.map(log => log.id).sort()).toEqual([first.log_id, others.id].sort());
    const log = reply.records.find(({ id }) => id === first.log_id);
    expect(log).toMatchObject({ author_id: s.supervisor.id, status: 'submitted' });
    expect(log.events.map(event => [event.action, event.by])).toEqual([
      ['submit', s.supervisor.id],
      ['deliver', s.admin.id],
    ]);

    await s.admin.ok('PATCH', `/users/${s.supervisor.id}`, { active: true });
    const again = await push(await s.signIn(s.supervisor.email), writes.slice(0, 2));
    expect(again).toMatchObject({ outcomes: reply.outcomes.slice(0, 2), records: [{ revision: 2 }] });
  });
});
