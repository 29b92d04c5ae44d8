import { expect, test } from './support/fixtures';
test('after one visit the app starts with no network', async ({ crew, openDevice }) => {
  await crew.addLog('rejected');
  const phone = await openDevice(crew.worker);
  await expect(phone.page.getByText('WO-100').first()).toBeVisible();
  await phone.network.cut();
  await phone.goto('/');
  await expect(phone.page.getByText('WO-100').first()).toBeVisible();
  await phone.shots('shell-home');
  expect((await crew.onServer()).logs).toHaveLength(1);
});
