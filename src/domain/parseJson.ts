/**
 * `JSON.parse`, but a RangeError where the text holds more than about `mostValues` values. They are counted first,
 * since a few megabytes of `{},` take seconds and hundreds of megabytes to build.
 */
export function parseJson(text: string, mostValues: number): unknown {
  let values = 0;
  let inString = false;
  for (let at = 0; text.length > mostValues && at < text.length; at++) {
    const mark = text[at];
    if (mark === '\\') {
      at++;
    } else if (mark === '"') {
      inString = !inString;
    } else if (!inString && (mark === ',' || mark === '[' || mark === '{') && ++values > mostValues) {
      throw new RangeError('Too many values');
    }
  }
  return JSON.parse(text);
}
