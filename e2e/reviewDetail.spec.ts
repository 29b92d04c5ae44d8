import { randomUUID } from 'node:crypto';
import { manyStations } from './support/Editor';
import { expect, test } from './support/fixtures';
import { Lists } from './support/Lists';

test('hints never block an approval, which can carry a signature', async ({ crew, openDevice }) => {
  await crew.addLog('approved', { log_date: '2026-03-02', drilled_ft: 399 });
  const log = await crew.addLog('submitted', { drilled_ft: 500, installed_ft: 600 }, { author: crew.supervisor });
  const { page } = await openDevice(crew.supervisor);
  const truck = await Lists.atLog(page, log);
  await expect(truck.text('Drilled footage is 500 ft, but the stations cover 400 ft.')).toBeVisible();
  await expect(truck.text('Installed footage (600 ft) is more than 10% over drilled')).toBeVisible();
  await expect(truck.text('Overlaps 400 ft of the log of Mar 2, 2026')).toBeVisible();
  await truck.button('Open the overlapping log').click();
  await expect(truck.summary).toContainText('399 ft');
  await truck.button('Back').click();

  await truck.button('Add signature').click();
  const pad = (await truck.field('Signature pad').boundingBox())!;
  await page.mouse.move(pad.x + 20, pad.y + 20);
  await page.mouse.down();
  await page.mouse.move(pad.x + 200, pad.y + 60, { steps: 8 });
  await page.mouse.up();
  await truck.button('Use signature').click();
  await truck.button('Approve').click();
  await expect(truck.history.first()).toContainText('Self-approved by Test Supervisor');
  await expect(truck.history.first().getByRole('img', { name: 'Signature' })).toBeVisible();
  await expect.poll(async () => (await crew.admin.read(log.id)).approver_signature).toMatch(/^M/);
});

test('each role gets only its own actions, and people’s text stays text', async ({ crew, openDevice }) => {
  const author = await crew.admin.enrol('José Núñez', 'worker');
  await crew.admin.assign(crew.order, [author, crew.worker, crew.supervisor, crew.billing]);
  const notes = '<b>& <img src=x>\nsecond line';
  const log = await crew.addLog('approved', { notes }, { author });
  const actions = { name: /^(Approve|Reject|Correct|Archive|Next bore)$/ };
  for (const [person, offered] of [
    [author, ['Next bore']],
    [crew.worker, []],
    [crew.billing, []],
    [crew.supervisor, ['Correct']],
    [crew.admin, ['Correct', 'Archive']],
  ] as const) {
    const { page } = await openDevice(person);
    const detail = await Lists.atLog(page, log);
    await expect(detail.summary).toContainText(
      `Conduit1.25 in HDPEConduit count2Logged byJosé NúñezCrew notes${notes}`,
    );
    await expect(page.getByRole('button', actions)).toHaveText([...offered]);
  }
});

test('archiving asks first, and takes the log from under a billing reader', async ({ crew, openDevice }) => {
  const log = await crew.addLog('approved');
  const billing = await openDevice(crew.billing);
  const office = await Lists.atLog(billing.page, log);
  await billing.network.cut();

  const desk = await Lists.atLog((await openDevice(crew.admin)).page, log);
  await desk.button('Archive').click();
  await desk.button('Cancel').click();
  await expect(desk.status).toHaveText('approved');
  await desk.button('Archive').click();
  await desk.doubleTap('Archive log');
  await expect(desk.status).toHaveText('archived');
  await expect(desk.history).toHaveText([/^Archived by Test Administrator/, /^Approved/, /^Submitted/]);

  await billing.network.restore();
  await expect(office.text('Log not found')).toBeVisible();
  await billing.goto(`/logs/${randomUUID()}`);
  await office.button('Go to Home').click();
  await expect(office.text('Records archive')).toBeVisible();
});

test('of 2,000 stations, and of as many changes, only a few are drawn until more are asked for', async ({
  crew,
  openDevice,
}) => {
  const stations = manyStations(2000);
  const log = await crew.addLog('submitted', { stations });
  await crew.admin.correct(log, { stations: stations.map(row => ({ ...row, offset_ft: 3 })) }, 'Wrong curb');
  const truck = await Lists.atLog((await openDevice(crew.supervisor)).page, log);
  await expect(truck.page.getByRole('row')).toHaveCount(1 + 10);
  await expect(truck.page.getByText('2→3')).toHaveCount(8);
  await truck.button('Show 100 more stations').click();
  await expect(truck.page.getByRole('row')).toHaveCount(1 + 110);
  await truck.button('Approve').click();
  await expect(truck.status).toHaveText('approved');
});
