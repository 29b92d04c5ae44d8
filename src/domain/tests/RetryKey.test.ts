import { RetryKey } from '../RetryKey';

test('a write keeps its id only while it is unanswered and unchanged', async () => {
  let made = 0;
  const key = new RetryKey({ uuid: () => `id-${++made}` });
  const answered = (name: string) => key.attempt({ name }, async id => id);
  const lost = (name: string) => key.attempt({ name }, id => Promise.reject(id)).catch(id => id);

  const ids = [await lost('A'), await answered('A'), await answered('A'), await lost('B'), await answered('C')];
  expect(ids).toEqual(['id-1', 'id-1', 'id-2', 'id-3', 'id-4']);
});
