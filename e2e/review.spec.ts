import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';
import { Lists } from './support/Lists';

const REASON = 'José Núñez says <b>& depth at 2+00 is wrong';

test('acceptance 4: a log submitted offline reaches the review queue once', async ({ crew, openDevice }) => {
  const truck = new Lists((await openDevice(crew.supervisor)).page);
  await truck.tab('Review');
  await expect(truck.text('Nothing to review.')).toBeVisible();

  const phone = await openDevice(crew.worker);
  const home = new Lists(phone.page);
  await expect(home.text('WO-100')).toBeVisible();
  await phone.network.cut();
  const editor = await Editor.startNew(phone.page);
  await editor.typeBore([3, 6, 4]);
  await editor.fillConduitAndFootage('100');
  await editor.button('Submit').click();
  await expect(home.cards.getByTestId('log-marks')).toHaveText(['submitted (pending)']);
  await expect(home.locks).toHaveCount(1);
  await expect(phone.pendingCount).toHaveText('1');

  await phone.network.restore();
  await expect(phone.pendingCount).toHaveText('0', { timeout: 60_000 });
  await expect(home.cards.getByTestId('log-marks')).toHaveText(['submitted']);
  await expect(home.locks).toHaveCount(0);

  await truck.tab('Home');
  await truck.button('1 log awaits review').click();
  await expect(truck.text('1 log, oldest first')).toBeVisible();
  await expect(truck.cards).toHaveText([/Test Worker.*100 ft drilled/]);
});

test('acceptance 6: a rejected log shows its reason to its author, who fixes and resubmits it', async ({
  crew,
  openDevice,
}) => {
  const log = await crew.addLog('submitted');
  const supervisor = await openDevice(crew.supervisor);
  const truck = await Lists.atLog(supervisor.page, log);
  await truck.button('Reject').click();
  await truck.field('Reason').fill('  x ');
  await truck.button('Reject log').click();
  await expect(truck.text('Give a reason of 3 to 500 characters')).toBeVisible();
  await truck.field('Reason').fill(REASON);
  await truck.button('Close').click();
  await truck.button('Reject').click();
  await expect(truck.field('Reason')).toHaveValue(REASON);
  await truck.doubleTap('Reject log');
  await expect(truck.status).toHaveText('rejected');

  const phone = new Lists((await openDevice(crew.worker)).page);
  await expect(phone.cards.getByTestId('log-marks')).toHaveText(['rejected']);
  await expect(phone.cards).toContainText(REASON);
  await phone.cards.click();
  await phone.field('Depth 2').fill('7');
  await phone.button('Submit').click();
  await expect(phone.cards.getByTestId('log-marks')).toHaveText(['submitted']);
  await expect(phone.cards).not.toContainText(REASON);

  await truck.button('Done').click();
  await truck.cards.click();
  await expect(truck.page.getByRole('row').nth(2)).toContainText('2+007');
  await expect(truck.history).toHaveText([/^Submitted by Test Worker/, /^Rejected by Test Supervisor/, /^Submitted/]);
  await expect(truck.history.nth(1)).toContainText(REASON);
});

test('acceptance 7: a correction shows 400→420, version 2 and both PDFs', async ({ crew, openDevice }) => {
  const log = await crew.addLog('submitted');
  const truck = await Lists.atLog((await openDevice(crew.supervisor)).page, log);
  const pdfs = truck.page.getByTestId('pdf-row');
  await expect(truck.page.getByRole('img', { name: 'First page of the PDF' })).toBeVisible();
  await truck.button('Approve').click();
  await expect(pdfs).toHaveText([/PDF version 1/]);

  await truck.doubleTap('Correct');
  await truck.field('Drilled ft').fill('420');
  await truck.field('Reason').fill(REASON);
  await truck.button('Save correction').click();

  await expect(truck.history.first()).toContainText('Corrected by Test Supervisor');
  await expect(truck.history.first()).toContainText(`${REASON}Drilled ft: 400→420`);
  await expect(truck.summary).toContainText('Version 2');
  await expect(truck.status).toHaveText('approved');
  await expect(pdfs).toHaveText([/PDF version 2current/, /PDF version 1/]);
  await expect(truck.text('This log changed')).toBeHidden();
  const held = await crew.onServer();
  expect(held.corrections).toHaveLength(1);
  expect(held.pdfs.map(pdf => pdf.version).sort()).toEqual([1, 2]);
});

test('decisions made offline leave the queue at once, outlive a reload and arrive once', async ({
  crew,
  openDevice,
}) => {
  for (const drilled_ft of [401, 402, 403]) {
    await crew.addLog('submitted', { drilled_ft });
  }
  const phone = await openDevice(crew.supervisor);
  const truck = new Lists(phone.page);
  await truck.tab('Review');
  await expect(truck.cards).toHaveText([/401 ft/, /402 ft/, /403 ft/]);
  await phone.network.cut();

  await truck.cards.first().click();
  await truck.doubleTap('Approve');
  await expect(truck.status).toHaveText('approved (pending)');
  await expect(truck.locks).toHaveCount(1);
  await expect(truck.text('2 logs to go')).toBeVisible();
  const next = (await truck.button('Next log').boundingBox())!;
  await truck.doubleTap('Next log');
  await expect(truck.summary).toContainText('402 ft');
  expect((await truck.button('Approve').boundingBox())!.x).toBeGreaterThan(next.x + next.width);

  await truck.button('Correct').click();
  await truck.field('Installed ft').fill('390');
  await truck.field('Reason').fill('Counted the reel');
  await truck.button('Save correction').click();
  await truck.button('Reject').click();
  await truck.field('Reason').fill(REASON);
  await truck.button('Reject log').click();
  await expect(truck.status).toHaveText('rejected (pending)');

  phone.page.on('dialog', leaving => leaving.accept());
  await phone.page.reload();
  await expect(truck.history).toHaveText([
    /^Rejected.*waiting/,
    /^Corrected.*waiting.*400→390$/,
    /^Submitted(?!.*waiting)/,
  ]);
  await truck.button('Sync status').click();
  await expect(phone.page).toHaveURL(/\/app\/sync$/);
  await truck.tab('Review');
  await expect(truck.cards).toHaveText([/403 ft/]);
  await expect(phone.pendingCount).toHaveText('2');

  await phone.network.restore();
  await expect(phone.pendingCount).toHaveText('0');
  const { logs } = await crew.onServer();
  expect(Object.fromEntries(logs.map(log => [log.drilled_ft, log.events.map(event => event.action)]))).toEqual({
    401: ['submit', 'approve'],
    402: ['submit', 'reject'],
    403: ['submit'],
  });
});

test('an approval of a log that was corrected meanwhile is not applied, and its reader is told', async ({
  crew,
  openDevice,
}) => {
  const log = await crew.addLog('submitted');
  const phone = await openDevice(crew.supervisor);
  const truck = await Lists.atLog(phone.page, log);
  await phone.network.cut();
  await crew.admin.correct(log, { drilled_ft: 4000 }, 'A zero was missing');
  await truck.button('Approve').click();
  await expect(truck.status).toHaveText('approved (pending)');
  await phone.network.restore();

  await expect(truck.text('Corrected by Test Administrator. Your own change was not applied.')).toBeVisible();
  await expect(truck.summary).toContainText('4,000 ft');
  await expect(truck.button('Approve')).toBeDisabled();
  expect((await crew.admin.read(log.id)).status).toBe('submitted');
  await truck.button('Got it').click();
  await truck.button('Approve').click();
  await expect.poll(() => crew.admin.read(log.id)).toMatchObject({ status: 'approved', version: 2 });
});

test('a log that changes behind the Reject sheet says so there, and keeps the reason', async ({ crew, openDevice }) => {
  const log = await crew.addLog('submitted');
  const phone = await openDevice(crew.supervisor);
  const truck = await Lists.atLog(phone.page, log);
  await phone.network.cut();
  await truck.button('Reject').click();
  await truck.field('Reason').fill(REASON);
  await crew.supervisor.act('reject', await crew.admin.correct(log, { drilled_ft: 410 }, 'Measured'), {
    reason: 'From the tablet',
  });
  await crew.worker.act('submit', await crew.worker.read(log.id));
  await phone.network.restore();
  await expect(phone.page.getByRole('dialog')).toContainText('This log changed while you had it open');
  await expect(truck.button('Reject log')).toBeDisabled();
  await truck.button('Got it').click();
  await truck.button('Reject log').click();
  await expect.poll(() => crew.admin.read(log.id)).toMatchObject({ status: 'rejected', reject_reason: REASON });
});
