import { format } from 'date-fns/format';

/** A calendar day, YYYY-MM-DD. It never passes through a time zone. */
export type Day = string;

/** The day on the wall calendar of this device. */
export function dayOf(moment: Date | number): Day {
  return format(moment, 'yyyy-MM-dd');
}

/** Noon is clear of every clock change, so date arithmetic from it keeps the day. */
export function localNoon(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function spellDay(day: Day | null): string {
  return day === null ? 'No date' : format(localNoon(day), 'MMM d, yyyy');
}

/** An instant, in the reader's own time zone. */
export function spellMoment(moment: string | number): string {
  return format(new Date(moment), 'MMM d, yyyy, h:mm a');
}
