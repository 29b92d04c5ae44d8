import { REJECT_REASON, sampleContent } from './support/Crew';
import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';

test('a rejected log shows its reason, cannot be deleted, and is submitted again', async ({ crew, openDevice }) => {
  const log = await crew.addLog('rejected');
  const phone = await openDevice(crew.worker);
  await phone.goto(`/logs/${log.id}`);
  const editor = new Editor(phone.page);
  await expect(editor.text(REJECT_REASON)).toBeVisible();
  await expect(editor.button('Delete')).toHaveCount(0);
  await editor.field('Drilled ft').fill('410');
  await editor.button('Submit').click();
  await expect
    .poll(async () => (await crew.onServer()).logs)
    .toMatchObject([{ id: log.id, status: 'submitted', drilled_ft: 410 }]);
});

test('an open editor shows another device’s change, and follows its own text to a copy after a conflict', async ({
  crew,
  openDevice,
}) => {
  const log = await crew.addLog('draft');
  const elsewhere = (notes: string) =>
    crew.worker.call('PUT', `/bore-logs/${log.id}`, {
      ...sampleContent(crew.order),
      client_key: log.client_key,
      version: 1,
      notes,
    });
  const phone = await openDevice(crew.worker);
  await phone.goto(`/logs/${log.id}`);
  const editor = new Editor(phone.page);
  await expect(editor.field('Depth 1')).toHaveValue('3');
  await phone.network.cut();
  await elsewhere('From the tablet');
  await phone.network.restore();
  await expect(editor.field('Crew notes')).toHaveValue('From the tablet');

  await phone.network.cut();
  await editor.field('Crew notes').fill('From the phone');
  await editor.saved();
  await elsewhere('From the tablet again');
  await phone.network.restore();
  await expect(editor.text('This is a copy of a log')).toBeVisible();
  await expect(editor.field('Crew notes')).toHaveValue('From the phone');
  await expect(phone.page).not.toHaveURL(new RegExp(log.id));
  await editor.button('Submit').click();
  await expect(phone.page.getByRole('dialog')).toContainText('This is a copy of a log');
  await editor.button('Confirm and submit').click();
  await expect
    .poll(async () => (await crew.onServer()).logs.map(({ notes, status }) => `${notes}: ${status}`).sort())
    .toEqual(['From the phone: submitted', 'From the tablet again: draft']);
});

test('a correction needs a change and a reason, asks before it is discarded, and saves once', async ({
  crew,
  openDevice,
}) => {
  const log = await crew.addLog('approved');
  const phone = await openDevice(crew.supervisor);
  await phone.goto(`/logs/${log.id}`);
  const editor = new Editor(phone.page);
  await editor.button('Correct').click();
  await expect(editor.field('Work order')).toBeDisabled();
  await editor.field('Reason').fill('Nothing yet');
  await editor.button('Save correction').click();
  await expect(editor.text('Nothing was changed')).toBeVisible();
  await editor.button('Back').click();
  await editor.button('Discard changes').click();

  await editor.button('Correct').click();
  await editor.field('Drilled ft').fill('420');
  await editor.button('Save correction').click();
  await expect(editor.text('Give a reason of 3 to 500 characters')).toBeVisible();
  await expect(editor.field('Reason')).toBeFocused();
  await phone.page.keyboard.type('Measured again with the wheel');
  await phone.page.goBack();
  await editor.button('Cancel').click();
  await expect(editor.field('Drilled ft')).toHaveValue('420');
  await editor.doubleTap('Save correction');

  await expect(phone.page).toHaveURL(new RegExp(`/logs/${log.id}$`));
  await expect
    .poll(async () => (await crew.onServer()).corrections)
    .toMatchObject([
      {
        version: 2,
        reason: 'Measured again with the wheel',
        before: { drilled_ft: 400 },
        after: { drilled_ft: 420, stations: log.stations.map(({ station }) => ({ station })) },
      },
    ]);
});

test('an administrator’s correction can move a log, and a worker gets no form', async ({ crew, openDevice }) => {
  const [log, other] = [await crew.addLog('submitted'), await crew.addOrder('WO-200', 'Depot Road')];
  const desk = await openDevice(crew.admin, { size: 'desk' });
  await desk.goto(`/logs/${log.id}/correct`);
  const editor = new Editor(desk.page);
  await editor.field('Work order').selectOption(other.id);
  await editor.field('Reason').fill('Logged on the wrong order');
  await editor.button('Save correction').click();
  await expect.poll(async () => (await crew.onServer()).logs).toMatchObject([{ work_order_id: other.id, version: 2 }]);

  const phone = await openDevice(crew.worker);
  await phone.goto(`/logs/${log.id}/correct`);
  await expect(phone.page.getByText('You cannot correct this log')).toBeVisible();
});
