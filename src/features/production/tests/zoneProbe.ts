import { dayOf } from '../../../domain/days';
import { usualRanges } from '../domain/dayRange';
import { ADMIN, sampleDevice, sampleLog, viewOf } from './sampleDevice';

/** Run by timeZones.test.ts under one TZ after another. Prints every usual range's figures for each day given. */
async function probe(todays: string[]) {
  const { confirm, reports } = await sampleDevice();
  // The nth day of 2026 has one log of n feet.
  const dates = Array.from({ length: 365 }, (_, n) => new Date(Date.UTC(2026, 0, n + 1)).toISOString().slice(0, 10));
  await confirm(dates.map((log_date, n) => sampleLog(log_date, { log_date, drilled_ft: n + 1, installed_ft: 0.01 })));
  const figures = [];
  for (const time of todays.flatMap(today => [`${today}T00:01`, `${today}T23:59`])) {
    for (const { label, range } of usualRanges(dayOf(new Date(time)))) {
      const { total, before, timeline } = await reports.summary(viewOf(range.from, range.to), ADMIN);
      figures.push({ time, label, range, before, total, timeline });
    }
  }
  console.log(JSON.stringify({ offset: new Date('2026-01-15T00:00Z').getTimezoneOffset(), figures }));
}

probe(process.argv.slice(2));
