import { readFileSync } from 'node:fs';
import { pdfText } from '../tests/support/readPdf';
import { Editor } from './support/Editor';
import { accept, assign, fill, invite, save, takeInvitation, tap, text } from './support/consoleSteps';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import type { ServerProcess } from './support/ServerProcess';

/** Follows the printed link and the guide on Home. Returns each role's invitation. */
async function setUpByTheGuide(desk: Device, server: ServerProcess, roles: string[]) {
  await expect.poll(() => server.output).toContain('/app/setup?code=');
  await desk.goto(/\/setup\?code=\S+/.exec(server.output)![0]);
  await fill(desk, { Name: 'First Admin', 'E-mail': 'first@example.com', 'New password': 'a long password' });
  await tap(desk, 'Create administrator', 'Add company');
  await save(desk, { Name: 'Test Boring' });
  await tap(desk, 'Add division');
  await save(desk, { Name: 'North' });
  await expect(desk.page.getByRole('img', { name: /Step \d, done/ })).toHaveCount(2);

  await tap(desk, 'Invite people');
  const invitations: Record<string, string> = {};
  for (const role of roles) {
    await invite(desk, `Test ${role}`, `${role}@example.com`, role);
    invitations[role] = await takeInvitation(desk);
  }
  await tap(desk, 'Back', 'Set up a work order');
  await save(desk, { Number: 'WO-1', 'Job name': 'Main Street fiber' });
  await assign(desk, ...roles.map(role => `Test ${role}`));
  await tap(desk, 'Back');
  await expect(text(desk, '1 open')).toBeVisible();
  await expect(text(desk, 'Get ready for the first bore')).toHaveCount(0);
  return invitations;
}

test('acceptance 2: a work order set up on an empty server is on its worker’s Home', async ({ server, openDevice }) => {
  const invitations = await setUpByTheGuide(await openDevice(), server, ['Worker']);
  const phone = await openDevice();
  await accept(phone, invitations.Worker!);
  await expect(text(phone, 'WO-1')).toBeVisible();
  await expect(text(phone, 'Main Street fiber')).toBeVisible();
});

test('from an empty server to billing’s downloaded PDF, by the screens alone', async ({ server, openDevice }) => {
  test.slow();
  const invitations = await setUpByTheGuide(await openDevice(undefined, { size: 'desk' }), server, [
    'Worker',
    'Supervisor',
    'Billing',
  ]);

  const phone = await openDevice();
  await accept(phone, invitations.Worker!);
  await expect(text(phone, 'WO-1')).toBeVisible();
  const editor = await Editor.startNew(phone.page);
  await editor.typeBore([3, 4.5, 4]);
  await editor.fillConduitAndFootage('105');
  await tap(phone, 'Submit');
  await expect(text(phone, /^submitted$/)).toBeVisible();

  const truck = await openDevice();
  await accept(truck, invitations.Supervisor!);
  await truck.page.getByRole('tab', { name: 'Review' }).click();
  await truck.page.getByTestId('log-card').filter({ visible: true }).click();
  await tap(truck, 'Approve');
  await expect.poll(() => truck.network.answered.join(), { timeout: 60_000 }).toMatch(/PUT \S+\/pdfs/);

  const office = await openDevice(undefined, { size: 'desk' });
  await accept(office, invitations.Billing!);
  await office.page.getByRole('tab', { name: 'Archive' }).click();
  await tap(office, /^WO-1.*1 log/);
  const [file] = await Promise.all([office.page.waitForEvent('download'), tap(office, /^Download PDF version 1/)]);
  const printed = await pdfText(new Uint8Array(readFileSync(await file.path())));
  for (const words of ['Test Boring', 'WO-1', 'Main Street fiber', '105 ft', 'Test Worker', 'Test Supervisor']) {
    expect(printed).toContain(words);
  }
});
