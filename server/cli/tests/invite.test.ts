import { readdirSync } from 'node:fs';
import { seedCrew } from '../../../e2e/support/Crew';
import { Person } from '../demo/Person';
import { newServer, runCommand, sqliteServer } from './support';

test('the only administrator gets back in by a link printed beside the running server', async () => {
  const server = await (await newServer({ PUBLIC_URL: 'https://logs.example.com' })).start();
  const { admin, billing } = await seedCrew(server.url);
  await admin.call('PATCH', `/users/${billing.id}`, { active: false });
  expect([
    await runCommand(server, 'invite', 'nobody@example.com'),
    await runCommand(server, 'invite', billing.email),
  ]).toEqual([
    { code: 1, output: 'error: No user has the e-mail address nobody@example.com\n' },
    { code: 1, output: 'error: No invitation was made: Enable this user before inviting them\n' },
  ]);

  const { output } = await runCommand(server, 'invite', ' Admin@Example.com');
  const [, code] = /\nhttps:\/\/logs\.example\.com\/app\/invite\?code=(\w+)\n$/.exec(output)!;
  await expect(admin.call('GET', '/devices')).rejects.toMatchObject({ status: 401 });
  const back = await Person.enter(server.url, 'accept-invite', { code, password: 'a newer password' });
  expect(back).toMatchObject({ id: admin.id, role: 'admin' });
});

test('a folder with no database is named, and left empty', async () => {
  const server = sqliteServer();
  expect((await runCommand(server, 'invite', 'admin@example.com')).output).toContain('There is no database at');
  expect(readdirSync(server.dataDir)).toEqual([]);
});
