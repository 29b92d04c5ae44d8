import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { seedCrew } from '../../../e2e/support/Crew';
import { Person } from '../demo/Person';
import type { ServeSettings } from '../settings';
import { chooseTls } from '../transport';
import { newServer, runCommand, scratchFolder, sqliteServer } from './support';

test('a new server prints a set-up link that works, and prints none once it is used', async () => {
  const server = await (await newServer({ SETUP_CODE: '', PUBLIC_URL: 'https://logs.example.com/' })).start();
  const [, code] = /https:\/\/logs\.example\.com\/app\/setup\?code=(\w{24})\n/.exec(server.output)!;
  await Person.enter(server.url, 'setup', { code, email: 'admin@example.com', full_name: 'Test Administrator' });
  expect(await server.stop('SIGTERM')).toBe(0);

  server.output = '';
  await server.start();
  expect(server.output).toContain('Open https://logs.example.com/app/\n');
  expect(server.output).not.toContain('setup');
});

test('the log is JSON lines with no secret, and the data is private to its owner', async () => {
  const server = await sqliteServer().start();
  const { worker } = await seedCrew(server.url);
  await fetch(`${server.url}/app/invitation?code=a-secret-code`);
  const modes = readdirSync(server.dataDir).map(file => statSync(join(server.dataDir, file)).mode % 0o1000);
  expect(modes).toEqual([0o600, 0o600, 0o600]);
  await server.stop();

  const lines = server.output
    .trim()
    .split('\n')
    .filter(line => !/^(Bore Log Field is|Create the first)/.test(line));
  expect(lines.map(line => JSON.parse(line))).toContainEqual(expect.objectContaining({ path: '/users', status: 200 }));
  for (const secret of [worker.password, worker.session.access_token, worker.session.refresh_token, 'a-secret-code']) {
    expect(server.output).not.toContain(secret);
  }
});

test.each([
  [['--port', 'eighty'], 'Use a number from 0 to 65535'],
  [['--public-url', 'logs.example.com'], 'like https://logs.example.com'],
  [['--database-url', 'mysql://me:hunter2@127.0.0.1/logs'], 'DATABASE_URL must start with postgres://'],
  [['--smtp-url', 'me:hunter2@127.0.0.1'], 'SMTP_URL must start with smtp://'],
  [['--tls-cert', __filename], 'Give both'],
  [['--tls-cert', __filename, '--tls-key', __filename], 'Cannot use --tls-cert'],
  [['--trust-proxy', 'nginx'], 'invalid IP address: nginx'],
  [['--data-dir', __filename], 'Cannot open'],
])('serve %j is refused in one line', async (flags, message) => {
  const { code, output } = await runCommand(sqliteServer(), 'serve', ...flags);
  expect(output).toContain(message);
  expect(output).toMatch(/^error: .*\n$/);
  expect(output).not.toContain('hunter2');
  expect(code).toBe(1);
});

test('a taken port is named', async () => {
  const { port } = new URL((await sqliteServer().start()).url);
  const { code, output } = await runCommand(sqliteServer(), 'serve', '--port', port);
  expect([code, output]).toEqual([1, expect.stringContaining(`Port ${port} is already in use`)]);
});

test('plain HTTP off loopback must be asked for by name', () => {
  const choose = (host: string, allowPlainHttp?: string | true) => () =>
    chooseTls({ host, allowPlainHttp } as ServeSettings);
  for (const host of ['0.0.0.0', '::', '', '192.0.2.1', '127.example.com']) {
    expect(choose(host)).toThrow('--allow-plain-http');
    expect(choose(host, 'false')).toThrow('--allow-plain-http');
    expect(choose(host, 'true')).not.toThrow();
    expect(choose(host, true)).not.toThrow();
  }
  for (const host of ['127.0.0.1', '127.0.0.2', '::1', 'localhost']) expect(choose(host)).not.toThrow();
});

test('with a certificate it serves HTTPS', async () => {
  const cwd = scratchFolder();
  const [TLS_CERT, TLS_KEY] = [join(cwd, 'cert.pem'), join(cwd, 'key.pem')];
  const subject = '-subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execSync(`openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem ${subject}`, {
    cwd,
    stdio: 'pipe',
  });
  const server = await sqliteServer({ TLS_CERT, TLS_KEY }).start();
  const [response] = await once(get(`${server.url}/health`, { ca: readFileSync(TLS_CERT) }), 'response');
  expect(response.resume().statusCode).toBe(200);
});

test.each([
  ['127.0.0.1', '192.0.2.7'],
  ['', '127.0.0.1'],
])('with TRUST_PROXY=%j a forwarded request comes from %s', async (TRUST_PROXY, ip) => {
  const server = await sqliteServer({ TRUST_PROXY }).start();
  await fetch(`${server.url}/health`, { headers: { 'x-forwarded-for': '192.0.2.7' } });
  await server.stop();
  expect(server.output).toContain(`"ip":"${ip}"`);
});

test('--help names each setting', async () => {
  const { output } = await runCommand(sqliteServer(), 'serve', '--help');
  for (const name of ['PORT', 'HOST', 'DATA_DIR', 'DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'SETUP_CODE']) {
    expect(output).toMatch(new RegExp(`env:\\s+${name}\\)`));
  }
});
