/*
 * The measures of a printed page, in points. Every height is a multiple of 0.75 pt, one CSS pixel,
 * so that a web view rounds nothing and agrees with pdfmake about where each line falls.
 */

/** Letter, inside its margins. The height leaves a little spare for printers that round. */
export const PAGE = { margin: 36, width: 540, height: 708 } as const;
export const CELL = { padX: 4.5, padY: 1.5, rule: 0.75 } as const;

export const INK = {
  text: '#0F172A',
  quiet: '#4B5A70',
  rule: '#CBD3DF',
  fill: '#E9EEF4',
  accent: '#1D4ED8',
  good: '#166534',
  alert: '#B91C1C',
} as const;

/** A phone's web view may not reach the app's Inter. The others run narrower, so lines still fit. */
export const FONT_FAMILY = 'Inter, Helvetica, Roboto, Arial, sans-serif';

export interface TextMeasures {
  size: number;
  line: number;
  bold: boolean;
  color: string;
}

export const TEXT_STYLES = {
  title: { size: 18, line: 22.5, bold: true, color: INK.text },
  figure: { size: 13, line: 16.5, bold: true, color: INK.text },
  good: { size: 16, line: 22.5, bold: true, color: INK.good },
  alert: { size: 16, line: 22.5, bold: true, color: INK.alert },
  section: { size: 8, line: 10.5, bold: true, color: INK.accent },
  strong: { size: 9, line: 11.25, bold: true, color: INK.text },
  body: { size: 8.5, line: 10.5, bold: false, color: INK.text },
  quiet: { size: 8, line: 10.5, bold: false, color: INK.quiet },
  caution: { size: 8, line: 10.5, bold: true, color: INK.alert },
  label: { size: 7, line: 10.5, bold: true, color: INK.quiet },
} as const satisfies Record<string, TextMeasures>;
export type TextStyle = keyof typeof TEXT_STYLES;

/** The colour of the line under each row. A table's class and its pdfmake layout both go by these names. */
export const RULINGS = { open: null, ruled: INK.rule, underlined: INK.text } as const;
export type Ruling = keyof typeof RULINGS;

/** For web views. The pdfmake renderers build their own styles from the same values. */
export const SHEET_CSS = [
  `@page{size:letter;margin:${PAGE.margin}pt}`,
  'html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}',
  `body{margin:0;width:${PAGE.width}pt;font-family:${FONT_FAMILY};white-space:nowrap}`,
  '.page+.page{page-break-before:always}',
  'table{border-spacing:0;table-layout:fixed}',
  `th,td{padding:${CELL.padY}pt ${CELL.padX}pt;text-align:left;vertical-align:top}`,
  `th{background:${INK.fill}}`,
  'svg{display:block}',
  '.right{text-align:right;font-variant-numeric:tabular-nums}',
  '.pair{display:flex;justify-content:space-between;align-items:flex-start}',
  ...Object.entries(RULINGS).map(([name, color]) =>
    color ? `.${name} th,.${name} td{border-bottom:${CELL.rule}pt solid ${color}}` : '',
  ),
  ...Object.entries(TEXT_STYLES).map(
    ([name, { size, line, bold, color }]) =>
      `.${name}{font-size:${size}pt;height:${line}pt;line-height:${line}pt;font-weight:${bold ? 700 : 400};color:${color}}`,
  ),
].join('');
