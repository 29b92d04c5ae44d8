import { gzipSync, strToU8 } from 'fflate';

/** The body for a request marked `Content-Encoding: gzip`. */
export function gzipBody(json: string): ArrayBuffer | string {
  return gzipSync(strToU8(json)).slice().buffer;
}
