import { eq, sql } from 'drizzle-orm';
import { explain } from '../../../domain/explain';
import type { LogLedger, LogStore } from '../../../domain/ports/logStore';
import { Outbox } from '../../../domain/queue/Outbox';
import { DeviceDatabase, type Queries } from '../../../infrastructure/database/DeviceDatabase';
import { syncItems, workingLogs } from '../../../infrastructure/database/schema';
import { LOG_STORE } from '../../../infrastructure/tokens';
import { DeleteDraft } from '../application/DeleteDraft';
import { faults, World, type TestDevice } from '../../../../tests/support';

let world: World;
let phone: TestDevice;

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => world.end());

const LOCKED = 'Waiting to sync — cannot delete';

async function syncedDraft() {
  const { id } = await phone.draft(world.content());
  await phone.sync();
  return id;
}

describe.each(['pending', 'sending', 'failed'] as const)('with a %s item', state => {
  let id: string;
  beforeEach(async () => {
    id = await syncedDraft();
    await phone.edit(id, { notes: 'unsent' });
    await phone.get(DeviceDatabase).write(queries => queries.update(syncItems).set({ state }));
  });

  test('the use case refuses by its own check', async () => {
    await expect(phone.delete(id)).rejects.toMatchObject({ code: 'waiting_to_sync', message: LOCKED });
    expect(await phone.shown(id)).toMatchObject({ notes: 'unsent' });
  });

  test('the database refuses a use case that is blind to the queue', async () => {
    const store = phone.get(LOG_STORE);
    const blind = (ledger: LogLedger): LogLedger => Object.assign(Object.create(ledger), { itemsOf: async () => [] });
    const blindStore: LogStore = {
      ...store,
      read: store.read,
      write: work => store.write(ledger => work(blind(ledger))),
    };
    const attempt = new DeleteDraft(blindStore, phone.get(Outbox)).run(await phone.shown(id));
    expect(await attempt.catch(explain)).toBe(LOCKED);
  });

  test.each<[string, (queries: Queries) => PromiseLike<unknown>]>([
    ['deleting the row', queries => queries.delete(workingLogs).where(eq(workingLogs.id, id))],
    ['emptying the table', queries => queries.delete(workingLogs)],
    ['hiding the row', queries => queries.update(workingLogs).set({ deleted: true })],
    ['renaming the row', queries => queries.update(workingLogs).set({ id: 'elsewhere' })],
    [
      'queueing a delete',
      queries =>
        queries
          .insert(syncItems)
          .values(phone.get(Outbox).item(id, { op: 'delete', payload: {} }, { version: 1, revision: 1, after: null })),
    ],
    [
      'replacing the row with a hidden one',
      async queries => {
        const [row] = await queries.values<unknown[]>(sql`select * from working_logs`);
        await queries.run(sql`insert or replace into working_logs values ${[...row.slice(0, -1), 1]}`);
      },
    ],
  ])('the database refuses %s', async (_, attempt) => {
    expect(await phone.get(DeviceDatabase).write(attempt).catch(explain)).toBe(LOCKED);
    expect(await phone.held(id)).toMatchObject({ shown: { notes: 'unsent' }, items: [{ state }] });
  });
});

test('after six 500s and a restart a draft is still locked, and arrives later', async () => {
  const { id } = await phone.draft(world.content());
  phone.interference = faults.refuse(world.backend, 500);
  for (let tries = 0; tries < 6; tries++) {
    await phone.retryNow();
  }
  await phone.restart();
  expect(await phone.items()).toMatchObject([{ state: 'failed', attempts: 6 }]);
  await expect(phone.delete(id)).rejects.toThrow(LOCKED);
  phone.interference = null;
  world.time += 30 * 60_000;
  await phone.sync();
  expect(await world.serverLogs()).toMatchObject([{ id }]);
});

test('an edit and a delete in one tick never lose the edit', async () => {
  const id = await syncedDraft();
  await Promise.allSettled([phone.delete(id), phone.edit(id, { notes: 'kept' })]);
  await phone.sync();
  expect(await world.serverLogs()).toMatchObject([{ notes: 'kept' }]);
});

test('only a draft can be deleted, and only by its author', async () => {
  const draft = await syncedDraft();
  const submitted = await phone.submitNew(world.content());
  await phone.sync();
  await expect(phone.delete(submitted.id)).rejects.toThrow('Only a draft can be deleted');
  await expect((await world.deviceOf(world.admin)).delete(draft)).rejects.toThrow('Only its author can delete a draft');
});

test('a synced draft is deleted offline, everywhere, and no late replay brings it back', async () => {
  const id = await syncedDraft();
  const firstPush = phone.requests.find(request => request.path === '/sync/push')!;
  const tablet = await world.deviceOf(world.worker);
  phone.setOnline(false);
  await phone.delete(id);
  expect([await phone.logs(), await phone.pendingCount()]).toEqual([[], 1]);

  phone.setOnline(true);
  phone.interference = faults.loseReply;
  await phone.sync();
  phone.interference = null;
  await phone.retryNow();
  expect((await world.backend.answer(firstPush.config)).status).toBe(200);
  await tablet.sync();
  await phone.sync();
  expect([await phone.logs(), await tablet.logs(), await world.serverLogs(), await phone.pendingCount()]).toEqual([
    [],
    [],
    [],
    0,
  ]);
});

test.each(['edited', 'submitted'])(
  'a draft that another device %s meanwhile survives its delete, and the user is told',
  async what => {
    const id = await syncedDraft();
    const tablet = await world.deviceOf(world.worker);
    await phone.delete(id);
    await (what === 'edited' ? tablet.edit(id, { notes: 'tablet' }) : tablet.submit(id));
    await tablet.sync();
    await phone.sync();
    expect(await phone.logs()).toEqual([await tablet.shown(id)]);
    expect(await phone.notices()).toMatchObject([{ title: 'A draft was not deleted', record_id: id }]);
  },
);
