import { randomUUID } from 'node:crypto';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { sessionSchema } from '../../src/domain/accountWire';
import { TABLES } from '../database/open';
import { PASSWORD, SETUP_CODE, startCompany, startServer } from './support/server';

let s;
afterEach(() => s.close());

const MINUTE = 60_000;
const key = id => ({ 'idempotency-key': id });
const pullStatus = async person => (await person.call('GET', '/sync/pull')).status;
const refresh = person => s.guest.call('POST', '/auth/refresh', { refresh_token: person.session.refresh_token });
const signIn = (email, password = PASSWORD) => s.guest.call('POST', '/auth/sign-in', { email, password });
const accept = (code, password = PASSWORD, headers = {}) =>
  s.guest.call('POST', '/auth/accept-invite', { code, password }, headers);
const invite = (headers = {}) =>
  s.admin.ok('POST', '/users', { email: 'new@example.com', full_name: 'Sample Newcomer', role: 'worker' }, headers);
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, (_, n) => send(n)))).map(reply => reply.status).sort();

describe('setting up', () => {
  const setUp = (fields = {}, headers = {}) =>
    s.guest.call(
      'POST',
      '/auth/setup',
      { code: SETUP_CODE, email: ' Boss@Example.com ', full_name: 'Sample Boss', password: PASSWORD, ...fields },
      headers,
    );

  test('needs the code and works once, a replay aside', async () => {
    s = await startServer({ passwordCost: undefined });
    expect((await setUp({ code: 'guess' })).body.fields).toHaveProperty('code');
    expect((await s.guest.ok('GET', '/health')).needs_setup).toBe(true);
    const { body } = await setUp({}, key('first'));
    expect(sessionSchema.parse(body).user).toMatchObject({ email: 'boss@example.com', role: 'admin' });
    expect(await s.guest.ok('GET', '/health')).toEqual({ server_id: body.server_id, needs_setup: false });
    const again = [
      await setUp(),
      await setUp({ password: 'another password' }, key('first')),
      await setUp({}, key('first')),
    ];
    expect(again.map(reply => reply.status)).toEqual([422, 422, 200]);
    const [user] = await s.store.db.selectFrom('users').selectAll().execute();
    expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  });

  test('makes one administrator of several at once', async () => {
    s = await startServer();
    expect(await statusesOf(3, n => setUp({ email: `boss${n}@example.com` }))).toEqual([200, 422, 422]);
  });

  test('stops guesses at the code', async () => {
    s = await startServer();
    expect(await statusesOf(12, n => setUp({ code: `guess ${n}` }))).toEqual([...Array(10).fill(422), 429, 429]);
    expect((await setUp()).status).toBe(429);
  });
});

describe('with a company', () => {
  beforeEach(async () => {
    s = await startCompany();
  });

  test('unknown, uninvited, disabled and mistyped accounts are refused alike', async () => {
    await invite();
    await s.admin.ok('PATCH', `/users/${s.billing.id}`, { active: false });
    const tries = [
      signIn('nobody@example.com'),
      signIn('a\0@example.com'),
      signIn('new@example.com'),
      signIn(s.billing.email),
      signIn(s.worker.email, 'wrong'),
    ];
    for (const { status, body } of await Promise.all(tries)) {
      expect([status, body]).toEqual([401, { code: 'unauthorized', message: 'Access not authorized' }]);
    }
    expect((await signIn(` ${s.worker.email.toUpperCase()} `)).status).toBe(200);
  });

  test("one person's wrong passwords stop only that person, for a while; right ones are never counted", async () => {
    expect(await statusesOf(40, () => signIn(s.worker.email))).toEqual(Array(40).fill(200));
    for (const email of [s.worker.email, 'nobody@example.com']) {
      expect(await statusesOf(12, () => signIn(email, 'wrong'))).toEqual([...Array(10).fill(401), 429, 429]);
    }
    expect([(await signIn(s.worker.email)).status, (await signIn(s.supervisor.email)).status]).toEqual([429, 200]);
    s.clock.now += 15 * MINUTE;
    expect((await signIn(s.worker.email)).status).toBe(200);
  });

  test('guessing across many accounts is stopped too', async () => {
    expect((await statusesOf(301, n => signIn(`guess${n}@example.com`))).slice(-2)).toEqual([401, 429]);
  });

  test('an access token expires, and the refresh token outlives lost replies and years', async () => {
    s.clock.now += 1000 * 24 * 60 * MINUTE;
    expect(await pullStatus(s.worker)).toBe(401);
    const renewed = [await refresh(s.worker), await refresh(s.worker)].map(reply => s.signedIn(reply.body));
    expect(await Promise.all(renewed.map(pullStatus))).toEqual([200, 200]);
  });

  test('a disable ends sessions for good', async () => {
    for (const [active, status] of [
      [false, 403],
      [true, 401],
    ]) {
      await s.admin.ok('PATCH', `/users/${s.worker.id}`, { active });
      expect([await pullStatus(s.worker), (await refresh(s.worker)).status]).toEqual([status, status]);
    }
  });

  test('signing out ends one device, which stays listed with what it had waiting', async () => {
    const device = { device_id: randomUUID(), device_name: 'Truck phone' };
    const listed = async () =>
      (await s.admin.ok('GET', '/devices')).devices.filter(({ name }) => name === 'Truck phone');
    const phone = await s.signIn(s.worker.email, device);
    await phone.ok('POST', '/auth/sign-out');
    expect([await pullStatus(phone), (await refresh(phone)).status, await pullStatus(s.worker)]).toEqual([
      401, 401, 200,
    ]);
    const again = await s.signIn(s.worker.email, device);
    expect(await listed()).toMatchObject([{ signed_in: true }]);
    await s.admin.ok('POST', `/devices/${(await listed())[0].id}/sign-out`);
    expect((await again.call('GET', '/sync/pull', undefined, { 'x-waiting-logs': '3' })).status).toBe(401);
    expect(await listed()).toMatchObject([
      { signed_in: false, waiting_count: 3, waiting_reported_at: expect.any(String) },
    ]);
  });

  test('changing a password needs the old one and ends the other sessions', async () => {
    const other = await s.signIn(s.worker.email);
    const change = current_password =>
      s.worker.call('POST', '/auth/change-password', { current_password, password: 'a newer password' }, key('change'));
    expect((await change('wrong')).body.fields).toHaveProperty('current_password');
    expect([(await change(PASSWORD)).status, (await change(PASSWORD)).status]).toEqual([200, 200]);
    expect([await pullStatus(s.worker), await pullStatus(other)]).toEqual([200, 401]);
    expect([(await signIn(s.worker.email)).status, (await signIn(s.worker.email, 'a newer password')).status]).toEqual([
      401, 200,
    ]);
  });

  test('an invitation works once, until it expires or is replaced', async () => {
    const first = await invite();
    expect(first).toMatchObject({
      mail: 'off',
      invite_url: `https://logs.example.com/app/invite?code=${first.invite_code}`,
    });
    const second = await s.admin.ok('POST', `/users/${first.id}/invite`);
    expect((await accept(first.invite_code)).status).toBe(422);
    expect((await accept(second.invite_code, 'too short')).body.fields).toHaveProperty('password');
    expect(await statusesOf(2, () => accept(` ${second.invite_code.toUpperCase()}`))).toEqual([200, 422]);
    const third = await s.admin.ok('POST', `/users/${first.id}/invite`);
    s.clock.now = Date.parse(third.invite_expires_at);
    expect((await accept(third.invite_code)).status).toBe(422);
  });

  test('a reset ends the sessions and the password at once, and its replay ends nothing', async () => {
    const reset = () => s.admin.ok('POST', `/users/${s.worker.id}/invite`, undefined, key('reset'));
    const { invite_code } = await reset();
    const oldWays = [
      await pullStatus(s.worker),
      (await refresh(s.worker)).status,
      (await signIn(s.worker.email)).status,
    ];
    expect(oldWays).toEqual([401, 401, 401]);
    const back = s.signedIn((await accept(invite_code, 'a newer password')).body);
    await reset();
    expect([await pullStatus(back), (await signIn(s.worker.email, 'a newer password')).status]).toEqual([200, 200]);
  });

  test('an administrator who resets their own password keeps it, and this session, until the code is used', async () => {
    const lostPhone = await s.signIn(s.admin.email);
    const { invite_code } = await s.admin.ok('POST', `/users/${s.admin.id}/invite`);
    const ways = async () => [
      await pullStatus(lostPhone),
      await pullStatus(s.admin),
      (await signIn(s.admin.email)).status,
    ];
    expect(await ways()).toEqual([401, 200, 200]);
    await accept(invite_code, 'a newer password');
    expect(await ways()).toEqual([401, 401, 401]);
  });

  test("an accepted invitation's lost reply can be asked for again", async () => {
    const { invite_code } = await invite();
    expect((await accept(invite_code, 'a newer password', key('reset'))).status).toBe(200);
    expect((await accept(invite_code, 'yet another password', key('reset'))).status).toBe(422);
    expect((await accept(invite_code, 'a newer password', key('reset'))).status).toBe(200);
  });

  test('a replayed invitation shows a working code, and never revives a replaced one', async () => {
    const first = await invite(key('invite'));
    expect(await invite(key('invite'))).toEqual(first);
    s.admin = s.signedIn((await refresh(s.admin)).body);
    const twin = await invite(key('invite'));
    expect([(await accept(twin.invite_code)).status, (await accept(first.invite_code)).status]).toEqual([200, 422]);
    await s.admin.ok('POST', `/users/${first.id}/invite`);
    expect((await accept((await invite(key('invite'))).invite_code)).status).toBe(422);
  });

  test('wrong invitation codes are limited without stopping a right one', async () => {
    expect((await statusesOf(21, n => accept(`guess${n}`))).slice(-2)).toEqual([422, 429]);
    expect((await accept((await invite()).invite_code)).status).toBe(200);
  });
});

test('no password, token or code is stored or logged', async () => {
  const kept = [];
  s = await startCompany({ logger: { stream: { write: line => kept.push(line) } } });
  const { invite_code } = await invite(key('invite'));
  await s.guest.call('GET', `/app/invite?code=${invite_code}`);
  expect(kept.join()).toContain('/app/invite');
  for (const table of TABLES) {
    kept.push(JSON.stringify(await s.store.db.selectFrom(table).selectAll().execute()));
  }
  const secrets = [PASSWORD, SETUP_CODE, invite_code, s.admin.session.access_token, s.admin.session.refresh_token];
  expect(secrets.filter(secret => kept.join().includes(secret))).toEqual([]);
});

describe('mail', () => {
  const listen = server =>
    new Promise(resolve =>
      server.listen(0, '127.0.0.1', () => resolve(`smtp://127.0.0.1:${(server.server ?? server).address().port}`)),
    );

  test('an invitation is mailed once', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: async (stream, { envelope }, done) => {
        const text = Buffer.concat(await stream.toArray())
          .toString()
          .replaceAll('=\r\n', '')
          .replaceAll('=3D', '=');
        mails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, text });
        done();
      },
    });
    s = await startCompany({ smtpUrl: `${await listen(smtp)}?from=office@example.com` });
    const replies = [await invite(key('invite')), await invite(key('invite'))];
    await new Promise(resolve => smtp.close(resolve));
    expect(replies.map(reply => reply.mail)).toEqual(['sent', 'sent']);
    expect(mails.filter(mail => mail.to === 'new@example.com')).toEqual([
      { from: 'office@example.com', to: 'new@example.com', text: expect.stringContaining(replies[0].invite_url) },
    ]);
  });

  test('a failed mail says so, and the code still works', async () => {
    const refusing = createServer(socket => socket.end('554 No service\r\n'));
    s = await startCompany({ smtpUrl: await listen(refusing) });
    const invited = await invite();
    refusing.close();
    expect([invited.mail, (await accept(invited.invite_code)).status]).toEqual(['failed', 200]);
  });
});
