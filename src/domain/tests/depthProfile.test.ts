import fc from 'fast-check';
import { depthProfile } from '../depthProfile';
import { feetToStation } from '../stationing';

const rows = (...readings) => readings.map(([station, depth_ft]) => ({ station, depth_ft }));

test('plots readings to scale under the ground line', () => {
  const profile = depthProfile(rows(['0+00', 0], ['0+50', 4], ['2+00', 8]), 250, 128);
  expect(profile.plot).toEqual({ left: 30, top: 10, right: 230, bottom: 110 });
  expect(profile.path).toBe('M30 10L80 50L230 90');
  expect(profile.depthTicks.map(tick => tick.label)).toEqual(['0', '2', '4', '6', '8', '10']);
  expect(profile.stationTicks.map(tick => tick.label)).toEqual(['0+00', '0+50', '1+00', '1+50', '2+00']);
});

test('a bore whose stations run down still enters on the left', () => {
  const profile = depthProfile(rows(['2+00', 3], ['0+00', 5]), 250, 128);
  expect(profile.points.map(point => point.x)).toEqual([30, 230]);
  expect(profile.stationTicks[0]).toEqual({ at: 230, label: '0+00' });
});

test('the line breaks at rows that cannot be plotted', () => {
  const profile = depthProfile(rows(['0+00', 3], ['0+50', -3], ['12.5', 4], ['1+50', null], ['2+00', 3]), 250, 128);
  expect(profile.points.map(point => point.row)).toEqual([0, 4]);
  expect(profile.path).not.toContain('L');
});

test('one reading sits in the middle, and none gives no profile', () => {
  expect(depthProfile(rows(['5+34', 0]), 250, 128).dots).toEqual([{ row: 0, x: 130, y: 10 }]);
  expect(depthProfile(rows([null, null]), 250, 128)).toBeNull();
  expect(depthProfile(rows(['0+00', 3]), 0, 128)).toBeNull();
});

test('2,000 readings are a line without dots', () => {
  const profile = depthProfile(rows(...Array.from({ length: 2000 }, (_, i) => [feetToStation(i * 10), 5])), 320, 160);
  expect([profile.points.length, profile.dots.length]).toEqual([2000, 0]);
});

test('every point and tick is inside the plot, and ticks are few', () => {
  const reading = fc.tuple(fc.nat(1e7).map(feetToStation), fc.double({ min: 0, max: 100, noNaN: true }));
  const size = fc.integer({ min: 60, max: 1200 });
  fc.assert(
    fc.property(fc.array(reading, { minLength: 1 }), size, size, (readings, width, height) => {
      const { plot, points, stationTicks, depthTicks } = depthProfile(rows(...readings), width, height);
      const xs = [...points.map(point => point.x), ...stationTicks.map(tick => tick.at)];
      const ys = [...points.map(point => point.y), ...depthTicks.map(tick => tick.at)];
      expect(xs.every(x => x >= plot.left && x <= plot.right)).toBe(true);
      expect(ys.every(y => y >= plot.top && y <= plot.bottom)).toBe(true);
      expect(stationTicks.length).toBeLessThanOrEqual(width / 50 + 1);
    }),
    { seed: 1 },
  );
});
