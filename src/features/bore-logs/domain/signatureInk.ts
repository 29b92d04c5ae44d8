import { SIGNATURE_BOX } from '../../../domain/validation';

export interface InkPoint {
  x: number;
  y: number;
}

/** A signature being drawn: SVG path data in whole units, each point a step from the one before. */
export interface Ink {
  path: string;
  pen: InkPoint;
}

export const NO_INK: Ink = { path: '', pen: { x: 0, y: 0 } };

/** Smaller moves are a finger's tremor, and would only lengthen the path. */
const LEAST_STEP = 3;

/** A touch on a pad `padWidth` wide, in the signature's own units. */
export function inkPoint(touch: InkPoint, padWidth: number): InkPoint {
  const within = (at: number, size: number): number =>
    Math.min(size, Math.max(0, Math.round((at * SIGNATURE_BOX.width) / padWidth)));
  return { x: within(touch.x, SIGNATURE_BOX.width), y: within(touch.y, SIGNATURE_BOX.height) };
}

/** Starts a stroke with a step of one unit, so that a tap leaves a dot. */
export function penDown(ink: Ink, at: InkPoint): Ink {
  return { path: `${ink.path}M${at.x} ${at.y}l0 1`, pen: { x: at.x, y: at.y + 1 } };
}

export function penTo(ink: Ink, at: InkPoint): Ink {
  const [across, down] = [at.x - ink.pen.x, at.y - ink.pen.y];
  return Math.hypot(across, down) < LEAST_STEP ? ink : { path: `${ink.path} ${across} ${down}`, pen: at };
}
