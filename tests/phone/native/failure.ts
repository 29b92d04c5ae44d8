/** A rejection as it arrives from native code. */
export function nativeFailure(code: string | number, message: string) {
  return Object.assign(new Error(message), { code });
}
