import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

/** All that the app keeps in a browser: its files by path, in base64, and its sealed texts by name, unsealed. */
interface Stored {
  files: Record<string, string>;
  secrets: Record<string, string>;
}

const FILE = 'storage.json.gz';
/** At the app's origin, and without the app, which would hold the files. */
const QUIET_PAGE = '/health';

/** Runs in the page. */
async function readStorage(): Promise<Stored> {
  const answer = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>(done => (request.onsuccess = () => done(request.result)));
  const stored: Stored = { files: {}, secrets: {} };
  const walk = async (folder, path: string) => {
    for await (const [name, entry] of folder.entries()) {
      if (entry.kind === 'directory') await walk(entry, `${path}${name}/`);
      else stored.files[path + name] = new Uint8Array(await (await entry.getFile()).arrayBuffer()).toBase64();
    }
  };
  await walk(await navigator.storage.getDirectory(), '');
  const store = (await answer(indexedDB.open('bore-log-field'))).transaction('sealed').objectStore('sealed');
  const [names, sealed] = await Promise.all([answer(store.getAllKeys()), answer(store.getAll())]);
  for (const [at, { key, iv, ciphertext }] of sealed.entries()) {
    const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext);
    stored.secrets[names[at]] = new TextDecoder().decode(bytes);
  }
  return stored;
}

/** Runs in the page. */
async function writeStorage({ files, secrets }: Stored) {
  const answer = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>(done => (request.onsuccess = () => done(request.result)));
  for (const [path, base64] of Object.entries(files)) {
    const names = path.split('/');
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
    const file = await folder.getFileHandle(names.at(-1)!, { create: true });
    await new Blob([Uint8Array.fromBase64(base64)]).stream().pipeTo(await file.createWritable());
  }
  const opening = indexedDB.open('bore-log-field', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('sealed');
  const database = await answer(opening);
  for (const [name, text] of Object.entries(secrets)) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(text));
    await answer(database.transaction('sealed', 'readwrite').objectStore('sealed').add({ key, iv, ciphertext }, name));
  }
}

/** Leaves the app, as closing its tab would, and copies what it stored into `folder`. */
export async function saveBrowser(page: Page, folder: string) {
  await page.goto(QUIET_PAGE);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, FILE), gzipSync(JSON.stringify(await page.evaluate(readStorage))), { flag: 'wx' });
}

/** For a browser that has never run the app. */
export async function restoreBrowser(page: Page, serverUrl: string, folder: string) {
  await page.goto(serverUrl + QUIET_PAGE);
  await page.evaluate(writeStorage, JSON.parse(gunzipSync(readFileSync(join(folder, FILE))).toString()));
}
