import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import type { BoreLog } from '../src/domain/boreLog';
import { logSheetHtml } from '../src/domain/print/logSheet';
import { crowdedSheet, sampleSheet, stationsOf } from '../src/domain/print/tests/sampleSheet';
import { pdfText, readPdf } from '../tests/support/readPdf';
import type { Crew } from './support/Crew';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), bytes: new Uint8Array(readFileSync(await file.path())) };
}

/** Has an administrator's browser make the PDF that a log approved through the API lacks. */
async function regenerate({ page }: Device, crew: Crew, log: BoreLog) {
  const before = (await crew.onServer()).pdfs.length;
  await page.goto(`/app/archive/${log.work_order_id}`);
  const card = page.getByTestId('archive-log').filter({ hasText: `${log.drilled_ft} ft drilled` });
  await card.getByRole('button', { name: 'Regenerate PDF' }).click();
  await expect.poll(async () => (await crew.onServer()).pdfs.length, { timeout: 60_000 }).toBe(before + 1);
  await expect(card.getByRole('button', { name: 'Regenerate PDF' })).toBeVisible();
}

async function expectDrawn(page: Page, words: string) {
  await expect(page.getByRole('document', { name: /^PDF/ })).toContainText(words);
  await expect(page.getByRole('region', { name: 'Page 1' }).locator('canvas')).toBeVisible();
}

test('billing sees only approved logs of its own work order, and their PDFs open, offline too', async ({
  crew,
  openDevice,
}) => {
  const other = await crew.addOrder('WO-200', 'Not billed here', [crew.worker, crew.supervisor]);
  const log = await crew.addLog('approved', { drilled_ft: 410 });
  const hidden = await crew.addLog('approved', { work_order_id: other.id });
  for (const status of ['draft', 'submitted', 'rejected', 'archived'] as const) await crew.addLog(status);
  await regenerate(await openDevice(crew.admin, { size: 'desk' }), crew, log);

  const phone = await openDevice(crew.billing);
  const { page } = phone;
  await phone.goto('/archive');
  await expect(button(page, /^Test Boring/)).toContainText('1 log · 410 ft drilled · 400 ft installed');
  await expect(page.getByText('WO-200')).toHaveCount(0);
  await expect(button(page, 'Archived logs')).toHaveCount(0);
  await button(page, /^WO-100/).click();
  await expect(page.getByTestId('archive-log')).toHaveCount(1);
  await expect(button(page, 'Regenerate PDF')).toHaveCount(0);

  await phone.network.cut();
  await button(page, 'View PDF version 1, current').click();
  await expect(page.getByText('needs a connection the first time')).toBeVisible();
  await phone.network.restore();
  await button(page, 'Try again').click();
  await expectDrawn(page, '410 ft');

  await phone.network.cut();
  await page.reload();
  await expectDrawn(page, '410 ft');
  const file = await download(page, 'Download PDF');
  expect(file.name).toBe(`WO-100_${log.log_date}_v1_0+00-to-4+00.pdf`);
  expect(pdfText(file.bytes)).toMatch(/APPROVED Version 1.*Test Worker/);

  await phone.goto(`/archive/${other.id}`);
  await expect(page.getByText('not in your archive')).toBeVisible();
  await phone.goto(`/logs/${hidden.id}/pdf`);
  await expect(page.getByText('This PDF is not available')).toBeVisible();
});

test('a regenerated PDF joins the first, and the zip holds the current ones with a CSV', async ({
  crew,
  openDevice,
}) => {
  const log = await crew.addLog('approved', { drilled_ft: 410 });
  await crew.addLog('approved', { drilled_ft: 430 });
  const desk = await openDevice(crew.admin, { size: 'desk' });
  const { page } = desk;
  await regenerate(desk, crew, log);

  await desk.network.cut();
  const card = page.getByTestId('archive-log').filter({ hasText: '410 ft drilled' });
  await card.getByRole('button', { name: 'Regenerate PDF' }).click();
  await expect(card).toContainText('A new PDF is waiting to upload');
  await desk.network.restore();
  await expect(card.getByTestId('pdf-row')).toHaveText([/current/, /^(?!.*current)/]);
  await expect(page.getByText('The PDF of version 1 has not arrived yet')).toHaveCount(1);

  const zip = await download(page, 'Download PDFs and CSV');
  await expect(page.getByText('The CSV marks 1 log whose PDF has not arrived')).toBeVisible();
  const files = unzipSync(zip.bytes);
  const pdfName = `WO-100_${log.log_date}_v1_0+00-to-4+00.pdf`;
  expect(Object.keys(files)).toEqual(['WO-100_approved-logs.csv', pdfName]);
  expect(files[pdfName]).toEqual((await download(page, 'Download PDF version 1, current')).bytes);
  const csv = strFromU8(files['WO-100_approved-logs.csv']);
  expect(csv).toMatch(/,410,400,1\.25,HDPE,2,approved,1,.*\.pdf,/);
  expect(csv).toMatch(/,430,400,.*,Not arrived yet,/);
});

test('the tree is searched, folded and filtered by period, and an administrator reaches archived logs', async ({
  crew,
  openDevice,
}) => {
  const other = await crew.addOrder('WO-200', 'Peña Road duct');
  await crew.addLog('approved');
  await crew.addLog('approved', { work_order_id: other.id });
  await crew.addLog('archived', { drilled_ft: 450 });
  const desk = await openDevice(crew.admin, { size: 'desk' });
  const { page } = desk;
  const orders = button(page, /^WO-/);
  await desk.goto('/archive');
  await expect(orders).toHaveCount(2);
  await button(page, /^North/).press('Enter');
  await expect(orders).toHaveCount(0);
  await page.getByLabel('Search the archive').fill('pena');
  await expect(orders).toHaveText([/WO-200/]);
  await page.getByLabel('Search the archive').fill('');

  await button(page, 'Choose a period').click();
  await page.getByLabel('Last day').fill('2020-01-31');
  await expect(page.getByText('No approved logs match.')).toBeVisible();
  await page.getByLabel('First day').fill('2020-02-01');
  await expect(page.getByRole('alert')).toHaveText('The last day is before the first');
  await page.getByLabel('Last day').fill('');
  await expect(orders).toHaveCount(2);

  await button(page, 'Archived logs').click();
  await expect(orders).toHaveCount(1);
  await orders.click();
  await expect(page.getByTestId('archive-log')).toHaveText([/450 ft drilled/]);
  await expect(page).toHaveURL(/from=2020-02-01/);
});

test('a preview of 500 stations is made offline, and marked as not approved', async ({ crew, openDevice }) => {
  const log = await crew.addLog('submitted', { stations: stationsOf(500) as BoreLog['stations'] });
  const phone = await openDevice(crew.supervisor);
  await expect(phone.page.getByText('WO-100').first()).toBeVisible();
  await phone.network.cut();
  await phone.goto(`/logs/${log.id}/pdf`);
  await expectDrawn(phone.page, 'NOT APPROVED');
  await expect(phone.page.getByRole('region', { name: /^Page/ }).last()).toContainText('249+50');
});

// Chromium's own printing is the nearest thing here to a phone's web view.
test('a web view prints the layout on the same pages as it numbers', async ({ page }) => {
  for (const sheet of [sampleSheet(), sampleSheet({ stations: stationsOf(500) }), crowdedSheet()]) {
    await page.setContent(logSheetHtml(sheet));
    const pages = readPdf(await page.pdf({ preferCSSPageSize: true }));
    pages.forEach(({ text, right }, index) => {
      expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(right).toBeLessThanOrEqual(576);
    });
  }
});
