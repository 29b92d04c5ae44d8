import { format } from 'date-fns/format';
import { localNoon } from '../../../domain/days';
import { daysAfter, lengthInDays, periodAround, type DayRange, type Period } from './dayRange';
import { addUp, type KeyedTally, type Tally } from './tally';

/** One bar of the chart. The first and last are cut to the range, so the bars add up to the total. */
export interface Bucket extends Tally, DayRange {
  label: string;
}

export interface Timeline {
  period: Period;
  buckets: Bucket[];
}

const MOST_DAYS = { day: 31, week: 26 * 7, month: 3 * 366 };
const LABELS: Record<Period, string> = { day: 'MMM d', week: 'MMM d', month: 'MMM', year: 'yyyy' };

function periodsIn(range: DayRange, period: Period): DayRange[] {
  const periods: DayRange[] = [];
  for (let from = range.from; ;) {
    const { to } = periodAround(period, from);
    // The last week of 9999 ends in a year of five digits, which sorts first as text.
    if (to >= range.to || to < from) {
      return [...periods, { from, to: range.to }];
    }
    periods.push({ from, to });
    from = daysAfter(to, 1);
  }
}

function cutTo(range: DayRange, { from, to }: DayRange): DayRange {
  return { from: from < range.from ? range.from : from, to: to > range.to ? range.to : to };
}

function labelPattern(period: Period, range: DayRange): string {
  if (period === 'day' && lengthInDays(range) <= 7) {
    return 'EEE';
  }
  return period === 'month' && range.from.slice(0, 4) !== range.to.slice(0, 4) ? 'MMM ’yy' : LABELS[period];
}

/** Groups days by day, week or month to suit the range. A range of over three years has a bar for each year with logs. */
export function timelineOf(range: DayRange, days: readonly KeyedTally[]): Timeline {
  const length = lengthInDays(range);
  const period = (['day', 'week', 'month'] as const).find(each => length <= MOST_DAYS[each]) ?? 'year';
  const years = [...new Set(days.map(day => `${day.key.slice(0, 4)}-01-01`))].sort();
  const spans =
    period === 'year' ? years.map(year => cutTo(range, periodAround(period, year))) : periodsIn(range, period);
  const pattern = labelPattern(period, range);
  const buckets = spans.map(span => ({
    ...span,
    ...addUp(days.filter(day => day.key >= span.from && day.key <= span.to)),
    label: format(localNoon(span.from), pattern),
  }));
  return { period, buckets };
}
