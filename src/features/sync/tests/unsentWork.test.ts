import { HeldWork } from '../application/HeldWork';
import { faults, World, type TestDevice } from '../../../../tests/support';

let world: World;
let phone: TestDevice;

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => world.end());

const queue = (logs: number) =>
  Promise.all(Array.from({ length: logs }, (_, log) => phone.submitNew(world.content({ notes: `log ${log}` }))));
const diskFull = () => Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });

async function expectDeliveredOnce(logs: { id: string }[], extra = {}) {
  const onServer = (await world.serverLogs()).filter(log => log.author_id === world.worker.id);
  expect(onServer.map(log => log.id).sort()).toEqual(logs.map(log => log.id).sort());
  onServer.forEach(log => {
    expect(log).toMatchObject({ status: 'submitted', ...extra });
    expect(log.events.filter(event => event.action === 'submit')).toHaveLength(1);
  });
}

describe('a crash', () => {
  test.each(['before', 'after'])('mid-send, %s the server acts, leaves nothing "sending"', async when => {
    const logs = await queue(1);
    await new Promise<void>(reached => {
      phone.interference = async (_, pass) => {
        if (when === 'after') {
          await pass();
        }
        reached();
        return new Promise((__, fail) => _.config.signal?.addEventListener?.('abort', () => setImmediate(fail)));
      };
      phone.sync();
    });
    expect((await phone.items()).map(item => item.state)).toEqual(['sending', 'sending']);
    phone.interference = null;
    phone.setOnline(false);
    await phone.restart();
    await phone.sync();
    expect((await phone.items()).map(item => item.state)).toEqual(['pending', 'pending']);
    phone.setOnline(true);
    await phone.sync();
    await expectDeliveredOnce(logs);
  });

  test('at any statement of a submit and its sync loses and doubles nothing', async () => {
    const logs = [];
    for (let crashAt = 1, crashed = true; crashed; crashAt++) {
      const draft = await phone.draft(world.content());
      logs.push(draft);
      let statements = 0;
      phone.beforeStatement = () => {
        if (++statements >= crashAt) {
          throw new Error('Killed');
        }
      };
      await phone.submit(draft.id).then(phone.sync, () => undefined);
      crashed = statements >= crashAt;
      phone.beforeStatement = null;
      await phone.restart();
      await phone.submit(draft.id);
      await phone.retryNow();
      expect(await phone.pendingCount()).toBe(0);
    }
    expect(logs.length).toBeGreaterThan(20);
    await expectDeliveredOnce(logs);
  });
});

describe('a full disk', () => {
  const fillDisk = () =>
    (phone.beforeStatement = sql => {
      if (/^\s*(insert|update|delete)/.test(sql)) {
        throw diskFull();
      }
    });

  test('fails a save aloud, and leaves the log as it was', async () => {
    const { id } = await phone.draft(world.content({ notes: 'saved' }));
    phone.beforeStatement = sql => {
      if (sql.startsWith('update "sync_items"')) {
        throw diskFull();
      }
    };
    await expect(phone.edit(id, { notes: 'not saved' })).rejects.toThrow();
    expect(await phone.held(id)).toMatchObject({ shown: { notes: 'saved' }, items: [{ payload: { notes: 'saved' } }] });
  });

  test('keeps the cursor where it was in a pull', async () => {
    const tablet = await world.deviceOf(world.worker);
    await tablet.submitNew(world.content());
    await tablet.sync();
    const before = await phone.setting('sync_position');
    fillDisk();
    await phone.sync();
    expect(phone.problem()).toMatch(/out of storage/);
    expect(await phone.setting('sync_position')).toEqual(before);
    phone.beforeStatement = null;
    await phone.sync();
    expect(await phone.logs()).toHaveLength(1);
  });

  test('while a reply is being stored keeps the work queued', async () => {
    const logs = await queue(1);
    phone.interference = (_, pass) => pass().finally(fillDisk);
    await phone.sync();
    phone.beforeStatement = phone.interference = null;
    expect(await phone.pendingCount()).toBe(1);
    await phone.sync();
    expect(await phone.pendingCount()).toBe(0);
    await expectDeliveredOnce(logs);
  });
});

test('another user of the phone neither sees nor sends the queue, and its owner gets it back', async () => {
  const logs = await queue(1);
  await phone.access.signOut();
  await phone.signIn(world.supervisor);
  expect([await phone.logs(), await phone.pendingCount(), await world.serverLogs()]).toEqual([[], 0, []]);
  await phone.access.signOut();
  await phone.signIn(world.worker);
  await expectDeliveredOnce(logs);
});

describe('a changed server address', () => {
  let other: World;
  beforeEach(async () => {
    other = await World.create();
    world.elsewhere.set('https://other.example', other.backend);
  });
  afterEach(() => other.end());

  test('holds the work for the server that it belongs to', async () => {
    const logs = await queue(1);
    await expect(phone.access.moveServer('other.example')).rejects.toThrow(/different server/);
    await phone.access.signOut();
    await phone.signIn(other.worker, 'other.example');
    expect([await phone.pendingCount(), await other.serverLogs()]).toEqual([0, []]);
    await phone.access.signOut();
    await phone.signIn(world.worker, 'https://moved.example/app/');
    await expectDeliveredOnce(logs);
  });

  test('another server at the same address signs nobody out and stores nothing', async () => {
    const logs = await queue(1);
    world.elsewhere.set('http://127.0.0.1', other.backend);
    await phone.sync();
    expect([phone.phase, phone.problem(), await other.serverLogs()]).toEqual([
      'signed-in',
      expect.stringMatching(/different server/),
      [],
    ]);
    await phone.access.moveServer('moved.example');
    await phone.retryNow();
    await expectDeliveredOnce(logs);
  });
});

test.each([
  ['an ended assignment', () => world.assign([world.supervisor]), 0],
  ['a closed order', () => world.asAdmin('PATCH', `/work-orders/${world.order.id}`, { status: 'closed' }), 1],
  ['a new role', () => world.asAdmin('PATCH', `/users/${world.worker.id}`, { role: 'billing' }), 0],
])('after %s, queued logs arrive marked late', async (_, change, othersKept) => {
  const office = await world.deviceOf(world.supervisor);
  await office.submitNew(world.content());
  await office.sync();
  await phone.sync();
  const logs = await queue(2);
  await change();
  await phone.sync();
  await expectDeliveredOnce(logs, { late: true });
  expect(await phone.logs()).toHaveLength(2 + othersKept);
});

describe('a disabled user', () => {
  let logs: { id: string }[];
  const reported = async () =>
    (await world.asAdmin('GET', '/devices')).devices.filter(
      (device: { user_id: string; name: string }) => device.user_id === world.worker.id && device.name === 'Node',
    );

  beforeEach(async () => {
    logs = await queue(3);
    await world.setActive(world.worker, false);
    await phone.sync();
  });

  test('is signed out, and the server notes what the device holds', async () => {
    expect(phone.access.state()).toEqual({ phase: 'signed-out', ended: true });
    expect((await phone.restart()).phase).toBe('signed-out');
    expect(await reported()).toMatchObject([{ waiting_count: 3 }]);
    expect(await world.serverLogs()).toEqual([]);
  });

  test('delivers everything once when enabled again', async () => {
    await world.setActive(world.worker, true);
    await phone.signIn(world.worker);
    await expectDeliveredOnce(logs);
  });

  test('has their logs read and sent in by an administrator on that device, even through a lost reply', async () => {
    await phone.signIn(world.admin);
    const heldWork = phone.get(HeldWork);
    const [held] = await heldWork.list();
    expect(held.owner.id).toBe(world.worker.id);
    expect(held.logs.map(({ log }) => log.notes)).toEqual(['log 0', 'log 1', 'log 2']);

    phone.interference = faults.loseReply;
    await expect(heldWork.deliver(world.worker.id)).rejects.toThrow(/did not answer/);
    phone.interference = null;
    await heldWork.deliver(world.worker.id);
    await expectDeliveredOnce(logs, {
      events: expect.arrayContaining([expect.objectContaining({ action: 'deliver', by: world.admin.id })]),
    });
    expect(await heldWork.list()).toEqual([]);
    expect(await reported()).toMatchObject([{ waiting_count: 0 }]);
  });

  test('is hidden from a supervisor, and from an administrator once enabled again', async () => {
    await phone.signIn(world.supervisor);
    expect(await phone.get(HeldWork).list()).toEqual([]);
    await expect(phone.get(HeldWork).deliver(world.worker.id)).rejects.toThrow(/Only an administrator/);
    await phone.access.signOut();
    await world.setActive(world.worker, true);
    await phone.signIn(world.admin);
    expect(await phone.get(HeldWork).list()).toEqual([]);
  });
});

test('held work that conflicts arrives as a copy, and held work that is refused stays held', async () => {
  const { id } = await phone.draft(world.content());
  await phone.sync();
  const tablet = await world.deviceOf(world.worker);
  await tablet.edit(id, { notes: 'tablet' });
  await tablet.sync();
  await phone.edit(id, { notes: 'phone' });
  const refused = await phone.submitNew(world.content({ work_order_id: (await world.addOrder('WO-2', [])).id }));
  await world.setActive(world.worker, false);
  await phone.sync();
  await phone.signIn(world.admin);
  await phone.get(HeldWork).deliver(world.worker.id);
  expect(await world.serverLogs()).toMatchObject([
    { id, notes: 'tablet' },
    { copy_of: id, notes: 'phone', author_id: world.worker.id },
  ]);
  expect(await phone.get(HeldWork).list()).toMatchObject([{ logs: [{ log: { id: refused.id } }] }]);
});

test('a disabled supervisor’s decisions are never delivered for them', async () => {
  const office = await world.deviceOf(world.supervisor);
  const { id } = await office.submitNew(world.content());
  await office.approve(id);
  await world.setActive(world.supervisor, false);
  await office.sync();
  await office.signIn(world.admin);
  await office.get(HeldWork).deliver(world.supervisor.id);
  expect(await world.serverLogs()).toMatchObject([{ id, status: 'submitted' }]);
  expect(await office.get(HeldWork).list()).toMatchObject([{ logs: [], othersWaiting: 1 }]);
});
