import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { faults, World, type TestDevice } from '../../../../tests/support';
import { Outbox } from '../../../domain/queue/Outbox';
import { DELETE_LOCK_MESSAGE } from '../../../domain/queue/syncItem';
import { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { LOG_STORE } from '../../../infrastructure/tokens';

/** What a person believes of each log, kept with no knowledge of queues. */
interface Belief {
  id: string;
  notes: string;
  status: 'draft' | 'submitted' | 'deleted';
  waiting: boolean;
}
interface Real {
  world: World;
  phone: TestDevice;
  deleteDraft: (phone: TestDevice, id: string) => Promise<void>;
}
type Step = fc.AsyncCommand<Belief[], Real>;

const summary = (logs: { id: string; notes: string | null; status: string }[]) =>
  Object.fromEntries(logs.filter(log => log.status !== 'deleted').map(log => [log.id, [log.notes, log.status]]));

function step(
  name: string,
  act: (beliefs: Belief[], real: Real) => Promise<unknown>,
  check = (_: Belief[]) => true,
): Step {
  return {
    check: beliefs => check([...beliefs]),
    toString: () => name,
    async run(beliefs, real) {
      await act(beliefs, real);
      expect(summary(await real.phone.logs())).toEqual(summary(beliefs));
      expect(await real.phone.pendingCount()).toBe(beliefs.filter(log => log.waiting).length);
    },
  };
}

function onDraft(name: string, act: (draft: Belief, real: Real) => Promise<unknown>) {
  const drafts = (beliefs: Belief[]) => beliefs.filter(log => log.status === 'draft');
  return fc.nat(9).map(pick =>
    step(
      `${name} ${pick}`,
      (beliefs, real) => act(drafts(beliefs)[pick % drafts(beliefs).length], real),
      beliefs => drafts(beliefs).length > 0,
    ),
  );
}

function send(name: string, fault: TestDevice['interference']) {
  return step(name, async (beliefs, { phone, world }) => {
    phone.interference = fault;
    await phone.retryNow();
    phone.interference = null;
    if (!fault) {
      beliefs.forEach(log => (log.waiting = false));
      expect(summary(await world.serverLogs())).toEqual(summary(beliefs));
    }
  });
}

const steps = [
  fc.constant(
    step('start a log', async (beliefs, { phone, world }) => {
      const { id } = await phone.draft(world.content({ notes: '' }));
      beliefs.push({ id, notes: '', status: 'draft', waiting: true });
    }),
  ),
  onDraft('edit', (draft, { phone }) =>
    phone.edit(draft.id, { notes: Object.assign(draft, { notes: `${draft.notes}x`, waiting: true }).notes }),
  ),
  onDraft('submit', (draft, { phone }) =>
    phone.submit(Object.assign(draft, { status: 'submitted', waiting: true }).id),
  ),
  onDraft('delete', async (draft, { phone, deleteDraft }) => {
    await deleteDraft(phone, draft.id).catch(error => expect(error.message).toBe(DELETE_LOCK_MESSAGE));
    // The promise: a draft that is waiting is still there afterwards.
    Object.assign(draft, draft.waiting ? {} : { status: 'deleted', waiting: true });
  }),
  fc.constant(send('send', null)),
  fc.constant(send('send, and lose the reply', faults.loseReply)),
  fc.constant(send('send, and lose the request', faults.unreachable)),
  fc.constant(
    step('sign out and in', (_, { phone, world }) => phone.access.signOut().then(() => phone.enter(world.worker))),
  ),
  fc.constant(step('restart', (_, { phone }) => phone.restart())),
];

function promiseHolds(deleteDraft: Real['deleteDraft']) {
  return fc.asyncProperty(fc.commands(steps, { maxCommands: 50, size: 'max' }), async commands => {
    const world = await World.create();
    try {
      const real = { world, phone: await world.deviceOf(world.worker), deleteDraft };
      await fc.asyncModelRun(() => ({ model: [] as Belief[], real }), [...commands, send('send at last', null)]);
    } finally {
      await world.end();
    }
  });
}

test('no waiting record is ever gone, and the counter is always right', () =>
  fc.assert(
    promiseHolds((phone, id) => phone.delete(id)),
    { seed: 20270106, numRuns: 40 },
  ));

test('with the lock taken out, the same search finds a waiting record gone', async () => {
  const deleteWithoutLock: Real['deleteDraft'] = async (phone, id) => {
    await phone.get(DeviceDatabase).write(async queries => {
      for (const [name] of await queries.values<[string]>(
        sql`select name from sqlite_master where name like 'lock_%'`,
      )) {
        await queries.run(sql.raw(`drop trigger ${name}`));
      }
    });
    await phone.get(LOG_STORE).write(async ledger => {
      const [held, outbox] = [await ledger.hold(id), phone.get(Outbox)];
      await ledger.markDeleted(held.shown!);
      await ledger.addItems([outbox.item(id, { op: 'delete', payload: {} }, outbox.baseFor(held, held.shown!))]);
    });
  };
  const search = await fc.check(promiseHolds(deleteWithoutLock), { seed: 20270106, numRuns: 40, endOnFailure: true });
  expect(search.failed).toBe(true);
  expect(String(search.counterexample)).toMatch(/delete \d/);
  expect(String(search.errorInstance)).toMatch(/toEqual/);
});
