import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type SheetCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's own pattern misses text that has a line break, and a formula behind leading spaces.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** A CSV file that a spreadsheet opens as it is: numbers stay numbers, and text is never run as a formula. */
export function toCsvBytes(header: readonly string[], rows: readonly (readonly SheetCell[])[]): Uint8Array {
  const table = Papa.unparse([header, ...rows], { newline: '\r\n', escapeFormulae: FORMULA_START });
  return strToU8(`${BYTE_ORDER_MARK}${table}\r\n`);
}
