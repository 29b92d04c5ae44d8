import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import Papa from 'papaparse';
import type { Crew } from './support/Crew';
import { expect, test } from './support/fixtures';

/** Monday to Sunday, across the start of daylight saving time in the United States. */
const WEEK = 'from=2026-03-02&to=2026-03-08';

const rowOf = (page: Page, person: { id: string }) => page.getByTestId(`production-row-${person.id}`);
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const inFront = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const paramsOf = (page: Page) => Object.fromEntries(new URL(page.url()).searchParams);

async function expectRow(row: Locator, logs: string, drilled: string, installed: string) {
  await expect(row.getByTestId('logs')).toHaveText(logs);
  await expect(row.getByTestId('drilled-ft')).toHaveText(drilled);
  await expect(row.getByTestId('installed-ft')).toHaveText(installed);
}

const feet = (drilled_ft: number, log_date = '2026-03-03', installed_ft = drilled_ft) => ({
  drilled_ft,
  installed_ft,
  log_date,
});

/** The worker has 300.1 + 200.2 + 420 (corrected from 400) on two orders; José has 50; the rest is not counted. */
async function seedWeek(crew: Crew) {
  const jose = await crew.admin.enrol('José Núñez', 'worker');
  const second = await crew.addOrder('WO-200', '=1+1', [crew.worker, jose, crew.supervisor]);
  await crew.addLog('approved', feet(300.1, '2026-03-02', 290));
  await crew.addLog('approved', { ...feet(200.2, '2026-03-08', 200), work_order_id: second.id });
  const corrected = await crew.addLog('approved', feet(400, '2026-03-08'));
  await crew.supervisor.correct(corrected, { drilled_ft: 420 }, 'Rod count was short');
  await crew.addLog('approved', { ...feet(50), work_order_id: second.id }, { author: jose });
  await crew.addLog('approved', feet(700, '2026-03-01'));
  await crew.addLog('approved', feet(900, '2026-03-09'));
  const submitted = await crew.addLog('submitted', feet(11));
  await crew.addLog('rejected', feet(22));
  await crew.addLog('archived', feet(33));
  return { jose, second, corrected, submitted };
}

test('two approved logs of 300 and 200 ft show as 500 ft for their worker', async ({ crew, openDevice }) => {
  await crew.addLog('approved', { drilled_ft: 300, installed_ft: 300 });
  await crew.addLog('approved', { drilled_ft: 200, installed_ft: 180 });
  const { page } = await openDevice(crew.supervisor);
  await page
    .getByRole('link', { name: 'Production' })
    .or(page.getByRole('tab', { name: 'Production' }))
    .click();
  await expectRow(rowOf(page, crew.worker), '2', '500', '480');
  for (const id of ['logs', 'drilled-ft', 'installed-ft']) {
    await expect(rowOf(page, crew.worker).getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByText('Your work orders and approvals')).toBeVisible();
  await button(page, 'By supervisor').click();
  await expectRow(rowOf(page, crew.supervisor), '2', '500', '480');
});

test('offline, a total opens level by level down to a corrected log, and each level adds up', async ({
  crew,
  openDevice,
}) => {
  const { corrected } = await seedWeek(crew);
  const phone = await openDevice(crew.supervisor);
  const { page } = phone;
  await phone.goto(`/production?${WEEK}`);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await phone.network.cut();
  await page.reload();
  await expect(page.getByText(/^Offline\. Last synced/)).toBeVisible();
  await expectRow(rowOf(page, crew.worker), '3', '920.3', '890');
  await expect(rowOf(page, crew.worker)).toHaveAccessibleName(/Days 2, Ft per day 460\.15, Change ft \+220\.3$/);
  await expect(page.getByTestId('total-drilled-ft')).toHaveText('970.3');

  await rowOf(page, crew.worker).click();
  await expect(inFront(page, 'breakdown-total')).toContainText('920.3 ft');
  await expect(inFront(page, 'breakdown-order')).toHaveText([/^WO-100.*2 logs720\.1690$/, /^WO-200.*1 log200\.2200$/]);
  await expect(inFront(page, 'breakdown-day')).toHaveText([
    /^Sun, Mar 8.*2 logs620\.2600$/,
    /^Mon, Mar 2.*1 log300\.1290$/,
  ]);
  await expect(inFront(page, 'production-log')).toHaveCount(3);

  await inFront(page, 'breakdown-day').first().click();
  await expect(inFront(page, 'breakdown-total')).toContainText('620.2 ft');
  await inFront(page, 'breakdown-order').first().click();
  await expect(inFront(page, 'production-log')).toHaveText([/420 ft drilled.*corrected.*Drilled ft: 400 → 420/]);
  await inFront(page, 'production-log').click();
  await expect(page).toHaveURL(new RegExp(`/logs/${corrected.id}`));
  await expect(page.getByText('Rod count was short')).toBeVisible();
});

test('the view lives in the URL, and a bad one gets a message', async ({ crew, openDevice }) => {
  const { jose, second } = await seedWeek(crew);
  const desk = await openDevice(crew.admin, { size: 'desk' });
  const { page } = desk;
  const people = page.getByTestId(/^production-row-/);
  await desk.goto(`/production?${WEEK}&by=worker`);
  await expect(page.getByText('All work orders')).toBeVisible();
  await expect(people).toHaveText([/^Test Worker/, /^José/]);
  await button(page, 'Sort by Name').click();
  await expect(people).toHaveText([/^José/, /^Test Worker/]);

  await page.getByRole('checkbox', { name: 'Count archived logs' }).click();
  await expectRow(rowOf(page, crew.worker), '4', '953.3', '923');
  await expect(page.getByTestId('beside-archived')).toHaveCount(0);
  await button(page, 'Filters').click();
  await page.getByLabel('Work order', { exact: true }).selectOption(second.id);
  await page.getByLabel('Supervisor', { exact: true }).selectOption(crew.supervisor.id);
  await button(page, 'Done').click();
  const chosen = {
    by: 'worker',
    sort: 'name',
    dir: 'asc',
    archived: 'true',
    order: second.id,
    supervisor: crew.supervisor.id,
  };
  expect(paramsOf(page)).toEqual({ ...chosen, from: '2026-03-02', to: '2026-03-08' });
  await page.reload();
  await expectRow(rowOf(page, crew.worker), '1', '200.2', '200');
  await button(page, /^Remove filter Work order/).click();
  await button(page, 'Next period').click();
  await expectRow(rowOf(page, crew.worker), '1', '900', '900');
  await expectRow(rowOf(page, jose), '0', '0', '0');
  expect(paramsOf(page)).toMatchObject({ from: '2026-03-09', to: '2026-03-15' });
  expect(paramsOf(page)).not.toHaveProperty('order');

  await button(page, /^Choose dates/).click();
  await page.getByLabel('To', { exact: true }).fill('2026-03-01');
  await expect(page.getByText('The start date is after the end date')).toBeVisible();
  await expect(people).toHaveCount(0);
  await page.getByLabel('From', { exact: true }).focus();
  await page.keyboard.type('03012026');
  await expectRow(rowOf(page, crew.worker), '1', '700', '700');

  for (const [query, message] of [
    ['?from=2026-02-30&to=2026-03-08', 'The start date is missing or is not a real day'],
    ['/detail?from=2026-03-02', 'The end date is missing or is not a real day'],
    [`?${WEEK}&worker=nobody`, 'It names a worker that this device does not know'],
    [`?${WEEK}&by=crew`, '“by” must be one of: worker, supervisor'],
  ]) {
    await desk.goto(`/production${query}`);
    await expect(page.getByText(message)).toBeVisible();
    await expect(people).toHaveCount(0);
  }
  await button(page, 'Show it without that').click();
  await expect(people).toHaveCount(2);
  await desk.goto('/production?from=0001-01-01&to=9999-12-31');
  await expect(page.getByTestId('total-drilled-ft')).toHaveText('2,570.3');
});

test('an approval waits beside the totals until it syncs, and others’ changes arrive by themselves', async ({
  crew,
  openDevice,
}) => {
  const { submitted } = await seedWeek(crew);
  const phone = await openDevice(crew.supervisor);
  const { page } = phone;
  await phone.goto(`/production?${WEEK}`);
  await expect(page.getByTestId('beside-rejected')).toContainText(/· 1 log\s*22 ft drilled/);
  await expect(page.getByTestId('beside-archived')).toContainText(/· 1 log\s*33 ft drilled/);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await phone.network.cut();
  await page.getByTestId('beside-submitted').click();
  await inFront(page, 'production-log').click();
  await button(page, 'Approve').click();
  await expect(page.getByText('approved (pending)').filter({ visible: true })).toBeVisible();

  await phone.goto(`/production?${WEEK}`);
  await expect(page.getByTestId('beside-approving')).toContainText(/· 1 log\s*11 ft drilled/);
  await expect(page.getByTestId('beside-submitted')).toHaveCount(0);
  await expectRow(rowOf(page, crew.worker), '3', '920.3', '890');
  await phone.network.restore();
  await expectRow(rowOf(page, crew.worker), '4', '931.3', '901');
  await expect(page.getByTestId('beside-approving')).toHaveCount(0);

  await phone.network.cut();
  await crew.admin.correct(await crew.admin.read(submitted.id), { drilled_ft: 12.05 }, 'Measured again');
  await phone.network.restore();
  await expectRow(rowOf(page, crew.worker), '4', '932.35', '901');
});

test('the screen says so while a first sync is incomplete', async ({ crew, openDevice }) => {
  await seedWeek(crew);
  const phone = await openDevice();
  phone.network.dropReplies(/sync/);
  await phone.signIn(crew.supervisor);
  await phone.goto(`/production?${WEEK}`);
  const warning = phone.page.getByText('has not finished its first sync, so these totals may be too low');
  await expect(warning).toBeVisible();
  await phone.network.cut();
  await phone.network.restore();
  await expectRow(rowOf(phone.page, crew.worker), '3', '920.3', '890');
  await expect(warning).toHaveCount(0);
});

test('offline, the exports hold what is on the screen', async ({ crew, openDevice }) => {
  await seedWeek(crew);
  const desk = await openDevice(crew.supervisor, { size: 'desk' });
  const { page } = desk;
  await desk.goto(`/production?${WEEK}&sort=name&dir=asc`);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await desk.network.cut();
  await button(page, 'Export').click();
  const download = async (name: string) => {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, `Download ${name}`).click()]);
    return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
  };
  const rowsOf = (bytes: Buffer) => Papa.parse<string[]>(bytes.toString().trim()).data.slice(1);

  const summary = await download('summary CSV');
  expect(summary.name).toBe('production_by-worker_2026-03-02_2026-03-08.csv');
  expect(rowsOf(summary.bytes).map(row => row.slice(0, 4))).toEqual([
    ['José Núñez', '1', '50', '50'],
    ['Test Worker', '3', '920.3', '890'],
    ['Total', '4', '970.3', '940'],
  ]);
  const logs = rowsOf((await download('logs CSV')).bytes);
  expect(logs.map(row => row[3]).sort()).toEqual(['200.2', '300.1', '420', '50']);
  expect(logs.flat()).toEqual(expect.arrayContaining(["'=1+1", 'Drilled ft: 400 → 420']));

  const report = await download('PDF report');
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(report.bytes) }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const text = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ')
    .replace(/\s+/g, ' ');
  expect(text).toMatch(/José Núñez 1 50 50 .*Test Worker 3 920\.3 890 .*Total 4 970\.3 940 .*Awaiting review 1 11 11/);
});

test('a worker has their own week and nobody else’s, and billing has no Production', async ({ crew, openDevice }) => {
  const other = await crew.admin.enrol('Other Worker', 'worker');
  await crew.admin.assign(crew.order, [crew.worker, other, crew.supervisor, crew.billing]);
  await crew.addLog('approved', { drilled_ft: 410.5 });
  await crew.addLog('approved', {}, { author: other });
  await crew.addLog('submitted', { drilled_ft: 399 });
  const phone = await openDevice(crew.worker);
  const week = phone.page.getByTestId('own-week');
  await expect(week).toContainText(/410\.5 ft.*1 approved log.*399 ft awaiting review/);
  await week.click();
  await expect(inFront(phone.page, 'production-log')).toHaveText([/410\.5 ft drilled/]);
  await phone.goto(`/production/detail?worker=${other.id}`);
  await expect(inFront(phone.page, 'production-log')).toHaveText([/410\.5 ft drilled/]);
  await expect(phone.page.getByText('Other Worker')).toHaveCount(0);

  const office = await openDevice(crew.billing, { size: 'desk' });
  for (const path of ['/production', '/production/detail']) {
    await office.goto(path);
    await expect(office.pendingCount).toBeVisible();
    await expect(office.page.getByText('Production')).toHaveCount(0);
  }
});
