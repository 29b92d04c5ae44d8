import escapeHtml from 'escape-html';
import { depthProfile } from '../depthProfile';
import type { Station } from '../logContent';
import { SIGNATURE_BOX } from '../validation';
import type { Piece } from './grid';
import { CELL, FONT_FAMILY, INK, PAGE } from './sheetStyle';

type Size = { width: number; height: number };

const PROFILE: Size = { width: PAGE.width - 2 * CELL.padX, height: 111 };
const SIGNATURE: Size = { width: 96, height: 36 };
/** Far outside the pad, and past what a PDF can hold. */
const HUGE_NUMBER = /(^|[^.\d])\d{7}/;

/** SVG shapes, drawn in `box` units and printed at `size` points. Text in them must already be escaped. */
export function drawing(size: Size, shapes: string[], box: Size = size): Piece {
  const frame = `width="${size.width}pt" height="${size.height}pt" viewBox="0 0 ${box.width} ${box.height}"`;
  return { html: `<svg ${frame} font-family="${FONT_FAMILY}">${shapes.join('')}</svg>`, height: size.height };
}

export function stroke(path: string, color: string, width: number): string {
  const pen = `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${escapeHtml(path)}" fill="none" ${pen}/>`;
}

export function caption(text: string, x: number, y: number, anchor: 'middle' | 'end'): string {
  return `<text x="${x}" y="${y}" font-size="7" fill="${INK.quiet}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

export function profileDrawing(stations: readonly Station[]): Piece | null {
  const profile = depthProfile(stations, PROFILE.width, PROFILE.height);
  if (!profile) {
    return null;
  }
  const { left, top, right, bottom } = profile.plot;
  const gridLines = [
    ...profile.depthTicks.map(({ at }) => `M${left} ${at}H${right}`),
    ...[left, right, ...profile.stationTicks.map(({ at }) => at)].map(x => `M${x} ${top}V${bottom}`),
  ];
  return drawing(PROFILE, [
    stroke(gridLines.join(''), INK.rule, 0.5),
    stroke(`M${left} ${top}H${right}`, INK.text, 1.25),
    caption('Ground', right, top - 3.5, 'end'),
    ...profile.depthTicks.map(({ at, label }) => caption(`${label} ft`, left - 4, at + 2.5, 'end')),
    ...profile.stationTicks.map(({ at, label }) => caption(label, at, bottom + 11, 'middle')),
    stroke(profile.path, INK.accent, 1.5),
    ...profile.dots.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="1.7" fill="${INK.accent}"/>`),
  ]);
}

export function signatureDrawing(path: string | null): Piece | null {
  return path === null || HUGE_NUMBER.test(path)
    ? null
    : drawing(SIGNATURE, [stroke(path, INK.text, 5)], SIGNATURE_BOX);
}
