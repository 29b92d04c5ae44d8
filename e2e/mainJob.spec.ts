import { writeFileSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';
import { Lists } from './support/Lists';

/** Down from the entry pit, along at about 7 ft, and up again; a few readings as crews type them. */
const DEPTHS = [
  ...['2', '3,5', `4'6"`, '66 in', '6.2', '6.8', '7', '7.1', '7.4', '7.2', '7', '6.9', '7.3', '7.8', '8.4', '9'],
  ...['9.2', '8.8', '8.1', '7.5', '7.2', '7', '7.1', '6.9', '6.8', '6.5', '6.1', '5.6', '5', '4.2', '3.3', '2.5'],
];

test('a 32-station bore is typed offline, synced, rejected, fixed, approved and corrected', async ({
  crew,
  openDevice,
}, testInfo) => {
  const phone = await openDevice(crew.worker);
  const home = new Lists(phone.page);
  await expect(home.text('WO-100')).toBeVisible();
  await phone.network.cut();
  const editor = await Editor.startNew(phone.page);
  await editor.field('Crew notes').fill('Sample log. Potholed the gas main before crossing.');
  await editor.field('Offset 1').fill('−2');
  await editor.field('Direction 1').selectOption('NE');
  await editor.typeBore(DEPTHS.slice(0, 20), 'STA 12+00');
  await editor.saved();
  await phone.shots('job-1-typing');

  await phone.page.reload();
  await editor.button('Add station').click();
  for (const depth of DEPTHS.slice(20)) {
    await phone.page.keyboard.type(`${depth}\n`);
  }
  await editor.fillConduitAndFootage('1,550', `1550'`);
  await phone.shots('job-2-footage');
  await editor.button('Submit').click();
  await expect(home.text('submitted (pending)')).toBeVisible();
  await phone.shots('job-3-pending');
  await phone.network.restore();
  await expect(phone.pendingCount).toHaveText('0');

  const office = await openDevice(crew.supervisor);
  const truck = new Lists(office.page);
  await truck.tab('Review');
  await truck.cards.click();
  await office.shots('job-4-review');
  await truck.button('Reject').click();
  await truck.field('Reason').fill('The locator read 7.6 at 12+50');
  await office.shots('job-5-reject');
  await truck.button('Reject log').click();
  await expect(truck.status).toHaveText('rejected');

  await phone.goto();
  await expect(home.cards).toContainText('The locator read 7.6');
  await home.cards.click();
  await editor.field('Depth 2').fill('7.6');
  await phone.shots('job-6-fixing');
  await editor.button('Submit').click();
  await expect(home.cards.getByTestId('log-marks')).toHaveText(['submitted']);

  await truck.button('Done').click();
  await truck.cards.click();
  await truck.button('Approve').click();
  const pdfRows = office.page.getByTestId('pdf-row');
  await expect(pdfRows).toHaveText([/PDF version 1/]);
  await truck.button('Correct').click();
  await truck.field('Drilled ft').fill('1570');
  await truck.field('Reason').fill('Measured again with the wheel');
  await office.shots('job-7-correcting');
  await truck.button('Save correction').click();
  await expect(pdfRows).toHaveText([/PDF version 2/, /PDF version 1/]);
  await pdfRows.last().scrollIntoViewIfNeeded();
  await office.shots('job-8-history');

  const { logs, pdfs } = await crew.onServer();
  expect(logs).toMatchObject([{ status: 'approved', version: 2, drilled_ft: 1570, installed_ft: 1550 }]);
  const { stations } = await crew.billing.read(logs[0].id);
  expect(stations).toHaveLength(32);
  expect(stations.slice(0, 4).map(row => row.depth_ft)).toEqual([2, 7.6, 4.5, 5.5]);
  expect(stations[31]).toMatchObject({ station: '27+50', depth_ft: 2.5, offset_ft: -2, direction: 'NE' });

  const printed: string[] = [];
  for (const { id, version } of pdfs) {
    const headers = { authorization: `Bearer ${crew.billing.session.access_token}` };
    const input = Buffer.from(await (await fetch(`${crew.billing.serverUrl}/pdfs/${id}`, { headers })).arrayBuffer());
    writeFileSync(testInfo.outputPath(`version-${version}.pdf`), input);
    printed[version] = execFileSync('pdftotext', ['-', '-'], { input }).toString();
  }
  expect(printed[1]).toMatch(/Version 1[^]*27\+50/);
  expect(printed[1]).not.toContain('1,570');
  expect(printed[2]).toMatch(/Version 2[^]*1,550 → 1,570/);
});
