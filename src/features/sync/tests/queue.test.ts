import { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { faults, World, type TestDevice } from '../../../../tests/support';

let world: World;
let phone: TestDevice;

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => world.end());

const pushes = () => phone.requests.filter(request => request.path === '/sync/push');

test('an offline submit waits, counts once, and arrives once when the network returns', async () => {
  phone.setOnline(false);
  const { id } = await phone.submitNew(world.content());
  await phone.sync();
  await phone.retryNow();
  expect(await phone.pendingCount()).toBe(1);
  expect((await phone.items()).map(item => item.attempts)).toEqual([0, 0]);

  phone.setOnline(true);
  await phone.sync();
  expect(await phone.pendingCount()).toBe(0);
  expect(await world.serverLogs()).toEqual([await phone.shown(id)]);
  expect(await phone.shown(id)).toMatchObject({ ...world.content(), status: 'submitted', revision: 2 });
});

test('a push and its pull are one request, and so is a sync with nothing new', async () => {
  await phone.submitNew(world.content());
  phone.requests.length = 0;
  await phone.sync();
  await phone.sync();
  expect(phone.requests.map(request => request.path)).toEqual(['/sync/push', '/sync/pull']);
});

test('a sync with nothing new holds up the screens’ reads for one transaction only', async () => {
  const write = jest.spyOn(phone.get(DeviceDatabase), 'write');
  await phone.sync();
  expect(write).toHaveBeenCalledTimes(1);
});

test('a submit whose reply is lost twice makes one row', async () => {
  await phone.submitNew(world.content());
  phone.interference = faults.loseReply;
  await phone.retryNow();
  await phone.retryNow();
  expect(await phone.pendingCount()).toBe(1);
  phone.interference = null;
  await phone.retryNow();
  expect(pushes()).toHaveLength(3);
  expect(await phone.pendingCount()).toBe(0);
  expect(await world.serverLogs()).toMatchObject([
    { status: 'submitted', revision: 2, events: [{ action: 'submit' }] },
  ]);
});

test('edits coalesce until they are first sent, and a reply does not clear a newer one', async () => {
  const { id } = await phone.draft(world.content());
  await phone.edit(id, { notes: 'one' });
  expect(await phone.items()).toHaveLength(1);

  phone.interference = async (_, pass) => {
    phone.interference = faults.unreachable;
    await phone.edit(id, { notes: 'typed while sending' });
    return pass();
  };
  await phone.sync();
  expect(await world.serverLogs()).toMatchObject([{ notes: 'one' }]);
  expect(await phone.held(id)).toMatchObject({
    shown: { notes: 'typed while sending' },
    items: [{ revision: 1, after: null }],
  });

  phone.interference = null;
  await phone.retryNow();
  expect(await world.serverLogs()).toMatchObject([{ notes: 'typed while sending', revision: 2 }]);
});

test('retries back off 5 s, 30 s, 2 min, 10 min, then 30 min for ever, and are marked failed from the fifth', async () => {
  await phone.draft(world.content());
  phone.interference = faults.only('/sync/push', faults.refuse(world.backend, 503, 'Down for repairs'));
  const seen = [];
  for (let tries = 1; tries <= 7; tries++) {
    await phone.sync();
    const [item] = await phone.items();
    seen.push([item.state, (item.next_try_at - world.time) / 1000]);
    world.time = item.next_try_at - 1;
    await phone.sync();
    expect(pushes()).toHaveLength(tries);
    world.time += 1;
  }
  expect(seen).toEqual([
    ['pending', 5],
    ['pending', 30],
    ['pending', 120],
    ['pending', 600],
    ['failed', 1800],
    ['failed', 1800],
    ['failed', 1800],
  ]);
  expect(await phone.items()).toMatchObject([{ last_error: 'Down for repairs' }]);
});

test.each([1, -1])('retries go on when the clock jumps %i year during back-off', async years => {
  let skew = 0;
  phone = await world.deviceOf(world.worker, { clock: { now: () => world.time + skew } });
  await phone.draft(world.content());
  phone.interference = faults.timeOut;
  await phone.sync();
  phone.interference = null;
  skew = years * 365 * 86_400_000;
  await phone.sync();
  expect(await world.serverLogs()).toHaveLength(1);
});

test('left alone, a device tries again after 5 s, syncs every minute, and syncs on reconnecting', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'],
    now: world.time,
  });
  const settle = async (milliseconds: number) => {
    await jest.advanceTimersByTimeAsync(milliseconds);
    for (let turn = 0; turn < 200; turn++) {
      await new Promise(setImmediate);
    }
  };
  try {
    phone = await world.deviceOf(world.worker, { automatic: true, clock: Date });
    await phone.draft(world.content());
    phone.interference = faults.unreachable;
    await phone.sync();
    phone.interference = null;
    await settle(4_900);
    expect(await phone.pendingCount()).toBe(1);
    await settle(200);
    expect(await phone.pendingCount()).toBe(0);

    await phone.draft(world.content());
    await settle(59_000);
    expect(await phone.pendingCount()).toBe(1);
    await settle(1_100);
    expect(await phone.pendingCount()).toBe(0);

    await phone.draft(world.content());
    phone.interference = faults.unreachable;
    await phone.sync();
    phone.interference = null;
    phone.setOnline(false);
    phone.setOnline(true);
    await settle(0);
    expect(await phone.pendingCount()).toBe(0);
    await phone.access.signOut();
  } finally {
    jest.useRealTimers();
  }
});

test.each([
  [200, '<html>Welcome to the hotel</html>'],
  [200, '{}'],
  [403, '<html>Forbidden</html>'],
  [401, '{"code":"proxy","message":"Who are you?"}'],
])('a stranger answering %i %s changes no queue, cursor or sign-in', async (status, body) => {
  const { id } = await phone.submitNew(world.content());
  const cursorSent = phone.requests.length;
  phone.interference = faults.stranger(status, body);
  await phone.sync();
  await phone.sync();
  expect(phone.phase).toBe('signed-in');
  expect(phone.problem()).toMatch(/Something other than your server/);
  expect((await phone.held(id)).items).toHaveLength(2);

  phone.interference = null;
  await phone.retryNow();
  const cursors = phone.requests
    .slice(cursorSent)
    .map(({ body: sent, config }) => sent?.pull.since ?? config.params.since);
  expect(new Set(cursors).size).toBe(1);
  expect(await world.serverLogs()).toMatchObject([{ id, status: 'submitted' }]);
});

test('an answer of our own server that lacks outcomes confirms nothing', async () => {
  await phone.draft(world.content());
  phone.interference = async (_, pass) => ({ ...(await pass()), data: '{"outcomes":[],"records":[]}' });
  await phone.sync();
  expect(await phone.items()).toMatchObject([{ state: 'pending', attempts: 1 }]);
});

test('a 429 is retried, and a 413 splits the batch at no cost in attempts', async () => {
  for (let log = 0; log < 6; log++) {
    await phone.submitNew(world.content());
  }
  phone.interference = faults.refuse(world.backend, 429);
  await phone.sync();
  expect(await phone.pendingCount()).toBe(6);
  phone.interference = (exchange, pass) =>
    exchange.body?.writes.length > 1 ? faults.stranger(413, '<html>')(exchange, pass) : pass();
  await phone.retryNow();
  expect(await phone.pendingCount()).toBe(0);
  expect((await world.serverLogs()).map(log => log.status)).toEqual(Array(6).fill('submitted'));
});

test('batches shrink until they fit a link that drops anything large', async () => {
  for (let log = 0; log < 40; log++) {
    await phone.submitNew(world.content());
  }
  phone.interference = (exchange, pass) => (exchange.body?.writes.length > 8 ? faults.timeOut(exchange, pass) : pass());
  for (let round = 0; round < 30 && (await phone.pendingCount()) > 0; round++) {
    await phone.retryNow();
  }
  expect(await world.serverLogs()).toHaveLength(40);
});

test('a link that drops every third request gets a large queue and a first sync through at one go', async () => {
  for (let log = 0; log < 60; log++) {
    await phone.submitNew(world.content());
  }
  let requests = 0;
  const flaky: TestDevice['interference'] = (exchange, pass) =>
    requests++ % 3 === 0 ? faults.timeOut(exchange, pass) : pass();
  phone.interference = flaky;
  await phone.sync();
  expect([await phone.pendingCount(), requests > 3]).toEqual([0, true]);

  const office = await world.newDevice();
  office.interference = faults.only('/sync/pull', (exchange, pass) => {
    exchange.config.params.limit = 10;
    return flaky(exchange, pass);
  });
  await office.signIn(world.supervisor);
  expect(await office.logs()).toHaveLength(60);
});

test('a refused log holds up no other, says what to fix, and is replaced by the fixed one', async () => {
  const foreign = await world.addOrder('WO-2', []);
  const refused = await phone.submitNew(world.content({ work_order_id: foreign.id }));
  const fine = await phone.submitNew(world.content());
  await phone.sync();
  expect(await world.serverLogs()).toMatchObject([{ id: fine.id }]);
  expect(await phone.held(refused.id)).toMatchObject({
    shown: { status: 'draft' },
    items: [
      { state: 'failed', refused_fields: { work_order_id: expect.any(String) } },
      { state: 'pending', attempts: 0 },
    ],
  });

  await phone.edit(refused.id, { work_order_id: world.order.id });
  expect((await phone.held(refused.id)).items).toMatchObject([{ op: 'upsert', state: 'pending' }]);
  await phone.submit(refused.id);
  await phone.sync();
  expect(await phone.pendingCount()).toBe(0);
  expect(await phone.shown(refused.id)).toMatchObject({ status: 'submitted', revision: 2 });
});

test('a fix made while the refused write is in doubt still replaces it', async () => {
  const foreign = await world.addOrder('WO-2', []);
  const { id } = await phone.submitNew(world.content({ work_order_id: foreign.id }));
  await phone.sync();
  phone.interference = faults.loseReply;
  await phone.retryNow();
  await phone.edit(id, { work_order_id: world.order.id });
  await phone.submit(id);
  phone.interference = null;
  await phone.retryNow();
  expect(await phone.pendingCount()).toBe(0);
  expect(await world.serverLogs()).toMatchObject([{ id, status: 'submitted', work_order_id: world.order.id }]);
});

test('two taps in one tick make one submit, one approval and one correction', async () => {
  const { id } = await phone.draft(world.content());
  await Promise.all([phone.submit(id), phone.submit(id)]);
  await Promise.all([phone.sync(), phone.sync()]);
  const office = await world.deviceOf(world.supervisor);
  await Promise.all([office.approve(id), office.approve(id)]);
  await Promise.allSettled([office.correct(id, { drilled_ft: 420 }), office.correct(id, { drilled_ft: 420 })]);
  await office.sync();
  const { logs, corrections } = await world.onServer();
  expect(logs).toMatchObject([{ version: 2, events: [{ action: 'submit' }, { action: 'approve' }] }]);
  expect(corrections).toHaveLength(1);
});

test('an interrupted first sync resumes, and says how much is left', async () => {
  for (let log = 0; log < 25; log++) {
    await phone.submitNew(world.content());
  }
  await phone.sync();
  const office = await world.newDevice();
  let [pages, cut] = [0, true];
  office.interference = faults.only('/sync/pull', (exchange, pass) => {
    exchange.config.params.limit = 10;
    return cut && pages === 1 ? faults.timeOut(exchange, pass) : pass().finally(() => pages++);
  });
  await office.signIn(world.supervisor);
  expect(await office.logs()).toHaveLength(10);
  expect(await office.setting('sync_position')).toMatchObject({ complete: false, remaining: 15 });
  cut = false;
  await office.sync();
  expect(await office.logs()).toHaveLength(25);
  expect(pages).toBe(3);
  expect(await office.setting('sync_position')).toMatchObject({ complete: true });
});
