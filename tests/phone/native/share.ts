import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Platform } from 'react-native';
import { nativeFailure } from './failure';
import { files } from './files';

function attachment(url: string) {
  const path = decodeURI(url.replace('file://', ''));
  // RNSharePathUtil.java: the file provider covers only the cache.
  if (Platform.OS === 'android' && !path.startsWith(files.caches)) throw nativeFailure('error', 'Uri is null');
  return { name: basename(path), bytes: Uint8Array.from(readFileSync(path)) };
}

export const share = {
  sent: [] as { name?: string; bytes?: Uint8Array; type?: string; message?: string }[],
  userCancels: false,
  reset: () => void Object.assign(share, { sent: [], userCancels: false }),
  module: {
    getConstants: () => ({}),
    isBase64File: async (url: string) => url.startsWith('data:'),
    async open(options: { url?: string; urls?: string[]; type?: string; message?: string }) {
      if (share.userCancels) return { success: false, message: 'CANCELED' };
      const url = options.url ?? options.urls?.[0];
      share.sent.push(url ? { ...attachment(url), type: options.type } : { message: options.message });
      return { success: true, message: '' };
    },
  },
};
