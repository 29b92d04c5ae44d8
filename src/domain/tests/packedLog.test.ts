import fc from 'fast-check';
import { LIMITS } from '../limits';
import { DIRECTIONS, stationSchema } from '../logContent';
import { packedSpan, packStations, unpackStations } from '../packedLog';
import { parseOrRefuse, Refusal } from '../refusal';
import { feetToStation, stationSpan } from '../stationing';

const SEEDED = { seed: 1250, numRuns: 1000 };
const orNull = arbitrary => fc.option(arbitrary, { freq: 4 });
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('|', ',', '\n', '"', '012+50', '12+5', '9'.repeat(20) + '+00'),
);
// JSON has no negative zero, so none reaches the format.
const amount = fc
  .oneof(
    fc.integer({ min: -50_000, max: 50_000 }).map(hundredths => hundredths / 100),
    fc.double({ min: -LIMITS.magnitude, max: LIMITS.magnitude, noNaN: true }),
  )
  .map(value => value + 0);
const cleanStation = fc.oneof(fc.nat(100_000), fc.maxSafeNat()).map(feetToStation);
const rowsOf = station =>
  fc.array(
    fc.record(
      {
        station: orNull(station),
        depth_ft: orNull(amount),
        offset_ft: orNull(amount),
        direction: orNull(fc.constantFrom(...DIRECTIONS)),
        note: orNull(text),
      },
      { noNullPrototype: true },
    ),
  );
const anyRows = rowsOf(fc.oneof(cleanStation, text));

test('stations are packed as columns of steps', () => {
  const rows = [
    { station: '12+50', depth_ft: 4.5, offset_ft: -1, direction: 'N', note: null },
    { station: '12+60', depth_ft: 5.25, offset_ft: null, direction: null, note: 'Gas line' },
    { station: '12+70', depth_ft: 5, offset_ft: 0.5, direction: 'NE', note: null },
  ];
  expect(packStations(rows)).toBe('1250,10,10|450,75,-25|-100,,150|0-1|{"1":{"note":"Gas line"}}');
});

test('whatever a draft can hold comes back exactly', () => {
  fc.assert(
    fc.property(anyRows, rows => void expect(unpackStations(packStations(rows))).toEqual(rows)),
    SEEDED,
  );
});

test('the span read from the packed form is that of the rows', () => {
  const property = fc.property(rowsOf(cleanStation), rows => {
    const span = stationSpan(rows);
    expect(packedSpan(packStations(rows))).toEqual([span?.from ?? null, span?.to ?? null]);
  });
  fc.assert(property, SEEDED);
});

test('a damaged string is refused on the way in, or gives rows that pack and come back', () => {
  const patch = fc.string({ unit: fc.constantFrom(...'|,-0789e.{}":x'), maxLength: 3 });
  const property = fc.property(anyRows, fc.nat(), fc.nat(2), patch, (rows, at, cut, inserted) => {
    const packed = packStations(rows);
    const from = at % (packed.length + 1);
    let read;
    try {
      read = parseOrRefuse(
        stationSchema.array(),
        unpackStations(packed.slice(0, from) + inserted + packed.slice(from + cut)),
      );
    } catch (error) {
      return error instanceof Refusal && error.status === 422;
    }
    return JSON.stringify(unpackStations(packStations(read))) === JSON.stringify(read);
  });
  fc.assert(property, SEEDED);
});

test.each([
  '1|1|1',
  '1,1|1|1|0|',
  '-1|1|1|0|',
  '1-1|1|1|0|',
  '1|1|1|8|',
  '1|1|1|0|{',
  '1|1|1|0|{"0":{"direction":"UP"}}',
])('%s is refused', packed => {
  expect(() => unpackStations(packed)).toThrow(Refusal);
});

test('2,000 rows are read, and one more is refused', () => {
  const blank = rows => `${','.repeat(rows - 1)}|`.repeat(3) + `${'-'.repeat(rows)}|`;
  expect(unpackStations(blank(2000))).toHaveLength(2000);
  expect(() => unpackStations(blank(2001))).toThrow(Refusal);
});
