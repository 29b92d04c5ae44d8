import { fill, tap, text } from './support/consoleSteps';
import type { Device } from './support/Device';
import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';

/** Starts a reload, and answers the browser's question with Stay. */
async function refuseReload({ page }: Device) {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
}

test('a reject reason and a correction are not lost without a question', async ({ crew, openDevice }) => {
  const log = await crew.addLog('submitted');
  const phone = await openDevice(crew.supervisor);
  const editor = new Editor(phone.page);
  await tap(phone, '1 log awaits review');
  await phone.page.getByTestId('log-card').click();
  await tap(phone, 'Reject');
  await fill(phone, { Reason: 'Depths are missing' });
  await refuseReload(phone);
  await phone.page.goBack();
  await tap(phone, 'Keep editing');
  await expect(editor.field('Reason')).toHaveValue('Depths are missing');
  await tap(phone, 'Close', 'Correct');
  await expect(phone.page).toHaveURL(new RegExp(`${log.id}/correct`));
  await fill(phone, { 'Drilled ft': '420' });
  await refuseReload(phone);
  await expect(editor.field('Drilled ft')).toHaveValue('420');
});

test('a console form asks before a reload, and a link to this computer is flagged', async ({ crew, openDevice }) => {
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await desk.goto('/admin/users');
  await tap(desk, 'Invite user');
  await fill(desk, { Name: 'New Hand', 'E-mail': 'hand@example.com' });
  await refuseReload(desk);
  await tap(desk, 'Invite');
  await expect(text(desk, 'This link opens only on the server’s own computer')).toBeVisible();
});

test('a save that fails is shown, holds the screen, and succeeds once there is room', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await expect(text(phone, 'WO-100')).toBeVisible();
  const editor = await Editor.startNew(phone.page);
  const storage = phone.page.workers().find(worker => worker.url().includes('sqlite'))!;
  await storage.evaluate(`{
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.makeRoom = () => void (prototype.write = write);
    prototype.write = () => { throw new DOMException('No space left', 'QuotaExceededError'); };
    undefined;
  }`);
  await editor.field('Crew notes').fill('Rock at 2+00');
  await expect(editor.text('Your last changes are not saved')).toBeVisible();
  await expect(editor.text('may be full. Free some space')).toBeVisible();
  await refuseReload(phone);
  await tap(phone, 'Back');
  await expect(editor.text('Leave without saving?')).toBeVisible();
  await tap(phone, 'Cancel');
  await storage.evaluate('makeRoom()');
  await editor.saved();
  await tap(phone, 'Back');
  await expect.poll(async () => (await crew.onServer()).logs).toMatchObject([{ notes: 'Rock at 2+00' }]);
});
