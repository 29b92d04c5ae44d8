import { readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { emptySchema } from '../../../domain/accountWire';
import type { Services } from '../../../infrastructure/Services';
import { BACKEND } from '../../../infrastructure/tokens';
import { readServerAddress } from '../domain/serverAddress';
import { faults, PASSWORD, World, type Answer, type TestDevice } from '../../../../tests/support';

let world: World;
let phone: TestDevice;

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => world.end());

const YEAR = 365 * 86_400_000;
const refreshes = () => phone.requests.filter(request => request.path === '/auth/refresh');

test.each([
  ['an unknown account', 'nobody@example.com', PASSWORD],
  ['a wrong password', 'worker1@example.com', 'not the password'],
])('%s is told "Access not authorized"', async (_, email, password) => {
  const fresh = await world.newDevice();
  await expect(fresh.access.signIn({ server: 'http://127.0.0.1', email, password })).rejects.toThrow(
    'Access not authorized',
  );
  expect(fresh.phase).toBe('signed-out');
});

test('an address typed with capitals and spaces is the same account', async () => {
  await phone.draft(world.content());
  await phone.access.signOut();
  await phone.signIn({ email: ' Worker1@Example.com ' });
  expect(await phone.logs()).toHaveLength(1);
});

test('a session reopens offline, however long it has been', async () => {
  phone.setOnline(false);
  world.time += 2 * YEAR;
  await phone.restart();
  await phone.submitNew(world.content());
  phone.setOnline(true);
  await phone.sync();
  expect(await world.serverLogs()).toHaveLength(1);
});

test('one refresh serves every caller', async () => {
  world.time += YEAR;
  const pull = () => phone.get(BACKEND).call({ method: 'GET', path: '/sync/pull', reply: emptySchema });
  await Promise.all([pull(), pull(), phone.sync()]);
  expect(refreshes()).toHaveLength(1);
});

test('a token that expires during a push, with the refresh reply lost, signs nobody out', async () => {
  await phone.submitNew(world.content());
  world.time += YEAR;
  phone.interference = faults.only('/auth/refresh', faults.loseReply);
  await phone.sync();
  await phone.restart();
  phone.interference = null;
  await phone.retryNow();
  expect([phone.phase, refreshes().length, await phone.pendingCount()]).toEqual(['signed-in', 2, 0]);
});

test('a refresh that ends after a sign-out does not sign the user back in', async () => {
  world.time += YEAR;
  phone.interference = faults.only('/auth/refresh', async (_, pass) => {
    const answer = await pass();
    await phone.access.signOut();
    return answer;
  });
  await phone.sync();
  expect((await phone.restart()).phase).toBe('signed-out');
});

test('a refresh that ends while the keychain is being cleared does not sign the user back in', async () => {
  const { vault } = phone.platform;
  let refreshed = (): void => undefined;
  const slow = { ...vault, clear: () => vault.clear().then(() => new Promise<void>(done => (refreshed = done))) };
  phone = await (await world.newDevice({ vault: slow })).signIn(world.worker);
  world.time += YEAR;
  let signingOut;
  phone.interference = faults.only('/auth/refresh', async (_, pass) => {
    signingOut = phone.access.signOut();
    const answer = await pass();
    setImmediate(() => refreshed());
    return answer;
  });
  await phone.sync();
  await signingOut;
  expect((await phone.restart()).phase).toBe('signed-out');
});

test('two sign-ins at once leave nothing running after the sign-out', async () => {
  const fresh = await world.newDevice();
  const opened: Services[] = [];
  fresh.access.subscribe(() => {
    const state = fresh.access.state();
    opened.push(...(state.phase === 'signed-in' ? [state.services] : []));
  });
  let answer: Promise<Answer> | undefined;
  fresh.interference = (_, pass) => (answer ??= pass());
  await Promise.all([fresh.enter(world.worker), fresh.enter(world.worker)]);
  fresh.interference = null;
  await fresh.access.signOut();
  expect(opened).toHaveLength(2);
  for (const services of opened) {
    await expect(services.get(BACKEND).pull({}, 0)).rejects.toThrow('You are signed out.');
  }
});

test('a sign-out in the middle of a send counts as no failure', async () => {
  await phone.draft(world.content());
  phone.interference = faults.only('/sync/push', async (exchange, pass) => {
    await phone.access.signOut();
    return faults.unreachable(exchange, pass);
  });
  await phone.sync();
  await phone.enter(world.worker);
  expect(await phone.items()).toMatchObject([{ state: 'pending', attempts: 0, last_error: null }]);
});

test('a keychain that fails once signs nobody out and loses nothing', async () => {
  const { vault } = phone.platform;
  let failures = 0;
  const flaky = {
    ...vault,
    read: () => (failures-- > 0 ? Promise.reject(new Error('Keychain is busy')) : vault.read()),
  };
  phone = await (await world.newDevice({ vault: flaky })).signIn(world.worker);
  await phone.draft(world.content());
  failures = 1;
  await phone.restart();
  expect(phone.access.state()).toMatchObject({ phase: 'failed', problem: 'Keychain is busy' });
  await phone.access.start();
  expect(await phone.pendingCount()).toBe(1);
});

test('a missing key never replaces the database, and its return opens it', async () => {
  await phone.draft(world.content());
  const key = join(world.directory, 'device-0', 'device.key');
  renameSync(key, `${key}.away`);
  await phone.restart();
  expect(phone.access.state()).toMatchObject({ phase: 'failed', locked: true });
  expect(() => readFileSync(key)).toThrow();
  renameSync(`${key}.away`, key);
  await phone.access.start();
  expect(await phone.pendingCount()).toBe(1);
});

test.each([
  ['logs.example.com', 'https://logs.example.com'],
  [' HTTPS://Logs.Example.com:8443/app/invite?code=x ', 'https://logs.example.com:8443'],
])('the server address %j is read as %s', (typed, address) => {
  expect(readServerAddress(typed, false)).toBe(address);
});

test.each(['', 'my server', 'ftp://example.com', 'http://logs.example.com', 'https://user@example.com'])(
  'the server address %j is refused in a release build',
  typed => {
    expect(() => readServerAddress(typed, false)).toThrow(/address/);
  },
);
