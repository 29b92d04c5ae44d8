import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import bundled from '../../../../drizzle/migrations/migrations';
import { World, type TestDevice } from '../../../../tests/support';

let world: World;
let phone: TestDevice;
const released = { ...bundled.migrations };

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
  await phone.submitNew(world.content());
});
afterEach(() => {
  bundled.migrations = { ...released };
  return world.end();
});

async function expectDelivered() {
  await phone.sync();
  expect(await world.serverLogs()).toMatchObject([{ status: 'submitted' }]);
}

test('unsent work survives a migration', async () => {
  bundled.migrations.m9999 = 'alter table sync_items add column later text';
  await phone.restart();
  await expectDelivered();
});

test('a migration that fails halfway changes nothing', async () => {
  bundled.migrations.m9999 = 'drop table sync_items --> statement-breakpoint\n not sql';
  expect((await phone.restart()).phase).toBe('failed');
  delete bundled.migrations.m9999;
  await phone.restart();
  await expectDelivered();
});

test('a database from a newer release is refused, untouched', async () => {
  const folder = join(world.directory, 'device-0');
  const files = () => readdirSync(folder).map(name => [name, readFileSync(join(folder, name)).toString('base64')]);
  bundled.migrations.m9999 = 'create table later (id text)';
  await phone.restart();
  await phone.access.close();
  const before = files();
  delete bundled.migrations.m9999;
  await phone.start();
  expect(phone.access.state()).toMatchObject({ phase: 'failed', problem: expect.stringMatching(/newer version/) });
  expect(files()).toEqual(before);
});

test('nothing on disk is readable', async () => {
  await phone.draft(world.content({ notes: 'a telltale phrase' }));
  const folder = join(world.directory, 'device-0');
  const databases = readdirSync(folder).filter(name => name.includes('.db'));
  expect(databases.length).toBeGreaterThanOrEqual(2);
  databases.forEach(name => expect(readFileSync(join(folder, name), 'latin1')).not.toMatch(/telltale|SQLite format/));
});
