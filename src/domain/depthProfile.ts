import { formatAmount } from './feet';
import type { Station } from './logContent';
import { feetToStation, stationToFeet } from './stationing';

export interface ProfilePoint {
  x: number;
  y: number;
  /** The index of its row in the log. */
  row: number;
}

export interface ProfileTick {
  /** x for a station, y for a depth. */
  at: number;
  label: string;
}

/** Everything is in the units of the size that was asked for, with y growing downward. Labels fit at 10 units. */
export interface DepthProfile {
  /** The ground is the line along `top`; depth labels go left of `left`, station labels under `bottom`. */
  plot: { left: number; top: number; right: number; bottom: number };
  points: ProfilePoint[];
  /** SVG path data for the bore. It breaks where a row could not be plotted. */
  path: string;
  /** The points that deserve a dot: all of them, or only those on no line when they would run together. */
  dots: ProfilePoint[];
  stationTicks: ProfileTick[];
  depthTicks: ProfileTick[];
  deepestFt: number;
}

type Reading = { row: number; along: number; depth: number };

const INSET = { left: 30, top: 10, right: 20, bottom: 18 };
const ROOM = { depthLabel: 16, stationDigit: 7, betweenLabels: 22, dot: 5 };
const MAX_DEPTH_FT = 100;

/** The smallest of 1, 2, 5, 10, 20… that cuts `range` into `parts` or fewer. */
export function roundStep(range: number, parts: number): number {
  const least = Math.max(1, range / Math.max(1, Math.floor(parts)));
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= least) ?? 10);
}

export function multiples(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step);
}

function tidy(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

function readingsOf(rows: readonly Pick<Station, 'station' | 'depth_ft'>[]): Reading[] {
  return rows.flatMap(({ station, depth_ft: depth }, row) => {
    const along = stationToFeet(station);
    return along !== null && depth !== null && depth >= 0 && depth <= MAX_DEPTH_FT ? [{ row, along, depth }] : [];
  });
}

/** A side view of the bore, entering on the left whichever way its stations run. Null with nothing to plot. */
export function depthProfile(
  rows: readonly Pick<Station, 'station' | 'depth_ft'>[],
  width: number,
  height: number,
): DepthProfile | null {
  const readings = readingsOf(rows);
  const plot = { left: INSET.left, top: INSET.top, right: width - INSET.right, bottom: height - INSET.bottom };
  const [across, down] = [plot.right - plot.left, plot.bottom - plot.top];
  const [first, last] = [readings[0], readings[readings.length - 1]];
  if (!first || !last || across <= 0 || down <= 0) {
    return null;
  }

  const alongs = readings.map(reading => reading.along);
  const [low, high] = [Math.min(...alongs), Math.max(...alongs)];
  const xOf = (along: number): number => {
    const share = high === low ? 0.5 : (along - low) / (high - low);
    return tidy(plot.left + across * (last.along < first.along ? 1 - share : share));
  };
  const labelRoom = feetToStation(high).length * ROOM.stationDigit + ROOM.betweenLabels;
  const roundStations = multiples(roundStep(high - low, across / labelRoom), low, high);

  const deepestFt = Math.max(...readings.map(reading => reading.depth));
  // A little ground is left under the deepest reading.
  const depthStep = roundStep(deepestFt * 1.05, down / ROOM.depthLabel);
  const floorFt = depthStep * Math.max(1, Math.ceil((deepestFt * 1.05) / depthStep));
  const yOf = (depth: number): number => tidy(plot.top + (down * depth) / floorFt);

  const points = readings.map(({ row, along, depth }) => ({ row, x: xOf(along), y: yOf(depth) }));
  const joinsPrevious = (index: number): boolean => points[index - 1]?.row === (points[index]?.row ?? NaN) - 1;
  const crowded = points.length * ROOM.dot > across;
  return {
    plot,
    points,
    path: points.map(({ x, y }, index) => `${joinsPrevious(index) ? 'L' : 'M'}${x} ${y}`).join(''),
    dots: crowded ? points.filter((_, index) => !joinsPrevious(index) && !joinsPrevious(index + 1)) : points,
    stationTicks: (roundStations.length > 0 ? roundStations : [first.along]).map(along => ({
      at: xOf(along),
      label: feetToStation(along),
    })),
    depthTicks: multiples(depthStep, 0, floorFt).map(depth => ({ at: yOf(depth), label: formatAmount(depth) })),
    deepestFt,
  };
}
