import { REJECT_REASON } from './support/Crew';
import { expect, test } from './support/fixtures';
import { Lists } from './support/Lists';

const NO_ORDERS = 'No work orders assigned yet.';
const NO_LOGS = 'No bore logs yet — tap New.';

test('Home calls itself empty only once the first sync has finished', async ({ crew, openDevice }) => {
  const phone = await openDevice();
  phone.network.holdReplies(/pull/);
  await phone.signIn(await crew.admin.enrol('New Hand', 'worker'));
  const home = new Lists(phone.page);
  await expect(home.text('Still downloading')).toBeVisible();
  await expect(home.text(NO_ORDERS)).toBeHidden();
  await expect(home.text(NO_LOGS)).toBeHidden();
  await phone.network.restore();
  await expect(home.text(NO_ORDERS)).toBeVisible();
  await expect(home.text(NO_LOGS)).toBeVisible();
});

test('Home groups my own logs with what needs me first, and stays short', async ({ crew, openDevice }) => {
  const other = await crew.admin.enrol('Other Hand', 'worker');
  await crew.admin.assign(crew.order, [other, crew.worker, crew.supervisor]);
  await crew.addLog('submitted', {}, { author: other });
  for (let count = 1; count <= 35; count++) {
    await crew.addLog('approved', { drilled_ft: 400 + count, log_date: `${1990 + count}-01-01` });
  }
  for (const status of ['submitted', 'draft', 'rejected'] as const) {
    await crew.addLog(status);
  }
  for (const job of ['Elm', 'Oak', 'Cañón <b>&', 'Ash']) {
    await crew.addOrder(`WO-${job[0]}`, `${job} Road`);
  }
  const { page } = await openDevice(crew.worker);
  const home = new Lists(page);
  await expect(home.cards.getByTestId('log-marks')).toHaveText([
    'rejected',
    'draft',
    'submitted',
    'approved',
    'approved',
    'approved',
  ]);
  await expect(home.cards.first()).toContainText(REJECT_REASON);
  await expect(page.getByRole('button', { name: /^WO-\w+ [^·]+$/ })).toHaveText([/^WO-100/, /^WO-A/, /^WO-C/]);

  await home.button('See all: Approved').click();
  await expect(home.cards.first()).toContainText('435 ft');
  await expect(async () => {
    await home.cards.last().scrollIntoViewIfNeeded();
    await expect(home.cards.last()).toContainText('401 ft', { timeout: 500 });
  }).toPass();
  await home.button('Back').click();

  await home.button('See all: Work orders').click();
  await home.field('Search by number or job').fill('canon');
  await page.getByRole('button', { name: 'Cañón <b>& Road' }).click();
  await expect(home.text(NO_LOGS)).toBeVisible();
});

test('a work order shows its crew, and totals that keep unapproved footage apart', async ({ crew, openDevice }) => {
  await crew.addLog('approved', { drilled_ft: 300.1, installed_ft: 300 });
  await crew.addLog('approved', { drilled_ft: 200.2, installed_ft: 190 });
  await crew.addLog('submitted', { drilled_ft: 70, installed_ft: 60 });
  await crew.addLog('archived', { drilled_ft: 9, installed_ft: 8 });
  await crew.addLog('rejected');
  await crew.addLog('approved', { work_order_id: (await crew.addOrder('WO-200', 'Elsewhere')).id });
  const { page } = await openDevice(crew.worker);
  const order = new Lists(page);
  await page.getByRole('button', { name: 'WO-100 Main Street fiber' }).click();
  const totals = page.getByTestId('order-totals');
  await expect(totals).toContainText('Totals of 2 approved logsDrilled500.3 ftInstalled490 ft');
  await expect(totals).toContainText('Awaiting review, not counted above1 log · 70 ft drilled · 60 ft installed');
  await expect(totals).toContainText('Archived, not counted above1 log · 9 ft drilled · 8 ft installed');
  for (const name of ['Test Boring', 'North', 'Test Worker', 'Test Supervisor', 'Test Billing']) {
    await expect(order.text(name)).toBeVisible();
  }
  await expect(order.cards).toHaveCount(5);

  await order.doubleTap('New bore log');
  await expect(order.text('This log was started from it.')).toBeVisible();
  await order.button('Back').click();
  await expect(totals).toBeVisible();
});

test('a closed or unknown work order offers no new log', async ({ crew, openDevice }) => {
  await crew.addLog('approved');
  await crew.admin.call('PATCH', `/work-orders/${crew.order.id}`, { status: 'closed' });
  const phone = await openDevice(crew.worker);
  const home = new Lists(phone.page);
  await expect(home.cards).toHaveCount(1);
  await expect(home.text('Next bore')).toBeHidden();
  await phone.page.getByRole('button', { name: 'WO-100 Main Street fiber closed' }).click();
  await expect(home.text('This work order is closed.')).toBeVisible();
  await expect(home.button('New bore log')).toBeHidden();
  await phone.goto('/work-orders/unknown');
  await expect(home.text('Work order not found')).toBeVisible();
});

test('billing gets its orders, their approved logs and the archive, and cannot start a log', async ({
  crew,
  openDevice,
}) => {
  await crew.addLog('approved');
  await crew.addLog('submitted');
  const { page } = await openDevice(crew.billing);
  const home = new Lists(page);
  await expect(home.text('WO-100')).toBeVisible();
  await expect(home.button('New bore log')).toBeHidden();
  await home.text('WO-100').click();
  await expect(home.cards.getByTestId('log-marks')).toHaveText(['approved']);
  await expect(home.button('New bore log')).toBeHidden();
  await home.button('Back').click();
  await home.text('Records archive').click();
  await expect(page).toHaveURL(/\/app\/archive$/);
});

test('an old work order is on Home as soon as it is assigned', async ({ crew, openDevice }) => {
  const old = await crew.addOrder('WO-1', 'Old Mill Road', []);
  for (const number of ['WO-2', 'WO-3', 'WO-4']) {
    await crew.addOrder(number, 'Newer job');
  }
  const phone = await openDevice(crew.worker);
  const orders = phone.page.getByRole('button', { name: /^WO-\w+ [^·]+$/ });
  await expect(orders).toHaveText([/^WO-4/, /^WO-3/, /^WO-2/]);
  await crew.admin.assign(old, [crew.worker]);
  await phone.goto();
  await expect(orders).toHaveText([/^WO-1Old/, /^WO-4/, /^WO-3/]);
});
