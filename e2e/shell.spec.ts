import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Device } from './support/Device';
import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';
import { BUILT_ASSETS, makeNextRelease } from './support/releases';

const NOTES = 'Struck the old cistern behind the depot';

/** Leaves the device in the editor, with a draft that the server has not heard of. */
async function draftOffline(phone: Device) {
  await expect(phone.page.getByText('WO-100').first()).toBeVisible();
  await phone.network.cut();
  const editor = await Editor.startNew(phone.page);
  await editor.field('Crew notes').fill(NOTES);
  return editor.saved();
}

test('after one visit any screen starts with no network, and can make a PDF', async ({ crew, openDevice }) => {
  const log = await crew.addLog('submitted');
  const phone = await openDevice(crew.worker);
  await expect(phone.page.getByText('submitted', { exact: true })).toBeVisible();
  await phone.network.cut();
  await phone.page.close();
  phone.page = await phone.context.newPage();
  await phone.goto(`/logs/${log.id}/pdf`);
  await expect(phone.page.locator('canvas').first()).toBeVisible({ timeout: 60_000 });
  const download = phone.page.waitForEvent('download');
  await phone.page.getByRole('button', { name: /Download/ }).click();
  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a second tab waits, harms nothing, and carries on when the first closes', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  const id = await draftOffline(phone);
  const first = phone.page;
  phone.page = await phone.context.newPage();
  await phone.goto(`/logs/${id}`);
  await expect(phone.page.getByText('open in another tab')).toBeVisible();
  await phone.shots('another-tab');

  const editor = new Editor(first);
  await editor.field('Crew notes').fill(`${NOTES}, twice`);
  await phone.network.restore();
  await expect.poll(async () => (await crew.onServer()).logs).toMatchObject([{ id, notes: `${NOTES}, twice` }]);
  await first.close();
  await expect(phone.page.getByLabel('Crew notes')).toHaveValue(`${NOTES}, twice`);
});

test('a tab that gets past the lock still cannot delete the databases', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  const id = await draftOffline(phone);
  const intruder = await phone.context.newPage();
  await intruder.addInitScript(() =>
    Object.assign(navigator.locks, { request: (_name: string, granted: () => void) => granted() }),
  );
  await intruder.goto('/app/');
  await expect(intruder.getByText('Your logs could not be opened')).toBeVisible({ timeout: 60_000 });
  await intruder.close();
  await phone.goto(`/logs/${id}`);
  await expect(phone.page.getByLabel('Crew notes')).toHaveValue(NOTES);
});

test('an update leaves the open page whole, and takes over at the next start with the unsent work', async ({
  crew,
  server,
  openDevice,
}, info) => {
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  const id = await draftOffline(phone);
  await server.stop();
  // With its database elsewhere, the new release cannot take the draft yet.
  server.command = makeNextRelease(info.outputPath('release'));
  server.settings = { DATA_DIR: info.outputPath('elsewhere') };
  await server.start();
  await phone.network.restore();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');

  const oldScripts = readdirSync(BUILT_ASSETS).filter(name => /^pdf.*\.js$/.test(name));
  expect(oldScripts.length).toBeGreaterThan(0);
  for (const name of oldScripts) {
    expect((await fetch(`${server.url}/app/assets/${name}`)).status).toBe(404);
    expect(await page.evaluate(async url => (await fetch(url)).status, `/app/assets/${name}`)).toBe(200);
  }
  await expect(page.locator('html')).not.toHaveAttribute('data-release');

  await phone.network.cut();
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(page.getByLabel('Crew notes')).toHaveValue(NOTES);
  await server.stop();
  server.settings = {};
  await server.start();
  await phone.network.restore();
  await expect.poll(async () => (await crew.onServer()).logs).toMatchObject([{ id, notes: NOTES }]);
});

test('nothing typed, synced or secret is readable in the browser’s folder', async ({ crew, openDevice }, info) => {
  await crew.addLog('approved', { notes: 'Synced words about the culvert' });
  const profile = info.outputPath('profile');
  const phone = await openDevice(undefined, { profile });
  const signedIn = phone.page.waitForResponse('**/auth/sign-in').then(reply => reply.json());
  await phone.signIn(crew.worker);
  const { access_token, refresh_token } = await signedIn;
  await expect(phone.page.getByText('approved', { exact: true })).toBeVisible();
  await draftOffline(phone);
  // Shows that the search below does find what a page stores in the clear.
  const planted = 'Planted in the clear';
  await phone.page.evaluate(async text => {
    const file = await (await navigator.storage.getDirectory()).getFileHandle('planted', { create: true });
    await new Blob([text]).stream().pipeTo(await file.createWritable());
  }, planted);
  await phone.context.close();

  const paths = readdirSync(profile, { recursive: true }).map(name => join(profile, String(name)));
  const files = paths
    .filter(path => statSync(path, { throwIfNoEntry: false })?.isFile())
    .map(path => readFileSync(path));
  const isOnDisk = (text: string) => files.some(bytes => bytes.includes(text) || bytes.includes(text, 0, 'utf16le'));
  const texts = [
    planted,
    NOTES,
    'Synced words',
    'Main Street fiber',
    crew.worker.password,
    access_token,
    refresh_token,
  ];
  expect(texts.filter(isOnDisk)).toEqual([planted]);
});

test('a lost key is not replaced, and starting afresh keeps the old files', async ({ crew, openDevice }) => {
  const phone = await openDevice(crew.worker);
  const { page } = phone;
  await page.evaluate(
    () => new Promise(done => (indexedDB.deleteDatabase('bore-log-field').onsuccess = () => done(null))),
  );
  await page.reload();
  await page.getByRole('button', { name: 'It keeps failing' }).click();
  await page.getByRole('button', { name: 'Set it aside and start again' }).click();
  await phone.signIn(crew.worker);
  await expect(page.getByText('WO-100').first()).toBeVisible();
  const folders = await page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
  expect(folders.sort()).toEqual(['databases-1', 'databases-2']);
});

test('an address that is not secure gets an explanation', async ({ server, page }) => {
  await page.route('http://logs.test/**', async route =>
    route.fulfill({ response: await route.fetch({ url: server.url + new URL(route.request().url()).pathname }) }),
  );
  await page.goto('http://logs.test/app/');
  await expect(page.getByText('only over HTTPS, or on localhost')).toBeVisible();
});
