import { World, type TestDevice } from '../../../../tests/support';
import type { LogFilter } from '../domain/listedLog';
import { LogListRepository } from '../infrastructure/LogListRepository';

let world: World;
let phone: TestDevice;
beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => world.end());

const list = (device: TestDevice, filter: LogFilter, limit = 30) => device.get(LogListRepository).first(filter, limit);
const days = async (...args: Parameters<typeof list>) => (await list(...args)).map(log => log.log_date);

test('the newest logs come first, across statuses and across synced and waiting logs', async () => {
  await phone.submitNew(world.content({ log_date: '2027-01-01' }));
  await phone.draft(world.content({ log_date: '2027-01-04' }));
  await phone.submitNew(world.content({ log_date: '2027-01-03' }));
  await phone.sync();
  await phone.draft(world.content({ log_date: null }));
  await phone.draft(world.content({ log_date: '2027-01-02' }));
  await phone.submitNew(world.content({ log_date: '2027-01-05' }));

  expect(await days(phone, {})).toEqual(['2027-01-05', '2027-01-04', '2027-01-03', '2027-01-02', '2027-01-01', null]);
  expect(await days(phone, {}, 2)).toEqual(['2027-01-05', '2027-01-04']);
  expect(await days(phone, { statuses: ['draft'] })).toEqual(['2027-01-04', '2027-01-02', null]);
  expect(await days(phone, { authorId: world.supervisor.id })).toEqual([]);
  expect(await days(phone, { workOrderIds: [] })).toEqual([]);
  expect(await days(phone, { statuses: [] })).toEqual([]);
});

test('a row is marked as waiting exactly while it has queued writes, and carries a rejection’s reason', async () => {
  const { id } = await phone.draft(world.content({ drilled_ft: 400.25 }));
  await phone.submit(id);
  expect(await list(phone, {})).toMatchObject([
    {
      id,
      status: 'submitted',
      waiting: true,
      late: false,
      copy_of: null,
      drilled_ft: 400.25,
      span: { from: 0, to: 400 },
    },
  ]);
  await phone.sync();
  const truck = await world.deviceOf(world.supervisor);
  await truck.decide(id, { action: 'reject', reason: 'Depths <b>& "offsets"' });
  await truck.sync();
  await phone.sync();
  expect(await list(phone, {})).toMatchObject([{ waiting: false, reject_reason: 'Depths <b>& "offsets"' }]);
});

test('the review order is by submission, not by log date, and an unsent decision leaves it at once', async () => {
  for (const log_date of ['2027-01-03', '2027-01-01', '2027-01-02']) {
    world.time += 1000;
    await phone.submitNew(world.content({ log_date }));
    await phone.sync();
  }
  const truck = await world.deviceOf(world.supervisor);
  const queue: LogFilter = { statuses: ['submitted'], workOrderIds: [world.order.id], order: 'longest-waiting' };
  expect(await days(truck, queue)).toEqual(['2027-01-03', '2027-01-01', '2027-01-02']);

  await truck.approve((await list(truck, queue))[0]!.id);
  expect(await days(truck, queue)).toEqual(['2027-01-01', '2027-01-02']);
  expect(await truck.get(LogListRepository).count(queue)).toBe(2);
});
