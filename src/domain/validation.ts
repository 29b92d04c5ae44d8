import { z } from 'zod';
import { formatAmount, hasTwoDecimalsAtMost, toHundredths } from './feet';
import { LIMITS } from './limits';
import type { LogContent, LogSnapshot, Station } from './logContent';
import type { FieldErrors } from './refusal';
import { stationToFeet } from './stationing';

export const STATION_FORM_MESSAGE = 'Write the station like 12+50';
export const OVERAGE_MESSAGE = 'Installed footage is more than 10% over drilled footage';

type Problem = string | undefined;

function measureProblem(label: string, value: number | null, min: number, max: number, unit: string): Problem {
  if (value === null) {
    return `${label} is required`;
  }
  if (value < min || value > max) {
    return `${label} must be between ${formatAmount(min)} and ${formatAmount(max)}${unit}`;
  }
  return hasTwoDecimalsAtMost(value) ? undefined : `${label} can have two decimals at most`;
}

export function stationProblems(row: Station): Partial<Record<keyof Station, Problem>> {
  const misshapen = stationToFeet(row.station) === null ? STATION_FORM_MESSAGE : undefined;
  return {
    station: row.station === null ? 'Station is required' : misshapen,
    depth_ft: measureProblem('Depth', row.depth_ft, 0, 100, ' ft'),
    offset_ft: row.offset_ft === null ? undefined : measureProblem('Offset', row.offset_ft, -500, 500, ' ft'),
  };
}

function countProblem(count: number | null): Problem {
  return count === null || Number.isInteger(count)
    ? measureProblem('Conduit count', count, 1, 24, '')
    : 'Conduit count must be a whole number';
}

/** A browser's date field takes a year typed as 27 for the year 0027, which no report would reach. */
function dayProblem(day: string | null): Problem {
  if (day === null) {
    return 'Date is required';
  }
  return day < '1900' ? 'Write the year in full, with four digits' : undefined;
}

/** What stands between a log and its submission or correction, in the order of the form. */
export function findProblems(log: LogContent): FieldErrors {
  const problems: FieldErrors = {};
  const note = (path: string, problem: Problem): void => {
    const typed = log.typed[path];
    const message = typed === undefined ? problem : `“${typed}” could not be read`;
    if (message !== undefined) {
      problems[path] = message;
    }
  };
  note('work_order_id', log.work_order_id === null ? 'Work order is required' : undefined);
  note('log_date', dayProblem(log.log_date));
  note('stations', log.stations.length === 0 ? 'Add at least one station' : undefined);
  log.stations.forEach((row, index) => {
    for (const [field, problem] of Object.entries(stationProblems(row))) {
      note(`stations.${index}.${field}`, problem);
    }
  });
  note('conduit_size_in', measureProblem('Conduit size', log.conduit_size_in, 0.01, 120, ' in'));
  note('conduit_type', log.conduit_type?.trim() ? undefined : 'Conduit type is required');
  note('conduit_count', countProblem(log.conduit_count));
  note('drilled_ft', measureProblem('Drilled footage', log.drilled_ft, 0, 5000, ' ft'));
  note('installed_ft', measureProblem('Installed footage', log.installed_ft, 0, 5000, ' ft'));
  return problems;
}

/** installed > drilled × 1.10, in integers so that exactly 10% is no overage. */
export function hasOverage({ drilled_ft, installed_ft }: Pick<LogSnapshot, 'drilled_ft' | 'installed_ft'>): boolean {
  return (
    drilled_ft !== null && installed_ft !== null && toHundredths(installed_ft) * 10 > toHundredths(drilled_ft) * 11
  );
}

const REASON_MESSAGE = 'Give a reason of 3 to 500 characters';
export const reasonSchema = z.string(REASON_MESSAGE).trim().min(3, REASON_MESSAGE).max(500, REASON_MESSAGE);

/** The pad that signatures are drawn on, in path units. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;

/** SVG path data and nothing else, since it is written into a page. */
export const signatureSchema = z
  .string()
  .max(LIMITS.signature, 'That signature is too long; clear it and sign again')
  .regex(/^\s*[Mm][MmLlHhVvCcSsQqTtZz\d\s,.-]*$/, 'A signature must be SVG path data');
