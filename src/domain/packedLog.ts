import { z } from 'zod';
import { logStandingFields, type BoreLog } from './boreLog';
import { LIMITS } from './limits';
import { DIRECTIONS, logContentSchema, type Station } from './logContent';
import { parseJson } from './parseJson';
import { invalidInput } from './refusal';
import { feetToStation, stationToFeet } from './stationing';

/*
 * Stations are stored and synced as one string: `stations|depths|offsets|directions|extras`.
 * The first three are comma lists of steps from the previous value (whole feet, hundredths,
 * hundredths), empty for none. Directions are a digit a row, "-" for none. Extras is JSON,
 * row index → fields, for notes and for values that the columns cannot hold exactly.
 */

type Extras = Record<number, Partial<Station>>;
type Column = (number | null)[];

const PACKED_FORM = /^([-\d,]*)\|([-\d,]*)\|([-\d,]*)\|([-0-7]+)\|(.*)$/s;
const extraFields = { station: z.string(), depth_ft: z.number(), offset_ft: z.number(), note: z.string() };
const extrasSchema = z
  .record(z.string(), z.unknown())
  .refine(extras => Object.keys(extras).length <= LIMITS.stations)
  .pipe(z.record(z.string(), z.strictObject(extraFields).partial()));

function toSteps(column: Column): string {
  let previous = 0;
  return column
    .map(value => {
      if (value === null) {
        return '';
      }
      const step = value - previous;
      previous = value;
      return step;
    })
    .join(',');
}

function fromSteps(steps: string, rows: number): Column {
  const cells = steps.split(',', rows + 1);
  let previous = 0;
  const column = cells.map(cell => (cell === '' ? null : (previous += Number(cell))));
  if (cells.length !== rows || column.some(value => value !== null && !Number.isSafeInteger(value))) {
    throw new SyntaxError('Column does not match the rows');
  }
  return column;
}

export function packStations(stations: readonly Station[]): string {
  if (stations.length === 0) {
    return '';
  }
  const extras: Extras = {};
  const setAside = (row: number, fields: Partial<Station>): null => {
    extras[row] = { ...extras[row], ...fields };
    return null;
  };
  const hundredths = (field: 'depth_ft' | 'offset_ft'): Column =>
    stations.map(({ [field]: value }, row) => {
      if (value === null) {
        return null;
      }
      const whole = Math.round(value * 100);
      return whole / 100 === value ? whole : setAside(row, { [field]: value });
    });
  const feet = stations.map(({ station, note }, row) => {
    if (note !== null) {
      setAside(row, { note });
    }
    if (station === null) {
      return null;
    }
    const along = stationToFeet(station);
    return along !== null && feetToStation(along) === station ? along : setAside(row, { station });
  });
  const columns = [feet, hundredths('depth_ft'), hundredths('offset_ft')].map(toSteps);
  const directions = stations.map(({ direction }) => (direction ? DIRECTIONS.indexOf(direction) : '-')).join('');
  return [...columns, directions, Object.keys(extras).length > 0 ? JSON.stringify(extras) : ''].join('|');
}

function readStations(packed: string): Station[] {
  const parts = PACKED_FORM.exec(packed);
  if (!parts) {
    throw new SyntaxError('Not five columns');
  }
  const [, feetSteps = '', depthSteps = '', offsetSteps = '', directions = '', extrasJson = ''] = parts;
  const rows = directions.length;
  if (rows > LIMITS.stations) {
    throw new RangeError('More than 2,000 stations');
  }
  const [depths, offsets] = [fromSteps(depthSteps, rows), fromSteps(offsetSteps, rows)];
  const extras = extrasJson === '' ? {} : extrasSchema.parse(parseJson(extrasJson, LIMITS.jsonValues));
  const inFeet = (value: number | null = null): number | null => (value === null ? null : value / 100);
  return fromSteps(feetSteps, rows).map((along, row) => {
    if (along !== null && along < 0) {
      throw new RangeError('Station before 0+00');
    }
    return {
      station: along === null ? null : feetToStation(along),
      depth_ft: inFeet(depths[row]),
      offset_ft: inFeet(offsets[row]),
      direction: DIRECTIONS[Number(directions[row])] ?? null,
      note: null,
      ...extras[row],
    };
  });
}

/** Refuses a damaged string. Rows from outside still need `stationSchema` for their sizes. */
export function unpackStations(packed: string): Station[] {
  try {
    return packed === '' ? [] : readStations(packed);
  } catch {
    throw invalidInput({ stations: 'The packed stations are damaged, or number more than 2,000' });
  }
}

export const packedLogSchema = z.object({ ...logStandingFields, ...logContentSchema.shape, stations: z.string() });
export type PackedLog = z.infer<typeof packedLogSchema>;

export function packLog(log: BoreLog): PackedLog {
  return { ...log, stations: packStations(log.stations) };
}

export function unpackLog(log: PackedLog): BoreLog {
  return { ...log, stations: unpackStations(log.stations) };
}

/** First and last station in feet, read without building the rows. For lists. */
export function packedSpan(packed: string): [from: number | null, to: number | null] {
  let from: number | null = null;
  let to = 0;
  for (const step of packed.slice(0, packed.indexOf('|')).split(',')) {
    if (step !== '') {
      to += Number(step);
      from ??= to;
    }
  }
  return [from, from === null ? null : to];
}
