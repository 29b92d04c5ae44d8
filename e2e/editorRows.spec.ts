import { unpackLog } from '../src/domain/packedLog';
import { Editor, manyStations } from './support/Editor';
import { expect, test } from './support/fixtures';

test('after a reorder, removing a middle row while editing another takes the right one', async ({
  crew,
  openDevice,
}) => {
  const phone = await openDevice(crew.worker, { size: 'small' });
  const editor = await Editor.startNew(phone.page);
  await editor.typeBore([1, 2, 3, 4]);
  await editor.button('Row 1 options').click();
  await editor.field('Note').fill('Handhole');
  await editor.button('Move down').click();
  await editor.button('Move down').click();
  await editor.button('Close').click();
  await editor.field('Depth 4').fill('4 6');
  await editor.button('Row 2 options').click();
  await editor.button('Remove row').click();
  expect(await editor.column('Depth')).toEqual(['2', '1', '4 6', '']);

  await editor.saved();
  await editor.button('Back').click();
  await expect
    .poll(async () => (await crew.onServer()).logs.map(unpackLog))
    .toMatchObject([
      {
        stations: [{ station: '0+50' }, { station: '0+00', note: 'Handhole' }, { station: '1+50', depth_ft: null }],
        typed: { 'stations.2.depth_ft': '4 6' },
      },
    ]);
});

test('a removed row comes back in its place with Undo', async ({ crew, openDevice }) => {
  const editor = await Editor.startNew((await openDevice(crew.worker)).page);
  await editor.typeBore([1, 2, 3]);
  await editor.button('Row 2 options').click();
  await editor.button('Remove row').click();
  await expect(editor.text('Removed 0+50')).toBeVisible();
  await editor.field('Depth 1').fill('9');
  await editor.button('Undo').click();
  expect(await editor.column('Depth')).toEqual(['9', '2', '3', '']);
  expect(await editor.column('Station')).toEqual(['0+00', '0+50', '1+00', '1+50']);
});

test('a row is dragged by its handle with a finger or a mouse, and opens nothing', async ({ crew, openDevice }) => {
  const { page, context } = await openDevice(crew.worker);
  const editor = await Editor.startNew(page);
  await editor.typeBore([1, 2, 3, 4]);
  await editor.button('Hide keyboard').click();
  const middleOf = async (row: number) => {
    const box = (await page.getByTestId(`row-handle-${row}`).boundingBox())!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  };

  const [first, third] = [await middleOf(1), await middleOf(3)];
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  await page.mouse.move(third.x, third.y, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => editor.column('Depth')).toEqual(['2', '3', '1', '4', '']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const screen = await context.newCDPSession(page);
  const [from, to] = [await middleOf(4), await middleOf(1)];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let y = from.y; y >= to.y; y -= 8) {
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: from.x, y }] });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => editor.column('Depth')).toEqual(['4', '2', '3', '1', '']);
  await editor.button('Undo').click();
  expect(await editor.column('Depth')).toEqual(['2', '3', '1', '4', '']);
});

test('in 2,000 stations few rows are drawn, Submit finds a far error, and one more is refused', async ({
  crew,
  openDevice,
}) => {
  const stations = manyStations(2000);
  stations[1499].depth_ft = 450;
  const log = await crew.addLog('draft', { stations });
  const phone = await openDevice(crew.worker);
  await phone.goto(`/logs/${log.id}`);
  const editor = new Editor(phone.page);
  await editor.button('Add station').click();
  await expect(editor.text('A log holds 2,000 stations at most')).toBeVisible();
  await expect(editor.field('Depth 2000')).toBeInViewport();

  await editor.button('Submit').click();
  await expect(editor.field('Depth 1500')).toBeFocused();
  await expect(editor.field('Depth 1499')).toBeInViewport();
  expect((await editor.column('Depth')).length).toBeLessThan(50);
  await editor.field('Depth 1500').fill('4.5');
  await editor.button('Submit').click();
  await expect.poll(async () => (await crew.onServer()).logs[0].status).toBe('submitted');
  expect(unpackLog((await crew.onServer()).logs[0]).stations).toEqual(
    stations.with(1499, { ...stations[1499], depth_ft: 4.5 }),
  );
});
