import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { appState } from './native/appState';
import { backgroundFetch } from './native/backgroundFetch';
import { files } from './native/files';
import { htmlToPdf } from './native/htmlToPdf';
import { keychain } from './native/keychain';
import { netInfo } from './native/netInfo';
import { networking } from './native/networking';
import { pdfThumbnail } from './native/pdfThumbnail';
import { share } from './native/share';
import { sqlite } from './native/sqlite';

// Only what is written in Kotlin, Swift or C++ is faked. Each library's own JavaScript runs.
const system = NativeModules.PlatformConstants.getConstants();
Object.assign(NativeModules, {
  PlatformConstants: { getConstants: () => ({ ...system, Model: 'Pixel 8', Version: 36, osVersion: '18.0' }) },
  HtmlToPdf: htmlToPdf.module,
  OPSQLite: sqlite.module,
  PdfThumbnail: pdfThumbnail.module,
  ReactNativeBlobUtil: {
    getConstants: () => ({ CacheDir: files.caches }),
    // The viewer only ever unlinks a download cache, which a local file does not have.
    unlink: (_path: string, done: (error: null) => void) => done(null),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  ReactNativeFs: files.module,
  RNBackgroundFetch: backgroundFetch.module,
  RNCNetInfo: netInfo.module,
  RNGetRandomValues: { getRandomBase64: (length: number) => randomBytes(length).toString('base64') },
  RNKeychainManager: keychain.module,
  RNShare: share.module,
});
Object.assign(NativeModules.Networking, networking);
// eslint-disable-next-line @react-native/no-deep-imports -- a global on a phone, with no top-level export
Object.assign(globalThis, { XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default });
if (Platform.OS === 'android') {
  for (const dialog of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
    NativeModules[dialog] = { open: jest.fn(), dismiss: jest.fn() };
  }
}
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Hermes has none of these, so a library that leans on one fails here as it would on a phone.
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');
for (const name of ['crypto', 'structuredClone', 'TextDecoder']) Reflect.deleteProperty(globalThis, name);
// Without this sign of a real runtime, react-native-get-random-values falls back to Math.random.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

// Each test starts on a new phone.
beforeEach(() => {
  [sqlite, files, keychain, appState, netInfo, backgroundFetch, htmlToPdf, share].forEach(part => part.reset());
});
afterAll(() => {
  sqlite.reset();
  files.remove();
});
