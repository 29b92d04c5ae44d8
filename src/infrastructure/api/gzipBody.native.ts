/**
 * React Native's networking gzips a string body itself when the request is marked so.
 * Android drops the header from any other kind of body.
 */
export function gzipBody(json: string): ArrayBuffer | string {
  return json;
}
