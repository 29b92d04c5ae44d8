import { barChart } from '../domain/barChart';
import { adjacentRange, usualRanges } from '../domain/dayRange';
import { timelineOf } from '../domain/timeline';

const range = (text: string) => ({ from: text.slice(0, 10), to: text.slice(11) });

test('the usual ranges on a Sunday at the turn of a year', () => {
  expect(usualRanges('2027-01-03').map(({ label, range: { from, to } }) => `${label} ${from} ${to}`)).toEqual([
    'Today 2027-01-03 2027-01-03',
    'This week 2026-12-28 2027-01-03',
    'Last week 2026-12-21 2026-12-27',
    'This month 2027-01-01 2027-01-31',
    'Last month 2026-12-01 2026-12-31',
    'This year 2027-01-01 2027-12-31',
  ]);
});

test.each([
  ['2028-02-29 2028-02-29', '2028-03-01 2028-03-01'],
  ['2026-03-02 2026-03-08', '2026-03-09 2026-03-15'],
  ['2028-02-01 2028-02-29', '2028-03-01 2028-03-31'],
  ['2026-10-01 2026-12-31', '2027-01-01 2027-03-31'],
  ['2027-01-01 2027-12-31', '2028-01-01 2028-12-31'],
  ['2026-12-22 2026-12-31', '2027-01-01 2027-01-10'],
])('%s is the period before %s', (earlier, later) => {
  expect(adjacentRange(range(later), -1)).toEqual(range(earlier));
  expect(adjacentRange(range(earlier), 1)).toEqual(range(later));
});

test('there is no period beyond the calendar', () => {
  const allTime = range('0001-01-01 9999-12-31');
  expect([adjacentRange(allTime, -1), adjacentRange(allTime, 1)]).toEqual([null, null]);
});

test.each([
  ['2026-03-01 2026-03-31', 'day', 31],
  ['2026-03-01 2026-04-01', 'week', 6],
  ['2026-01-01 2026-12-31', 'month', 12],
  ['0001-01-01 9999-12-31', 'year', 1],
  ['9999-11-01 9999-12-31', 'week', 9],
])('%s is charted by %s in %i bars', (text, period, bars) => {
  const timeline = timelineOf(range(text), [{ key: '2026-03-31', logs: 1, drilled: 100, installed: 100 }]);
  expect([timeline.period, timeline.buckets.length]).toEqual([period, bars]);
});

test('bars are in proportion, from zero, on round ticks', () => {
  const days = [{ key: '2026-03-02', logs: 1, drilled: 120_000, installed: 60_000 }];
  const { plot, ticks, slots } = barChart(timelineOf(range('2026-03-02 2026-03-08'), days).buckets, 320, 170, 12);
  expect(ticks.map(tick => tick.label)).toEqual(['0', '500', '1,000', '1,500']);
  expect(slots[0].drilled.height).toBeCloseTo(plot.height * 0.8);
  expect(slots[0].installed.height).toBeCloseTo(plot.height * 0.4);
  expect(slots[1].drilled.height).toBe(0);
});
