import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const LOCKED = 'Waiting to sync — cannot delete';
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function typeNotes(page: Page, notes: string) {
  await page.getByLabel('Crew notes').fill(notes);
  await expect(page.getByText('Saved on this device').first()).toBeVisible();
}

test('acceptance 8: a draft with a pending item cannot be deleted until it has synced', async ({
  crew,
  openDevice,
}) => {
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  await expect(page.getByText('WO-100').first()).toBeVisible();
  await phone.network.cut();
  await button(page, 'New bore log').click();
  await typeNotes(page, 'Not yet synced');
  await button(page, 'Delete').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(LOCKED)).toBeVisible();
  await expect(sheet.getByText('When there is a connection')).toBeVisible();
  await expect(button(page, 'Delete draft')).toBeHidden();
  await phone.shots('delete-locked');

  await phone.network.restore();
  await expect(sheet.getByText('Delete this draft?')).toBeVisible();
  expect((await crew.onServer()).logs).toMatchObject([{ notes: 'Not yet synced' }]);
  await phone.shots('delete-unlocked');
  await button(page, 'Delete draft').click();
  await expect(page.getByText('No bore logs yet — tap New.')).toBeVisible();
  await expect.poll(async () => (await crew.onServer()).logs).toEqual([]);
});

test('a failed item still locks after a reload, and says why and when it goes next', async ({ crew, openDevice }) => {
  const log = await crew.addLog('draft');
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  await phone.goto(`/logs/${log.id}`);
  await expect(page.getByLabel('Crew notes')).toBeVisible();
  await phone.network.cut({ silently: true });
  await typeNotes(page, 'Six failures');
  await phone.goto('/sync');
  for (let tries = 1; tries <= 5; tries++) {
    await expect(page.getByText(new RegExp(`could not be reached. \\([${tries}-9] tr`))).toBeVisible();
    await expect(button(page, 'Retry now')).not.toHaveAttribute('aria-busy', 'true');
    await button(page, 'Retry now').click();
  }
  await expect(page.getByText('Failed, still retrying')).toBeVisible();
  await expect(page.getByText('In 30 minutes')).toBeVisible();
  await phone.shots('sync-failed');

  await phone.goto('/');
  await expect(page.getByRole('img', { name: LOCKED })).toBeVisible();
  await phone.goto(`/logs/${log.id}`);
  await button(page, 'Delete').click();
  await expect(page.getByText(LOCKED)).toBeVisible();
  await expect(page.getByText(/could not be reached/)).toBeVisible();
  await phone.network.restore();
  await button(page, 'Retry now').click();
  await expect(page.getByText('Delete this draft?')).toBeVisible();
  await button(page, 'Cancel').click();
  expect((await crew.onServer()).logs).toMatchObject([{ notes: 'Six failures' }]);
});

test('a synced draft is deleted offline, but survives if another device edited it meanwhile', async ({
  crew,
  openDevice,
}) => {
  const [gone, kept] = [await crew.addLog('draft'), await crew.addLog('draft')];
  const [phone, tablet] = [await openDevice(crew.worker), await openDevice(crew.worker)];
  await expect(phone.page.getByText('draft', { exact: true })).toHaveCount(2);
  await phone.network.cut();
  for (const { id } of [gone, kept]) {
    await phone.goto(`/logs/${id}`);
    await button(phone.page, 'Delete').click();
    await button(phone.page, 'Delete draft').click();
    await expect(phone.pendingCount).toBeVisible();
  }
  await expect(phone.pendingCount).toHaveText('2');

  await tablet.goto(`/logs/${kept.id}`);
  await typeNotes(tablet.page, 'Still wanted');
  await button(tablet.page, 'Back').click();
  await expect.poll(async () => (await crew.onServer()).logs.map(log => log.notes)).toContain('Still wanted');

  await phone.network.restore();
  await expect(phone.page.getByText('A draft was not deleted')).toBeVisible();
  await expect(phone.pendingCount).toHaveText('0');
  await phone.shots('delete-lost');
  expect((await crew.onServer()).logs).toMatchObject([{ id: kept.id, notes: 'Still wanted' }]);
  await tablet.goto('/');
  await expect(tablet.page.getByText('draft', { exact: true })).toHaveCount(1);
});

test('a log refused with 422 says what to fix, opens there, and is replaced by the fixed one', async ({
  crew,
  openDevice,
}) => {
  const log = await crew.addLog('draft');
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  await phone.goto(`/logs/${log.id}`);
  // The app and the server share their rules, so only a server with stricter ones would say this.
  await phone.context.route('**/sync/push', async route => {
    const health = await route.fetch({
      url: new URL('/health', route.request().url()).href,
      method: 'GET',
      postData: '',
      headers: {},
    });
    const error = {
      code: 'invalid',
      message: 'Too shallow',
      fields: { 'stations.1.depth_ft': 'Too shallow under a road' },
    };
    await route.fulfill({
      headers: { 'x-server-id': health.headers()['x-server-id'] },
      json: { outcomes: [{ status: 422, error }], records: [] },
    });
  });
  await button(page, 'Submit').click();
  await button(page, 'See what to fix').click();
  await expect(page.getByText('Row 2: Too shallow under a road')).toBeVisible();
  await phone.shots('sync-refused');
  await button(page, 'Fix this log').click();
  await expect(page.getByText('Too shallow under a road').filter({ visible: true }).last()).toBeInViewport();

  await phone.context.unroute('**/sync/push');
  await page.getByLabel('Depth 2', { exact: true }).fill('9');
  await button(page, 'Submit').click();
  await expect(phone.pendingCount).toHaveText('0');
  const fixed = await crew.worker.call<typeof log>('GET', `/bore-logs/${log.id}`);
  expect([fixed.status, fixed.stations[1].depth_ft]).toEqual(['submitted', 9]);
});
