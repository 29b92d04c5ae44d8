import { readFileSync } from 'node:fs';
import { StorageLockedError } from '../../src/domain/ports/platform';
import { createPlatform } from '../../src/infrastructure/platform/createPlatform';
import { files } from './native/files';
import { keychain } from './native/keychain';
import { sqlite } from './native/sqlite';

const KEY = 'com.borelogfield.database-key-0';
const storedBytes = () => files.under(files.documents).map(path => readFileSync(path, 'latin1'));

async function phoneWithALog() {
  const platform = createPlatform();
  const database = await platform.openDatabase('crew');
  await database.run('CREATE TABLE logs (note)', []);
  await database.run('INSERT INTO logs VALUES (?)', ['rock at 4+50']);
  await platform.vault.write('tokens');
  await database.close();
}

async function notesAfterRestart() {
  return (await createPlatform().openDatabase('crew')).run('SELECT note FROM logs', []);
}

test('data and the session outlive a restart, encrypted and out of backups', async () => {
  await phoneWithALog();
  expect(storedBytes()).toHaveLength(1);
  expect(storedBytes()[0]).not.toMatch(/rock at|SQLite format/);
  expect([...files.excludedFromBackup].some(folder => files.under(folder).length === 1)).toBe(true);
  expect(await notesAfterRestart()).toEqual([['rock at 4+50']]);
  expect(await createPlatform().vault.read()).toBe('tokens');
});

test('secrets are readable on a locked phone, without a prompt, and stay on it', async () => {
  await phoneWithALog();
  expect(keychain.items.size).toBe(2);
  for (const item of keychain.items.values()) {
    expect(item.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    expect(item.storage).toBe('KeystoreAESGCM_NoAuth');
    expect(item.accessControl).toBeUndefined();
  }
});

test('commits are durable and foreign keys hold', async () => {
  const database = await createPlatform().openDatabase('crew');
  const settings = 'SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys, pragma_fullfsync';
  expect(await database.run(settings, [])).toEqual([['wal', 2, 1, 1]]);
});

test('whole numbers, times, text and part of a buffer come back as they went in', async () => {
  const database = await createPlatform().openDatabase('crew');
  await database.run('CREATE TABLE t (count INTEGER, at INTEGER, feet REAL, note TEXT, pdf BLOB, none)', []);
  const row = [24, 1_799_222_400_123, -4.25, 'Peña → 4′6″', new Uint8Array([9, 0, 255, 7, 9]).subarray(1, 4), null];
  await database.run('INSERT INTO t VALUES (?, ?, ?, ?, ?, ?)', row);
  expect(await database.run('SELECT *, typeof(at), typeof(?) FROM t LIMIT ?', [3, 1])).toEqual([
    [...row, 'integer', 'integer'],
  ]);
});

test('databases opened together on a new phone share one key', async () => {
  const names = ['device', 'first', 'second'];
  const platform = createPlatform();
  await Promise.all(names.map(async name => (await platform.openDatabase(name)).run('CREATE TABLE t (a)', [])));
  for (const name of names) {
    expect(await (await createPlatform().openDatabase(name)).run('SELECT count(*) FROM t', [])).toEqual([[0]]);
  }
});

test('a build without SQLCipher stores nothing', async () => {
  sqlite.builtWithSqlCipher = false;
  await expect(createPlatform().openDatabase('crew')).rejects.toThrow('cannot encrypt');
  expect(storedBytes()).toEqual([]);
});

test('a keychain that fails once changes nothing, and the next try works', async () => {
  await phoneWithALog();
  const before = new Map(keychain.items);
  const platform = createPlatform();
  keychain.failingReads = 1;
  await expect(platform.openDatabase('crew')).rejects.toThrow(StorageLockedError);
  expect(await (await platform.openDatabase('crew')).run('SELECT count(*) FROM logs', [])).toEqual([[1]]);
  keychain.failingReads = 1;
  await expect(platform.vault.read()).rejects.toThrow();
  expect(await platform.vault.read()).toBe('tokens');
  expect(keychain.items).toEqual(before);
});

test.each([
  ['cannot be read', () => (keychain.failingReads = 1)],
  ['does not keep what it is given', () => (keychain.losesWrites = true)],
])('a new phone whose keychain %s gets no key and no database', async (_, breakKeychain) => {
  breakKeychain();
  await expect(createPlatform().openDatabase('crew')).rejects.toThrow(StorageLockedError);
  expect(keychain.items.size).toBe(0);
  expect(storedBytes()).toEqual([]);
});

test.each([
  ['missing', () => keychain.items.delete(KEY)],
  ['another key', () => (keychain.items.get(KEY)!.password = 'ab'.repeat(32))],
  ['empty', () => (keychain.items.get(KEY)!.password = '')],
])('when the key is %s, neither it nor the data is replaced', async (_, spoilKey) => {
  await phoneWithALog();
  spoilKey();
  const before = [storedBytes(), JSON.stringify([...keychain.items])];
  await expect(createPlatform().openDatabase('crew')).rejects.toThrow(StorageLockedError);
  expect([storedBytes(), JSON.stringify([...keychain.items])]).toEqual(before);
});

test('starting anew keeps the old files and the old key, every time', async () => {
  for (const times of [1, 2]) {
    await phoneWithALog();
    const [data, key] = [storedBytes(), keychain.items.get(KEY)];
    const platform = createPlatform();
    await platform.setAsideLockedStorage();
    expect(await platform.vault.read()).toBeNull();
    expect(storedBytes().sort()).toEqual(data.sort());
    expect(keychain.items.get(KEY)).toEqual(key);
    expect(keychain.items.size).toBe(times + 1);
  }
});

test('a session that outlived an uninstall is dropped, whichever is asked for first', async () => {
  await phoneWithALog();
  files.reset();
  const platform = createPlatform();
  await platform.openDatabase('device');
  expect(await platform.vault.read()).toBeNull();
});

test('a read during a write never finds the session missing, and signing out keeps the key', async () => {
  await phoneWithALog();
  const { vault } = createPlatform();
  const [, seen] = await Promise.all([vault.write('renewed'), vault.read()]);
  expect(seen).toBe('renewed');
  await vault.clear();
  expect(await vault.read()).toBeNull();
  expect(await notesAfterRestart()).toHaveLength(1);
});
