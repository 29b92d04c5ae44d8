import { dayOf } from '../src/domain/days';
import { unpackLog } from '../src/domain/packedLog';
import { feetToStation } from '../src/domain/stationing';
import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';

test('a log submitted in airplane mode reads "submitted (pending)" and counts once', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await expect(phone.page.getByText('WO-100').first()).toBeVisible();
  await phone.network.cut();
  const editor = await Editor.startNew(phone.page);
  await expect(editor.field('Work order')).toHaveValue(crew.order.id);
  await expect(editor.field('Date')).toHaveValue(dayOf(Date.now()));
  await editor.typeBore([3, 4.5, 4]);
  await editor.fillConduitAndFootage('100');
  await editor.doubleTap('Submit');

  await expect(editor.text('submitted (pending)')).toBeVisible();
  await expect(phone.pendingCount).toHaveText('1');
  await phone.network.restore();
  await expect(phone.pendingCount).toHaveText('0');
  const logs = (await crew.onServer()).logs.map(unpackLog);
  expect(logs).toMatchObject([{ status: 'submitted', events: [{ action: 'submit' }] }]);
  expect(logs[0].stations.map(row => row.station)).toEqual(['0+00', '0+50', '1+00']);
});

test('32 stations cost one number and one key each, and the focused row stays in sight', async ({
  crew,
  openDevice,
}) => {
  const phone = await openDevice(crew.worker, { size: 'small' });
  const { page } = phone;
  await expect(page.getByText('WO-100').first()).toBeVisible();
  const editor = await Editor.startNew(page);
  const depths = Array.from({ length: 32 }, (_, row) => 3 + (row % 9) / 4);
  await editor.field('Direction 1').selectOption('NE');
  await editor.field('Offset 1').fill('-2');
  await editor.typeBore([], '1200');
  for (const [row, depth] of depths.entries()) {
    await page.keyboard.type(String(depth));
    await (row % 2 ? page.keyboard.press('Enter') : editor.button('Next station').tap());
    await expect(editor.field(`Depth ${row + 2}`)).toBeFocused();
    await expect(editor.field(`Depth ${row + 2}`)).toBeInViewport({ ratio: 1 });
  }
  const clipped = (inputs: Element[]) => inputs.filter(input => input.scrollWidth > input.clientWidth).length;
  expect(await page.getByLabel(/^(Station|Depth|Offset) \d+$/).evaluateAll(clipped)).toBe(0);
  // A keyboard takes this much room.
  await page.setViewportSize({ width: 320, height: 330 });
  await expect(editor.field('Depth 33')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole('img', { name: /32 readings, 12\+00 to 27\+50, deepest 5 ft/ })).toBeVisible();

  await editor.button('1¼″').click();
  await editor.field('Conduit type').selectOption('Other…');
  await editor.field('Other type').pressSequentially('HDPE SDR 11');
  await editor.button('Use station span: 1,550 ft').click();
  await editor.button('Installed as drilled: 1,550 ft').click();
  await editor.button('Submit').click();

  await expect.poll(async () => (await crew.onServer()).logs[0]?.status).toBe('submitted');
  expect(unpackLog((await crew.onServer()).logs[0])).toMatchObject({
    drilled_ft: 1550,
    installed_ft: 1550,
    conduit_size_in: 1.25,
    conduit_type: 'HDPE SDR 11',
    conduit_count: 1,
    stations: depths.map((depth_ft, row) => ({
      station: feetToStation(1200 + row * 50),
      depth_ft,
      offset_ft: -2,
      direction: 'NE',
    })),
  });
});

test('a depth of −3 blocks Submit at its field, and 600 installed on 400 needs confirming', async ({
  crew,
  openDevice,
}) => {
  const { page } = await openDevice(crew.worker);
  await expect(page.getByText('WO-100').first()).toBeVisible();
  const editor = await Editor.startNew(page);
  await editor.typeBore([4, '−3', 4]);
  await editor.fillConduitAndFootage('400', '600');
  await editor.button('Submit').click();
  await expect(editor.text('Depth must be between 0 and 100 ft')).toBeInViewport();
  await expect(editor.field('Depth 2')).toBeFocused();

  await editor.field('Depth 2').fill('3');
  await editor.button('Submit').click();
  await expect(page.getByRole('dialog')).toContainText(
    'more than 10% over drilled footage: 600 ft installed, 400 ft drilled',
  );
  await editor.button('Cancel').click();
  await editor.button('Submit').click();
  await editor.button('Confirm and submit').click();
  await expect
    .poll(async () => (await crew.onServer()).logs)
    .toMatchObject([{ status: 'submitted', installed_ft: 600 }]);
});

test('saving never rewrites a number that is typed key by key', async ({ crew, openDevice }) => {
  const { page } = await openDevice(crew.worker);
  const editor = await Editor.startNew(page);
  for (const [name, text] of [
    ['Depth 1', '4.05'],
    ['Offset 1', '-0.5'],
  ]) {
    await editor.field(name).click();
    for (const [at, key] of [...text].entries()) {
      await page.keyboard.type(key);
      await editor.saved();
      await expect(editor.field(name)).toHaveValue(text.slice(0, at + 1));
      await expect(editor.field(name)).toBeFocused();
      await expect(editor.field(name)).not.toHaveAttribute('aria-invalid', 'true');
    }
  }
});

test('the key bar gives a number pad its plus, minus, feet and inches', async ({ crew, openDevice }) => {
  const { page } = await openDevice(crew.worker);
  const editor = await Editor.startNew(page);
  const press = async (...keys: string[]) => {
    for (const key of keys) await (/\d/.test(key) ? page.keyboard.type(key) : editor.button(key).tap());
  };
  await editor.field('Station 1').tap();
  await press('12', 'Plus', '50', 'Next', '4', 'Feet mark', '6', 'Inch mark');
  await expect(editor.text(`4'6" → 4.5 ft`)).toBeVisible();
  await editor.field('Offset 1').tap();
  await press('.5', 'Change sign', 'Next station');
  expect(await editor.column('Station')).toEqual(['12+50', '13+00']);
  expect(await editor.column('Depth')).toEqual(['4.5', '']);
  expect(await editor.column('Offset')).toEqual(['-0.5', '-0.5']);
});

test('a reload while offline keeps everything typed, readable or not', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  await expect(phone.page.getByText('WO-100').first()).toBeVisible();
  await phone.network.cut();
  const editor = await Editor.startNew(phone.page);
  await editor.field('Crew notes').fill('José Núñez <b>&\n=1+1');
  await editor.typeBore(['4,5', '12abc']);
  await editor.field('Station 2').fill('12+5');
  await editor.field('Drilled ft').fill('1,2,3');
  await editor.field('Conduit size').fill('1-1/4"');
  await editor.saved();
  await phone.page.reload();

  await expect(editor.field('Crew notes')).toHaveValue('José Núñez <b>&\n=1+1');
  expect(await editor.column('Station')).toEqual(['0+00', '12+5']);
  expect(await editor.column('Depth')).toEqual(['4.5', '12abc']);
  await expect(editor.field('Drilled ft')).toHaveValue('1,2,3');
  await expect(editor.field('Conduit size')).toHaveValue('1.25');
  await expect(editor.text('Write the station like 12+50')).toBeVisible();
});

test('opening the editor makes no draft, and leaving it at once keeps the last key', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  const editor = await Editor.startNew(phone.page);
  await editor.button('Add station').click();
  await editor.button('Back').click();
  await expect(editor.text('No bore logs yet')).toBeVisible();

  await Editor.startNew(phone.page);
  await editor.field('Crew notes').pressSequentially('Rock at the ditch');
  await editor.button('Back').click();
  await expect.poll(async () => (await crew.onServer()).logs).toMatchObject([{ notes: 'Rock at the ditch' }]);
  await expect(phone.page).toHaveURL(/\/app\/?$/);
});

test('text past a limit is refused whole, and what was there stays', async ({ crew, openDevice }) => {
  const editor = await Editor.startNew((await openDevice(crew.worker)).page);
  await editor.field('Crew notes').fill('Kept');
  await editor.page.keyboard.insertText('x'.repeat(10_000));
  await expect(editor.text('At most 10,000 characters')).toBeVisible();
  await expect(editor.field('Crew notes')).toHaveValue('Kept');
  await editor.saved();
});

test('a signature is drawn once, and the next bore starts from the last and signs with a tap', async ({
  crew,
  openDevice,
}) => {
  const second = await crew.addOrder('WO-200', 'Depot Road');
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  await expect(page.getByText('WO-200').first()).toBeVisible();
  await phone.goto(`/work-orders/${second.id}`);
  const editor = await Editor.startNew(page);
  await expect(editor.field('Work order')).toBeDisabled();
  await editor.typeBore([3, 4]);
  await editor.fillConduitAndFootage('50');
  await editor.button('Add signature').click();
  await editor.field('Signature pad').hover({ position: { x: 30, y: 60 } });
  const pad = (await editor.field('Signature pad').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(pad.x + 120, pad.y + 20, { steps: 6 });
  await page.mouse.move(pad.x + 250, pad.y + 90, { steps: 6 });
  await page.mouse.up();
  await editor.button('Use signature').click();
  await page.getByRole('checkbox', { name: 'Then start the next bore' }).click();
  await editor.doubleTap('Submit');

  await expect(editor.field('Station 1')).toHaveValue('');
  await expect(editor.field('Work order')).toHaveValue(second.id);
  await expect(editor.field('Conduit size')).toHaveValue('1.25');
  await editor.typeBore([5, 6], '0+50');
  await editor.button('Use station span: 50 ft').click();
  await editor.button('Installed as drilled: 50 ft').click();
  await editor.button('Use my signature').click();
  await editor.button('Submit').click();

  await expect
    .poll(async () => (await crew.onServer()).logs.map(log => log.status))
    .toEqual(['submitted', 'submitted']);
  const [first, next] = (await crew.onServer()).logs;
  expect(first.author_signature).toMatch(/^M\d+ \d+l0 1( -?\d+ -?\d+){10,}$/);
  expect(next).toMatchObject({ author_signature: first.author_signature, conduit_type: 'HDPE' });
});
