import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lastDayOfISOWeek } from 'date-fns/lastDayOfISOWeek';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { dayOf, localNoon, spellDay, type Day } from '../../../domain/days';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export type Period = 'day' | 'week' | 'month' | 'year';

/** The day, the week from Monday to Sunday, the month or the year that holds `day`. */
export function periodAround(period: Period, day: Day): DayRange {
  switch (period) {
    case 'day':
      return { from: day, to: day };
    case 'week':
      return { from: dayOf(startOfISOWeek(localNoon(day))), to: dayOf(lastDayOfISOWeek(localNoon(day))) };
    case 'month':
      return { from: `${day.slice(0, 7)}-01`, to: dayOf(lastDayOfMonth(localNoon(day))) };
    case 'year':
      return { from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
  }
}

export function daysAfter(day: Day, count: number): Day {
  return dayOf(addDays(localNoon(day), count));
}

export function lengthInDays({ from, to }: DayRange): number {
  return differenceInCalendarDays(localNoon(to), localNoon(from)) + 1;
}

export function sameRange(a: DayRange, b: DayRange): boolean {
  return a.from === b.from && a.to === b.to;
}

/** The range just before or after. Whole months move by months, all else by days. Null off the calendar's ends. */
export function adjacentRange(range: DayRange, step: -1 | 1): DayRange | null {
  const [from, to] = [localNoon(range.from), localNoon(range.to)];
  const months = step * (differenceInCalendarMonths(to, from) + 1);
  const days = step * lengthInDays(range);
  const [first, last] =
    from.getDate() === 1 && isLastDayOfMonth(to)
      ? [addMonths(from, months), lastDayOfMonth(addMonths(to, months))]
      : [addDays(from, days), addDays(to, days)];
  return first.getFullYear() < 1 || last.getFullYear() > 9999 ? null : { from: dayOf(first), to: dayOf(last) };
}

export interface NamedRange {
  label: string;
  range: DayRange;
}

export function usualRanges(today: Day): NamedRange[] {
  const before = (period: Period): DayRange => periodAround(period, daysAfter(periodAround(period, today).from, -1));
  return [
    { label: 'Today', range: periodAround('day', today) },
    { label: 'This week', range: periodAround('week', today) },
    { label: 'Last week', range: before('week') },
    { label: 'This month', range: periodAround('month', today) },
    { label: 'Last month', range: before('month') },
    { label: 'This year', range: periodAround('year', today) },
  ];
}

/** "Jan 4 – Jan 10, 2027", with the year twice only when it differs. */
export function spellRange({ from, to }: DayRange): string {
  if (from === to) {
    return format(localNoon(from), 'EEE, MMM d, yyyy');
  }
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${sameYear ? format(localNoon(from), 'MMM d') : spellDay(from)} – ${spellDay(to)}`;
}
