import { World, type TestDevice } from '../../../../tests/support';
import { spellEntry } from '../domain/history';
import { missedSince } from '../domain/reading';
import { LogDetailRepository } from '../infrastructure/LogDetailRepository';

let world: World;
let phone: TestDevice;
let truck: TestDevice;
let id: string;
beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
  id = (await phone.draft(world.content())).id;
  await phone.submit(id);
  await phone.sync();
  truck = await world.deviceOf(world.supervisor);
});
afterEach(() => world.end());

const read = async (device: TestDevice) => (await device.get(LogDetailRepository).find(id))!;
const steps = async (device: TestDevice) =>
  (await read(device)).history.map(entry => `${entry.action} v${entry.version}${entry.waiting ? ' waiting' : ''}`);

describe('history', () => {
  it('is the same before and after a sync, apart from the waiting marks, even when the clock runs backwards', async () => {
    world.time -= 1000;
    await truck.correct(id, { drilled_ft: 410 });
    world.time -= 1000;
    await truck.approve(id);
    await truck.correct(id, { drilled_ft: 420 }, 'Tape was short');
    expect(await steps(truck)).toEqual(['submit v1', 'correct v2 waiting', 'approve v2 waiting', 'correct v3 waiting']);
    const last = {
      by: world.supervisor.id,
      reason: 'Tape was short',
      correction: { before: { drilled_ft: 410 }, after: { drilled_ft: 420, installed_ft: 400 } },
    };
    expect((await read(truck)).history.pop()).toMatchObject(last);

    await truck.sync();
    expect(await steps(truck)).toEqual(['submit v1', 'correct v2', 'approve v2', 'correct v3']);
    expect((await read(truck)).history.pop()).toMatchObject(last);
  });

  it('calls an author’s own approval self-approved', () => {
    const approval = { action: 'approve', by: 'Ana', at: '', version: 1, waiting: false } as const;
    expect(spellEntry(approval, 'Ana', name => name)).toBe('Self-approved by Ana');
    expect(spellEntry(approval, 'Ben', name => name)).toBe('Approved by Ana');
  });
});

describe('a log that changes while it is open', () => {
  const missed = async (seen: Awaited<ReturnType<typeof read>>) =>
    missedSince(seen, await read(truck), world.supervisor.id);

  it('is no news when the reader changed it, before or after that syncs', async () => {
    const opened = await read(truck);
    await truck.correct(id, { drilled_ft: 420 });
    await truck.approve(id);
    expect(await missed(opened)).toBeNull();
    const decided = await read(truck);
    await truck.sync();
    expect(await missed(opened)).toBeNull();
    expect(await missed(decided)).toBeNull();
  });

  it('names the correction that beat the reader’s own approval', async () => {
    await truck.approve(id);
    const decided = await read(truck);
    const desk = await world.deviceOf(world.admin);
    await desk.correct(id, { drilled_ft: 420 });
    await desk.sync();
    await truck.sync();
    expect(await missed(decided)).toMatchObject({
      byOthers: [{ action: 'correct', by: world.admin.id }],
      undone: true,
    });
  });

  it('is news when its author edits it, which leaves no history', async () => {
    await truck.decide(id, { action: 'reject', reason: 'Too short' });
    await truck.sync();
    const rejected = await read(truck);
    await phone.sync();
    await phone.edit(id, { drilled_ft: 390 });
    await phone.sync();
    await truck.sync();
    expect(await missed(rejected)).toEqual({ byOthers: [], undone: false });
  });
});

test('an overlap counts only other logs of the same order that stand to be paid', async () => {
  const elsewhere = await world.addOrder('WO-2', [world.worker, world.supervisor]);
  await phone.sync();
  await phone.draft(world.content());
  await phone.submitNew(world.content({ work_order_id: elsewhere.id }));
  const hints = async () => phone.get(LogDetailRepository).hints(await phone.shown(id));
  expect(await hints()).toEqual([]);

  const twin = await phone.draft(world.content());
  await phone.submit(twin.id);
  expect(await hints()).toMatchObject([{ kind: 'overlap', otherLogId: twin.id }]);
});
