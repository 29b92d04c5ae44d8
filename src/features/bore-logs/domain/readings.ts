import { fromHundredths, toHundredths } from '../../../domain/feet';
import { LIMITS } from '../../../domain/limits';
import { feetToStation } from '../../../domain/stationing';
import { STATION_FORM_MESSAGE } from '../../../domain/validation';

/** What typed text means. Blank text is null with no problem; text that could mean two things is a problem. */
export interface Reading<Value> {
  value: Value | null;
  problem?: string;
}

const FRACTION_SIGNS: Record<string, string> = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

/** One spelling for the dashes, quotes, fractions and units that keyboards and people vary. */
function plain(text: string): string {
  return text
    .toLowerCase()
    .replace(/[¼½¾⅛⅜⅝⅞]/g, sign => ` ${FRACTION_SIGNS[sign]}`)
    .replace(/[−–—]/g, '-')
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]|''|(inches|inch|in)\.?/g, '"')
    .replace(/(feet|foot|ft)\.?/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** NaN where the text is not a decimal. A comma groups thousands before three digits, and is a point before fewer. */
function decimal(text: string): number {
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  return /^(\d+\.?\d*|\.\d+|\d+,\d{0,2}|,\d{1,2})$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** A decimal, or a fraction off a tape measure: 1 1/4, 1-1/4, 3/4. Any other, like 4/6, may be feet and inches. */
function quantity(text: string): number {
  const [, whole = 0, above, below] = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/.exec(text) ?? [];
  if (above === undefined) {
    return decimal(text);
  }
  const [parts, of] = [Number(above), Number(below)];
  return [2, 4, 8, 16].includes(of) && parts < of && parts % 2 === 1 ? Number(whole) + parts / of : NaN;
}

function feet(text: string): number {
  const [, wholeFeet, inchesOver] = /^(\d+) ?' ?-? ?([^'"]+?) ?"?$/.exec(text) ?? [];
  if (inchesOver !== undefined) {
    const over = quantity(inchesOver);
    // 4'.5 may be four and a half feet, and 1'000 a thousand.
    const doubtful = (over > 0 && over < 1 && !text.endsWith('"')) || /^\d{3}/.test(inchesOver);
    return over < 12 && !doubtful ? Number(wholeFeet) + over / 12 : NaN;
  }
  return text.endsWith('"') ? inches(text) / 12 : quantity(text.replace(/ ?'$/, ''));
}

function inches(text: string): number {
  return quantity(text.replace(/ ?"$/, ''));
}

/** No bore is 1.250 feet or 400 inches long: those are a point for a comma, and the wrong quote. */
function boreLength(text: string): number {
  return /^[1-9]\.\d{3} ?'?$|^[^']*"$/.test(text) ? NaN : feet(text);
}

/** Crews write 2-3/4" for two ducts of 3/4 inch. */
function ductSize(text: string): number {
  return /^\d+ ?- ?3\/4/.test(text) ? NaN : inches(text);
}

function numberReader(measure: (text: string) => number, advice: string): (typed: string) => Reading<number> {
  return typed => {
    const text = plain(typed);
    if (text === '') {
      return { value: null };
    }
    const size = measure(text.replace(/^[-+] ?/, ''));
    if (Number.isNaN(size)) {
      return { value: null, problem: advice };
    }
    if (size > LIMITS.magnitude) {
      return { value: null, problem: 'That number is too large' };
    }
    // Inches and fractions are rounded, but a third decimal is more likely a slip than a measurement.
    if (/\.\d\d0*[1-9]/.test(text)) {
      return { value: null, problem: 'Use two decimals at most' };
    }
    const rounded = fromHundredths(toHundredths(size));
    return { value: text.startsWith('-') && rounded > 0 ? -rounded : rounded };
  };
}

export const readDepth = numberReader(feet, 'Write the depth like 4.5 or 4\'6"');
export const readOffset = numberReader(feet, 'Write the offset like 2.5, -2.5 or 2\'6"');
export const readFootage = numberReader(boreLength, 'Write the footage like 1250 or 1,250.5');
export const readConduitSize = numberReader(ductSize, 'Write the size of one conduit in inches, like 1.25 or 1 1/4');
export const readConduitCount = numberReader(decimal, 'Write the count as a whole number, like 2');

/** "STA 012 + 50" and "1250" are both 12+50. */
export function readStation(typed: string): Reading<string> {
  const text = plain(typed);
  if (text === '') {
    return { value: null };
  }
  const [, lead, rest = ''] = /^(?:(?:station|sta)[.:]? ?)?(\d+)(?: ?\+ ?(\d\d))?$/.exec(text) ?? [];
  const along = Number(`${lead}${rest}`);
  return along <= LIMITS.magnitude ? { value: feetToStation(along) } : { value: null, problem: STATION_FORM_MESSAGE };
}
