import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text as readAll } from 'node:stream/consumers';
import {
  accept,
  button,
  confirm,
  expectErrorAt,
  fill,
  invite,
  save,
  sheet,
  takeInvitation,
  tap,
  text,
} from './support/consoleSteps';
import { expect, test } from './support/fixtures';

const { SMTPServer } = createRequire(__filename)('smtp-server');

test('an invitation is shown to copy, also after a lost reply, and a taken address is refused', async ({
  crew,
  openDevice,
}) => {
  const desk = await openDevice(crew.admin, { size: 'desk', permissions: ['clipboard-read', 'clipboard-write'] });
  await tap(desk, /^Users/);
  await invite(desk, 'New Hand', 'no address', 'Supervisor');
  await expectErrorAt(desk, 'E-mail', 'Enter an e-mail address');
  await fill(desk, { 'E-mail': ` ${crew.worker.email.toUpperCase()}` });
  await tap(desk, 'Invite');
  await expectErrorAt(desk, 'E-mail', 'Someone already has this e-mail address');

  await fill(desk, { 'E-mail': 'new@example.com', Division: 'Test Boring · North' });
  desk.network.dropReplies(/^\/users/);
  await tap(desk, 'Invite');
  await expect(sheet(desk)).toContainText('could not be reached');
  await desk.network.restore();
  await tap(desk, 'Invite', 'Copy link');
  await expect(sheet(desk)).toContainText('This server sends no e-mail');
  await expect(button(desk, 'Link copied')).toBeVisible();
  const copied = await desk.page.evaluate(() => navigator.clipboard.readText());
  const path = await takeInvitation(desk);
  expect(copied).toBe(`${crew.admin.serverUrl}/app${path}`);

  await tap(desk, /^New Hand/);
  await expect(text(desk, 'Test Boring · North')).toBeVisible();
  await expect(text(desk, 'Has not signed in yet')).toBeVisible();
  const phone = await openDevice();
  await accept(phone, path);
  await expect(phone.page.getByRole('tab', { name: 'Review' })).toBeVisible();
});

test('an invitation says whether its e-mail was sent', async ({ server, crew, openDevice }) => {
  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }: { address: string }, _: unknown, done: (error?: Error) => void) =>
      done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
    onData: async (mail: NodeJS.ReadableStream, _: unknown, done: () => void) => {
      received.push(await readAll(mail));
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  await server.stop();
  server.settings.SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  await server.start();

  const desk = await openDevice(crew.admin, { size: 'desk' });
  await tap(desk, /^Users/);
  await invite(desk, 'New Hand', 'new@example.com', 'Worker');
  await expect(sheet(desk)).toContainText('E-mail sent');
  const code = await desk.page.getByTestId('invitation-code').innerText();
  expect(received.map(mail => mail.replaceAll('=\r\n', ''))).toEqual([expect.stringContaining(code)]);
  await takeInvitation(desk);
  await invite(desk, 'No Mailbox', 'bounce@example.com', 'Worker');
  await expect(sheet(desk)).toContainText('The e-mail could not be sent');
  await accept(await openDevice(), await takeInvitation(desk));
  smtp.close();
});

test('the last administrator cannot be disabled or demoted, but one of two can step down', async ({
  crew,
  openDevice,
}) => {
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await tap(desk, /^Users/, /^Test Administrator/, 'Disable');
  await sheet(desk).getByRole('button', { name: 'Disable' }).click();
  await expect(sheet(desk)).toContainText('The last active administrator cannot');
  await tap(desk, 'Close', 'Edit Test Administrator');
  await fill(desk, { Role: 'Billing' });
  await tap(desk, 'Save');
  await expectErrorAt(desk, 'Role', 'The last active administrator cannot');

  await crew.admin.enrol('Second Admin', 'admin');
  await save(desk);
  await expect(button(desk, /^Records archive/)).toBeVisible();
});

test('a new role reaches the person’s device, and takes their work orders away', async ({ crew, openDevice }) => {
  await crew.addLog('submitted');
  const phone = await openDevice(crew.supervisor);
  await expect(text(phone, crew.order.number)).toBeVisible();
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await tap(desk, /^Users/, /^Test Supervisor/, 'Edit Test Supervisor');
  await fill(desk, { Role: 'Worker', Division: 'No division' });
  await expect(sheet(desk)).toContainText('takes this person off all their work orders');
  await save(desk);
  await expect(text(desk, 'No division')).toBeVisible();

  await phone.page.getByRole('tab', { name: 'Review' }).click();
  await expect(text(phone, 'No work orders assigned yet.')).toBeVisible();
  await expect(phone.page.getByRole('tab', { name: 'Review' })).toHaveCount(0);
  await tap(desk, 'Back', 'Back');
  await expect(button(desk, /^WO-100.*No supervisor/)).toBeVisible();
});

test('a device is signed out from the console', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await expect(text(phone, crew.order.number)).toBeVisible();
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await tap(desk, /^Users/, /^Test Worker/);
  const card = desk.page.getByTestId('device').filter({ hasText: 'Browser' });
  await expect(card).toContainText('Last sync');
  await confirm(desk, 'Sign out', 'Sign out Browser');
  await expect(card).toContainText('Signed out');

  await phone.goto();
  await expect(text(phone, 'The server ended your session')).toBeVisible();
  await phone.signIn(crew.worker);
});

test('a disabled person’s unsent work is flagged, and arrives once they are enabled', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await expect(text(phone, crew.order.number)).toBeVisible();
  await phone.network.cut();
  await tap(phone, 'New bore log');
  await fill(phone, { 'Crew notes': 'Rock at the creek' });
  await tap(phone, 'Back');
  await expect(phone.pendingCount).toHaveText('1');

  const desk = await openDevice(crew.admin, { size: 'desk' });
  await tap(desk, /^Users/, /^Test Worker/);
  await confirm(desk, 'Disable');
  await phone.network.restore();
  await expect(text(phone, 'Access not authorized')).toBeVisible();
  await tap(desk, 'Back', 'Back', /^Test Worker.*As reported.*Disabled.*1 unsent log/);
  await expect(text(desk, '1 log waiting')).toBeVisible();

  await confirm(desk, 'Enable');
  await phone.signIn(crew.worker);
  await expect(phone.pendingCount).toHaveText('0');
  await tap(desk, 'Back');
  await expect(text(desk, 'Needs attention')).toHaveCount(0);
  expect((await crew.onServer()).logs).toHaveLength(1);
});
