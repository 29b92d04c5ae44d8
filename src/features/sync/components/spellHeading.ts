import { spellDay } from '../../../domain/days';
import { formatFeet, fromHundredths } from '../../../domain/feet';
import type { LogHeading } from '../application/QueueView';

/** "Jan 6, 2027 · 400 ft". */
export function spellHeading({ log_date, drilled_hundredths }: LogHeading): string {
  return (
    spellDay(log_date) + (drilled_hundredths === null ? '' : ` · ${formatFeet(fromHundredths(drilled_hundredths))}`)
  );
}
