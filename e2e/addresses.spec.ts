import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';

test('addresses opened ahead of the sync lead to a form that can be used', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  const editor = new Editor(phone.page);
  await expect(editor.text('WO-100')).toBeVisible();

  phone.network.holdReplies(/pull/);
  const draft = await crew.addLog('draft', { notes: 'From the tablet' });
  await phone.goto(`/logs/${draft.id}`);
  await expect(editor.button('Back')).toBeVisible();
  await phone.page.waitForTimeout(1000);
  await expect(editor.text('Log not found')).toBeHidden();
  await phone.network.restore();
  await expect(editor.field('Crew notes')).toHaveValue('From the tablet');

  phone.network.holdReplies(/pull/);
  const order = await crew.addOrder('WO-200', 'Depot Road');
  await phone.goto(`/logs/new?order=${order.id}`);
  await expect(editor.field('Station 1')).toBeVisible();
  await phone.network.restore();
  await editor.field('Work order').selectOption(order.id);
  await expect(editor.field('Work order')).toHaveValue(order.id);
});
