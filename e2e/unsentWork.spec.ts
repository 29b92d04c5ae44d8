import type { Page } from '@playwright/test';
import type { Crew } from './support/Crew';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Leaves the device at Home with one edited and submitted log that the server has not heard of. */
async function submitOffline(phone: Device, crew: Crew) {
  const log = await crew.addLog('draft');
  await phone.goto('/');
  await expect(phone.page.getByText('draft', { exact: true })).toBeVisible();
  await phone.network.cut();
  await phone.goto(`/logs/${log.id}`);
  await phone.page.getByLabel('Crew notes').fill('Typed with no signal');
  await button(phone.page, 'Submit').click();
  await expect(phone.pendingCount).toHaveText('1');
  return log;
}

async function expectDeliveredOnce(crew: Crew, extra = {}) {
  await expect
    .poll(async () => (await crew.onServer()).logs)
    .toMatchObject([{ status: 'submitted', notes: 'Typed with no signal', ...extra }]);
  const [{ events }] = (await crew.onServer()).logs;
  expect(events.filter(event => event.action === 'submit')).toHaveLength(1);
}

async function signOut(page: Page) {
  await button(page, 'Account').click();
  await button(page, 'Sign out').click();
}

test('acceptance 9: a submit replayed after two lost replies makes one row', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await submitOffline(phone, crew);
  await phone.goto('/sync');
  await phone.shots('sync-offline');
  await phone.network.cut({ silently: true });
  await phone.context.setOffline(false);
  await expect(phone.page.getByText(/\(1 try\)/)).toBeVisible();
  await phone.network.restore();
  phone.network.dropReplies(/push/);
  for (const tries of [2, 3]) {
    await button(phone.page, 'Retry now').click();
    await expect(phone.page.getByText(new RegExp(`\\([${tries}-9] tries\\)`))).toBeVisible();
  }
  expect(phone.network.answered.filter(request => request === 'POST /sync/push').length).toBeGreaterThanOrEqual(2);
  await phone.network.restore();
  await button(phone.page, 'Retry now').click();
  await expect(phone.pendingCount).toHaveText('0');
  await expect(phone.page.getByText(/Last sync finished/)).toBeVisible();
  await expectDeliveredOnce(crew, { revision: 3 });
});

test('a reload mid-send leaves nothing sending, and delivers once', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await submitOffline(phone, crew);
  await phone.goto('/sync');
  await phone.network.cut({ silently: true });
  await phone.context.setOffline(false);
  await expect(phone.page.getByText(/\(1 try\)/)).toBeVisible();
  await phone.network.restore();
  phone.network.holdReplies(/push/);
  await button(phone.page, 'Retry now').click();
  await expect(phone.page.getByText('Sending', { exact: true })).toBeVisible();
  await phone.shots('sync-sending');

  await phone.network.cut();
  await phone.page.reload();
  await expect(phone.page.getByText('Saved on this device')).toBeVisible();
  await phone.network.restore();
  await expect(phone.pendingCount).toHaveText('0');
  await expectDeliveredOnce(crew);
});

test('unsent work asks the browser to keep it, and asks before the page closes', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await phone.context.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.documentElement.dataset.persist = 'asked'));
  });
  await submitOffline(phone, crew);
  await expect(phone.page.locator('html')).toHaveAttribute('data-persist', 'asked');
  const asked = phone.page.waitForEvent('dialog');
  await phone.page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(phone.pendingCount).toHaveText('1');
});

test('sign-out warns with the count; the next user sees and sends nothing; the owner gets it back', async ({
  crew,
  openDevice,
}) => {
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  await submitOffline(phone, crew);
  await signOut(page);
  await expect(page.getByRole('dialog')).toContainText(/1 log/);
  await expect(page.getByRole('dialog')).toContainText(/needs a connection/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sign out/ })
    .click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await phone.network.restore();
  await phone.signIn(crew.supervisor);
  await expect(page.getByText('WO-100').first()).toBeVisible();
  await expect(phone.pendingCount).toHaveText('0');
  expect((await crew.onServer()).logs).toMatchObject([{ status: 'draft', notes: null }]);
  await signOut(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sign out/ })
    .click();

  await phone.signIn(crew.worker);
  await expectDeliveredOnce(crew);
});

test('a log queued before its assignment ended arrives marked late', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await submitOffline(phone, crew);
  await crew.admin.assign(crew.order, [crew.supervisor]);
  await phone.network.restore();
  await expect(phone.page.getByText('No work orders assigned yet.')).toBeVisible();
  await expectDeliveredOnce(crew, { late: true });
});

test('an edit that loses a conflict is kept as a draft copy, and its author is told', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  const log = await submitOffline(phone, crew);
  await crew.worker.call('PUT', `/bore-logs/${log.id}`, { ...log, notes: 'From the tablet' });
  await phone.network.restore();
  await expect(phone.page.getByText('This log was changed somewhere else')).toBeVisible();
  await phone.shots('conflict-notice');
  await button(phone.page, 'Open your copy').click();
  await expect(phone.page.getByLabel('Crew notes')).toHaveValue('Typed with no signal');
  await expect
    .poll(async () => (await crew.onServer()).logs.map(({ notes }) => notes))
    .toEqual(['From the tablet', 'Typed with no signal']);
});

test('a disabled user is signed out, and an administrator on that device reads and sends in their logs', async ({
  crew,
  openDevice,
}) => {
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  const log = await submitOffline(phone, crew);
  await crew.admin.call('PATCH', `/users/${log.author_id}`, { active: false });
  await phone.network.restore();
  await expect(page.getByText('Access not authorized')).toBeVisible();
  await phone.shots('signed-out-by-server');

  const desk = await openDevice(crew.admin, { size: 'desk' });
  await expect(desk.page.getByRole('button', { name: /Test Worker.*1 (unsent )?log/s })).toBeVisible();

  await phone.signIn(crew.admin);
  await expect(page.getByText('1 log held on this device')).toBeVisible();
  await button(page, 'See held logs of Test Worker').click();
  await button(page, 'Show 3 stations').click();
  await expect(page.getByText('Typed with no signal')).toBeVisible();
  await expect(page.getByText('2+00 · depth 6.5 ft')).toBeVisible();
  await expect(page.getByRole('button', { name: /delete|discard/i })).toHaveCount(0);
  await phone.shots('held-work');
  await button(page, 'Send in 1 log').click();
  await expect(page.getByText('No logs are left to send in.')).toBeVisible();
  await expectDeliveredOnce(crew, { author_id: log.author_id });
  await phone.goto(`/logs/${log.id}`);
  await expect(page.getByText(/(Sent|Delivered).*Test Administrator/)).toBeVisible();
});
