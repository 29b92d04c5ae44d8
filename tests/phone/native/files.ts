import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { nativeFailure } from './failure';

const ios = Platform.OS === 'ios';
const root = fs.mkdtempSync(join(tmpdir(), 'phone-'));
const documents = join(root, 'documents');
const caches = join(root, 'caches');
const temporary = ios ? join(root, 'tmp/') : caches;
const excludedFromBackup = new Set<string>();

/** ReactNativeFs.mm and ReactNativeFsModule.kt, over a real folder. */
export const files = {
  documents,
  caches,
  temporary,
  excludedFromBackup,
  /** Every file under a folder. */
  under: (folder: string) =>
    fs
      .readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .map(name => join(folder, name))
      .filter(path => fs.statSync(path).isFile())
      .sort(),
  /** Every file that is not the app's own stored data. */
  scratch: (): string[] => files.under(root).filter(path => !path.startsWith(documents)),
  remove: () => fs.rmSync(root, { recursive: true, force: true }),
  reset() {
    files.remove();
    excludedFromBackup.clear();
    [documents, caches, temporary].forEach(folder => fs.mkdirSync(folder, { recursive: true }));
  },
  module: {
    getConstants: () => ({
      DocumentDirectoryPath: documents,
      CachesDirectoryPath: caches,
      TemporaryDirectoryPath: temporary,
    }),
    async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) excludedFromBackup.add(path);
    },
    readDir: async (folder: string) =>
      fs.readdirSync(folder).map(name => {
        const path = join(folder, name);
        const { size, mtimeMs } = fs.statSync(path);
        return { name, path, size, mtime: mtimeMs / 1000 };
      }),
    readFile: async (path: string) => fs.readFileSync(path, 'base64'),
    writeFile: async (path: string, base64: string) => fs.writeFileSync(path, base64, 'base64'),
    async moveFile(from: string, to: string) {
      if (ios && fs.existsSync(to)) throw nativeFailure('NSCocoaErrorDomain:516', 'An item with that name exists.');
      fs.renameSync(from, to);
    },
    unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  },
};
