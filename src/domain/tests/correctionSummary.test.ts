import fc from 'fast-check';
import { describeChanges, spellChange } from '../correctionSummary';
import { logContentSchema, stationSchema } from '../logContent';
import { feetToStation } from '../stationing';

const row = (feet, depth_ft = 4, rest = {}) => stationSchema.parse({ station: feetToStation(feet), depth_ft, ...rest });
const stations = Array.from({ length: 30 }, (_, index) => row(index * 50));
const before = { ...logContentSchema.parse({ drilled_ft: 400 }), stations };
const said = (change, numberOf?) => describeChanges(before, { ...before, ...change }, numberOf).map(spellChange);

test('names a field with its old and new value', () => {
  expect(describeChanges(before, { ...before, drilled_ft: 420 })).toEqual([
    { label: 'Drilled ft', from: '400', to: '420' },
  ]);
  expect(said({})).toEqual([]);
});

test('a move names the work orders that are known', () => {
  expect(said({ work_order_id: 'b' }, id => ({ b: 'WO-2' })[id])).toEqual(['Work order: Previous work order → WO-2']);
});

test('an inserted, removed, edited, renumbered or moved row is one change', () => {
  expect(said({ stations: stations.toSpliced(1, 0, row(25, 3, { note: 'Gas' })) })).toEqual([
    'Station 0+25 added: — → depth 3 ft, Gas',
  ]);
  expect(said({ stations: stations.slice(1) })).toEqual(['Station 0+00 removed: depth 4 ft → —']);
  expect(said({ stations: stations.with(3, row(150, 4.5)) })).toEqual(['Depth ft at 1+50: 4 → 4.5']);
  expect(said({ stations: stations.with(3, row(155)) })).toEqual(['Station: 1+50 → 1+55']);
  expect(said({ stations: stations.with(1, stations[2]).with(2, stations[1]) })).toEqual([
    'Station order: 0+50, 1+00 → 1+00, 0+50',
  ]);
});

test('says something exactly when the stations differ', () => {
  const list = fc.array(
    fc.tuple(fc.nat(3), fc.nat(1)).map(([feet, depth]) => row(feet, depth)),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(list, list, (a, b) => {
      const changes = describeChanges({ ...before, stations: a }, { ...before, stations: b });
      expect(changes.length > 0).toBe(JSON.stringify(a) !== JSON.stringify(b));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
