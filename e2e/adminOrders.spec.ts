import type { PullPage } from '../src/domain/syncWire';
import { assign, button, confirm, expectErrorAt, field, fill, save, sheet, tap, text } from './support/consoleSteps';
import { expect, test } from './support/fixtures';

test('companies and divisions are created, renamed, deactivated and reactivated', async ({ crew, openDevice }) => {
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await tap(desk, /^Companies and divisions/, 'Add company', 'Save');
  await expectErrorAt(desk, 'Name', 'Name is required');
  await desk.page.keyboard.type('  Río <b>Drilling</b> ');
  await desk.page.keyboard.press('Enter');
  await expect(text(desk, 'No divisions yet')).toBeVisible();
  await tap(desk, 'Edit Río <b>Drilling</b>');
  await save(desk, { Name: 'Río Drilling' });
  for (const Name of ['East', 'Wst']) {
    await tap(desk, 'Add division');
    await save(desk, { Name });
  }
  await tap(desk, 'Edit Wst');
  await save(desk, { Name: 'West' });
  await confirm(desk, 'Deactivate', 'Deactivate East');
  const company = desk.page.url();

  const openOrderForm = async () => {
    await desk.goto('/admin/work-orders');
    await tap(desk, 'Add work order');
  };
  await openOrderForm();
  await fill(desk, { Company: 'Río Drilling' });
  await expect(field(desk, 'Division').getByRole('option')).toHaveText(['Choose a division', 'West']);

  await desk.page.goto(company);
  await confirm(desk, 'Reactivate', 'Reactivate East');
  await confirm(desk, 'Deactivate', 'Deactivate Río Drilling');
  await expect(text(desk, 'Deactivated')).toHaveCount(1);
  await openOrderForm();
  await expect(field(desk, 'Company').getByRole('option')).toHaveText(['Choose a company', 'Test Boring']);
});

test('a form keeps what was typed offline, asks before losing it, and a lost reply doubles nothing', async ({
  crew,
  openDevice,
}) => {
  const phone = await openDevice(crew.admin);
  await tap(phone, /^Companies and divisions/);
  await expect(text(phone, 'Test Boring')).toBeVisible();
  await phone.network.cut();
  await expect(text(phone, 'changes need a connection')).toBeVisible();
  await tap(phone, 'Add company');
  await fill(phone, { Name: 'Second Boring' });
  await expect(sheet(phone)).toContainText('No connection');
  await tap(phone, 'Save');
  await expect(sheet(phone)).toContainText('could not be reached');
  await phone.page.keyboard.press('Escape');
  await tap(phone, 'Keep editing');
  await phone.page.evaluate(() => history.back());
  await tap(phone, 'Keep editing');
  await expect(field(phone, 'Name')).toHaveValue('Second Boring');

  await phone.network.restore();
  phone.network.dropReplies(/^\/companies/);
  await tap(phone, 'Save');
  await expect.poll(() => phone.network.answered).toContain('POST /companies');
  await expect(sheet(phone)).toContainText('could not be reached');
  await phone.network.restore();
  await save(phone);
  const { companies } = await crew.admin.call<PullPage>('GET', '/sync/pull');
  expect(companies?.map(company => company.name).sort()).toEqual(['Second Boring', 'Test Boring']);

  await tap(phone, 'Add division');
  await fill(phone, { Name: 'Unwanted' });
  await tap(phone, 'Close', 'Discard');
  await expect(sheet(phone)).toHaveCount(0);
  await expect(text(phone, 'No divisions yet')).toBeVisible();
});

test('a work order is created, flagged until it has a supervisor, edited, closed and reopened', async ({
  crew,
  openDevice,
}) => {
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await expect(text(desk, '1 open')).toBeVisible();
  await tap(desk, /^Work orders/, 'Add work order', 'Save');
  await expectErrorAt(desk, 'Job name', 'Job name is required');
  await fill(desk, { Number: 'wo-100', 'Job name': 'Creek crossing' });
  await tap(desk, 'Save');
  await expectErrorAt(desk, 'Number', /already/);
  await save(desk, { Number: 'WO-101' });
  await assign(desk, 'Test Worker');
  await expect(text(desk, 'Nobody can review')).toBeVisible();
  await tap(desk, 'Back', 'Back', /^WO-101.*No supervisor/);

  await desk.page.getByRole('checkbox', { name: 'Test Billing' }).press('Space');
  await tap(desk, 'Back', 'Keep editing');
  await assign(desk, 'Test Supervisor', 'Test Worker');
  await expect(desk.page.getByRole('checkbox', { checked: true })).toHaveText([/Test Supervisor/, /Test Billing/]);
  await expect(text(desk, 'No supervisor')).toHaveCount(0);

  await tap(desk, 'Edit WO-101');
  await save(desk, { 'Job name': 'River crossing' });
  await confirm(desk, 'Close order');
  await expect(text(desk, /^Closed$/)).toBeVisible();
  await confirm(desk, 'Reopen order');
  await expect(button(desk, 'Close order')).toBeVisible();
  await expect(text(await openDevice(crew.supervisor), 'River crossing')).toBeVisible();
});

test('a long list is drawn in part and searched without accents or case', async ({ crew, openDevice }) => {
  for (let number = 200; number < 500; number++)
    await crew.addOrder(`WO-${number}`, number === 480 ? 'Cañón Road' : 'Drop', []);
  const phone = await openDevice(crew.admin);
  await expect(button(phone, 'Show more (300 work orders)')).toBeVisible();
  await tap(phone, /^Work orders/);
  const rows = phone.page.getByRole('button', { name: /^WO-/ });
  await expect(rows.first()).toContainText('WO-100');
  expect(await rows.count()).toBeLessThan(100);
  await field(phone, 'Search work orders').pressSequentially('road CANON');
  await expect(rows).toHaveText([/WO-480/]);
  await fill(phone, { 'Search work orders': 'nowhere' });
  await expect(text(phone, 'Nothing matches')).toBeVisible();
});

test('all logs are filtered by status and work order', async ({ crew, openDevice }) => {
  const other = await crew.addOrder('WO-200', 'Creek crossing');
  for (const status of ['draft', 'submitted', 'approved'] as const) await crew.addLog(status);
  const elsewhere = await crew.addLog('approved', { work_order_id: other.id });
  const desk = await openDevice(crew.admin, { size: 'desk' });
  const cards = desk.page.getByTestId('log-card');
  await tap(desk, /^All bore logs/);
  await expect(cards).toHaveCount(4);
  await tap(desk, 'Rejected');
  await expect(text(desk, 'Nothing matches')).toBeVisible();
  await tap(desk, 'Approved');
  await expect(desk.page).toHaveURL(/status=approved/);
  await desk.page.reload();
  await expect(cards).toHaveText([/approved/, /approved/]);
  await fill(desk, { 'Search by work order': 'creek' });
  await expect(cards).toHaveCount(1);
  await cards.click();
  await expect(desk.page).toHaveURL(new RegExp(elsewhere.id));
});

test('a console’s address leads anyone else home, and an unknown record says so', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.supervisor);
  await phone.goto('/admin/users');
  await expect(phone.pendingCount).toBeVisible();
  await expect(button(phone, 'Invite user')).toHaveCount(0);
  const desk = await openDevice(crew.admin);
  await desk.goto('/admin/work-orders/nothing');
  await expect(text(desk, 'Work order not found')).toBeVisible();
});
