import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { StorageLockedError } from '../../../../domain/ports/platform';
import { createNodePlatform } from '../createNodePlatform';

let directory: string;
beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'device-'));
  const database = await createNodePlatform({ directory }).openDatabase('crew');
  await database.run('create table notes (text)', []);
  await database.run('insert into notes values (?)', ['hit rock at the creek']);
  await database.close();
});
afterEach(() => rmSync(directory, { recursive: true }));

test('rows outlive a restart and are unreadable on disk', async () => {
  const database = await createNodePlatform({ directory }).openDatabase('crew');
  expect(await database.run('select * from notes', [])).toEqual([['hit rock at the creek']]);
  await database.close();
  expect(readFileSync(join(directory, 'crew.db')).includes('hit rock')).toBe(false);
});

test('whole numbers bind as integers and blobs come back as bytes', async () => {
  const database = await createNodePlatform({ directory }).openDatabase('crew');
  expect(await database.run('select typeof(?), typeof(?), ?', [3, 3.5, new Uint8Array([1, 2])])).toEqual([
    ['integer', 'real', new Uint8Array([1, 2])],
  ]);
  await database.close();
});

test('a lost key is never replaced until the databases are set aside', async () => {
  rmSync(join(directory, 'device.key'));
  const platform = createNodePlatform({ directory });
  await expect(platform.openDatabase('crew')).rejects.toThrow(StorageLockedError);
  await platform.setAsideLockedStorage();
  await (await platform.openDatabase('crew')).close();
  expect(readdirSync(directory).filter(file => file.startsWith('crew.db.locked'))).toHaveLength(1);
});
