import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const PROBE = join(__dirname, '../../../../.cache/zoneProbe.js');
/** Month ends, and the clock changes of the United States, Europe, New Zealand and Chile, whose clocks skip midnight. */
const DAYS = ['02-28', '03-01', '03-08', '03-29', '03-31', '04-05', '09-06', '09-27', '10-25', '11-01', '12-31'];

/** A process each, since Jest hands a test only a copy of the environment. */
function runIn(TZ: string) {
  const output = execFileSync(process.execPath, [PROBE, ...DAYS.map(day => `2026-${day}`)], {
    env: { TZ },
    maxBuffer: 1e8,
  });
  return JSON.parse(output.toString());
}

let inUtc: { time: string; label: string; total: object }[];
beforeAll(() => {
  const entryPoints = [join(__dirname, 'zoneProbe.ts')];
  buildSync({
    entryPoints,
    outfile: PROBE,
    bundle: true,
    platform: 'node',
    packages: 'external',
    loader: { '.sql': 'text' },
  });
  inUtc = runIn('UTC').figures;
});

test('a week that ends on a clock change has its seven days', () => {
  const week = inUtc.find(({ time, label }) => time === '2026-03-08T23:59' && label === 'This week');
  expect(week?.total).toMatchObject({ logs: 7, drilled: 100 * (61 + 62 + 63 + 64 + 65 + 66 + 67), change: 4900 });
});

test.each([
  ['Pacific/Honolulu', 600],
  ['America/Los_Angeles', 480],
  ['America/St_Johns', 210],
  ['America/Santiago', 180],
  ['Europe/Berlin', -60],
  ['Asia/Kathmandu', -345],
  ['Pacific/Auckland', -780],
])('every range, total and bar is the same in %s', (zone, offset) => {
  expect(runIn(zone)).toEqual({ offset, figures: inUtc });
});
