import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { v4 as randomUuid } from 'uuid';

/** Starts the name of every unencrypted file, the libraries' output included, so that a sweep can find it. */
export const PLAIN_PREFIX = 'plain-';

/** Long enough for another app to finish reading a shared file. */
const GRACE_MS = 60 * 60_000;

const inUse = new Set<string>();

export interface PlainCopy {
  uri: string;
  /** Deletes the copy now. */
  discard(): Promise<void>;
  /** Leaves the copy to a later sweep. */
  release(): void;
}

/** A file that cannot be deleted now is left to the next sweep. */
export function discardFile(path: string): Promise<void> {
  return unlink(path).catch((): void => undefined);
}

/** Native viewers and the share sheet read only files, and Android shares only from the cache folder. */
export async function writePlainCopy(name: string, bytes: Uint8Array): Promise<PlainCopy> {
  const folderName = PLAIN_PREFIX + randomUuid();
  const folder = `${CachesDirectoryPath}/${folderName}`;
  // The libraries disagree on whether a URI is percent-encoded, so the name needs no encoding.
  const path = `${folder}/${name.replace(/[^\w.-]+/g, '-').slice(-120)}`;
  await mkdir(folder);
  await writeFile(path, fromByteArray(bytes), 'base64');
  inUse.add(folderName);
  return {
    uri: `file://${path}`,
    release: (): void => void inUse.delete(folderName),
    discard(): Promise<void> {
      inUse.delete(folderName);
      return discardFile(folder);
    },
  };
}

function isLeftOver({ name, mtime }: ReadDirResItemT): boolean {
  return name.startsWith(PLAIN_PREFIX) && !inUse.has(name) && Math.abs(Date.now() - Number(mtime)) > GRACE_MS;
}

/** Deletes shared copies, and whatever a crash left behind. */
export async function sweepPlainCopies(): Promise<void> {
  for (const folder of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    for (const entry of (await readDir(folder)).filter(isLeftOver)) await discardFile(entry.path);
  }
}
