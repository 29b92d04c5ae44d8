import { TEXT_STYLES, type TextStyle } from './sheetStyle';

/** Upper bounds on Inter's letter widths, in ems. The first that matches counts. */
const LETTER_WIDTHS: [letters: RegExp, ems: number][] = [
  [/^[ !',.:Iijl·’]/, 0.3],
  [/^[()/[\]\\;`|frt]/, 0.4],
  [/^[mwMW%@]/, 1],
  [/^[a-z"“”*?^_{}-]/, 0.62],
  [/^[\d#$&+<=>~EFJLPRST]/, 0.67],
  [/^[A-Z]/, 0.78],
  [/^[\u00a1-\u00ff\u0370-\u045f–—→]/, 1.12],
];
const WIDEST_EMS = 1.8;
const ACCENT_EMS = 0.11;
const BOLD_GROWTH = 1.12;
/** A letter with its accents, which a line never parts. */
const LETTER = /\P{M}\p{M}*|\p{M}+/gu;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BLANKS = /[\s\p{Cc}]+/u;

const emsByLetter = new Map<string, number>();

function emsOf(letter: string): number {
  let ems = emsByLetter.get(letter);
  if (ems === undefined) {
    const bare = letter.normalize('NFD');
    ems = LETTER_WIDTHS.find(([letters]) => letters.test(bare))?.[1] ?? WIDEST_EMS;
    ems += bare.length > 1 ? ACCENT_EMS : 0;
    emsByLetter.set(letter, ems);
  }
  return ems;
}

function wrapParagraph(paragraph: string, room: number): string[] {
  const lines: string[] = [];
  let [line, used] = ['', 0];
  const append = (piece: string, ems: number, joint: string): void => {
    const gap = joint === '' ? 0 : emsOf(joint);
    if (line !== '' && used + gap + ems > room) {
      lines.push(line);
      line = '';
    }
    [line, used] = line === '' ? [piece, ems] : [line + joint + piece, used + gap + ems];
  };
  for (const word of paragraph.split(BLANKS).filter(Boolean)) {
    const letters: string[] = word.match(LETTER) ?? [];
    const ems = letters.reduce((sum, letter) => sum + emsOf(letter), 0);
    if (ems <= room) {
      append(word, ems, ' ');
    } else {
      letters.forEach((letter, index) => append(letter, emsOf(letter), index === 0 ? ' ' : ''));
    }
  }
  return [...lines, line];
}

/**
 * Breaks text into lines that fit `width` points. Renderers never wrap, so every height is known before
 * printing. A word too long for a line is split, and a run of blank lines becomes one.
 */
export function wrapText(text: string, style: TextStyle, width: number): string[] {
  const { size, bold } = TEXT_STYLES[style];
  const room = width / (size * (bold ? BOLD_GROWTH : 1));
  return text
    .trim()
    .normalize('NFC')
    .split(LINE_BREAK)
    .flatMap(paragraph => wrapParagraph(paragraph, room))
    .filter((line, index, lines) => line !== '' || lines[index - 1] !== '');
}
