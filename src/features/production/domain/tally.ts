import { formatAmount, formatFeet, fromHundredths } from '../../../domain/feet';
import { counted } from '../../../domain/plural';

/** Footage is in whole hundredths of a foot until it is shown, so that every sum is exact. */
export interface Tally {
  logs: number;
  drilled: number;
  installed: number;
}

/** The tally of one person, work order or day. */
export interface KeyedTally extends Tally {
  key: string;
}

export interface PersonTally extends KeyedTally {
  /** How many different log dates. */
  days: number;
}

export const NO_LOGS: Tally = { logs: 0, drilled: 0, installed: 0 };

export function addUp(tallies: readonly Tally[]): Tally {
  return tallies.reduce(
    (sum, tally) => ({
      logs: sum.logs + tally.logs,
      drilled: sum.drilled + tally.drilled,
      installed: sum.installed + tally.installed,
    }),
    NO_LOGS,
  );
}

/** Drilled hundredths a day worked, or null with no days. */
export function dailyRate({ drilled, days }: { drilled: number; days: number }): number | null {
  return days === 0 ? null : Math.round(drilled / days);
}

export function spellHundredths(hundredths: number | null): string {
  return formatAmount(hundredths === null ? null : fromHundredths(hundredths));
}

export function spellFootage(hundredths: number): string {
  return formatFeet(fromHundredths(hundredths));
}

/** "+120", "−35.5" or "0". */
export function spellDifference(hundredths: number): string {
  return `${['−', '', '+'][Math.sign(hundredths) + 1]}${spellHundredths(Math.abs(hundredths))}`;
}

export function spellBothFootages({ drilled, installed }: Tally): string {
  return `${spellFootage(drilled)} drilled · ${spellFootage(installed)} installed`;
}

export function spellTally(tally: Tally): string {
  return `${counted(tally.logs, 'log')} · ${spellBothFootages(tally)}`;
}
