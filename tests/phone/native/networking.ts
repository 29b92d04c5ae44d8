import { gzipSync } from 'node:zlib';
import { DeviceEventEmitter, Platform } from 'react-native';
import { netInfo } from './netInfo';

interface Outgoing {
  method: string;
  url: string;
  headers: Record<string, string> | string[][];
  data: { string?: string; base64?: string };
  responseType: string;
}

const ios = Platform.OS === 'ios';
let lastId = 0;

async function exchange(id: number, { method, url, data, responseType, ...request }: Outgoing) {
  try {
    if (!netInfo.connected) throw new Error('The Internet connection appears to be offline.');
    const headers = new Headers(request.headers as Record<string, string>);
    let body = data.base64 ? Buffer.from(data.base64, 'base64') : data.string;
    // iOS compresses any body so marked. Android compresses a string, and drops the mark from any other.
    if (body && headers.get('content-encoding') === 'gzip') {
      if (ios || data.string) body = gzipSync(body);
      else headers.delete('content-encoding');
    }
    const reply = await fetch(url, { method, headers, body });
    const text = Buffer.from(await reply.arrayBuffer()).toString(responseType === 'base64' ? 'base64' : 'utf8');
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers), url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [id, text]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);
  } catch (error) {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, String(error), false]);
  }
}

function sendAsIos(request: Outgoing, onId: (id: number) => void) {
  const id = ++lastId;
  onId(id);
  process.nextTick(() => exchange(id, request));
}

function sendAsAndroid(...parts: [string, string, number, string[][], Outgoing['data'], string]) {
  const [method, url, id, headers, data, responseType] = parts;
  process.nextTick(() => exchange(id, { method, url, headers, data, responseType }));
}

/** RCTNetworking.mm and NetworkingModule.kt, over real sockets. */
export const networking = { sendRequest: ios ? sendAsIos : sendAsAndroid };
