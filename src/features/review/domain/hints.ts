import type { BoreLog } from '../../../domain/boreLog';
import { spellDay, type Day } from '../../../domain/days';
import { formatFeet } from '../../../domain/feet';
import { spellSpan, stationSpan, type StationSpan } from '../../../domain/stationing';
import { hasOverage } from '../../../domain/validation';

/** Something worth a reviewer's second look. It never stands in the way of a decision. */
export interface Hint {
  kind: 'footage' | 'overage' | 'overlap' | 'late' | 'copy';
  message: string;
  /** The log to compare with. */
  otherLogId?: string;
}

/** Another log on the same work order. */
export interface Neighbour extends StationSpan {
  id: string;
  log_date: Day | null;
}

/** The way down and back up, and a last part rod, make a bore a little longer than its stationing. */
const SLACK_FT = 10;
const SLACK_SHARE = 0.05;

function footageHint({ drilled_ft }: BoreLog, span: StationSpan | null): Hint[] {
  const covered = span ? Math.abs(span.to - span.from) : 0;
  if (
    drilled_ft === null ||
    covered === 0 ||
    Math.abs(drilled_ft - covered) <= Math.max(SLACK_FT, covered * SLACK_SHARE)
  ) {
    return [];
  }
  return [
    {
      kind: 'footage',
      message: `Drilled footage is ${formatFeet(drilled_ft)}, but the stations cover ${formatFeet(covered)}.`,
    },
  ];
}

function sharedFeet(a: StationSpan, b: StationSpan): number {
  const start = Math.max(Math.min(a.from, a.to), Math.min(b.from, b.to));
  const end = Math.min(Math.max(a.from, a.to), Math.max(b.from, b.to));
  return end - start;
}

/** Stationing restarts within a job, so many logs may overlap. Only the closest match is named. */
function overlapHint(span: StationSpan | null, neighbours: readonly Neighbour[]): Hint[] {
  if (!span) {
    return [];
  }
  const unshared = (other: StationSpan): number =>
    Math.abs(span.to - span.from) + Math.abs(other.to - other.from) - 2 * sharedFeet(span, other);
  const overlapping = neighbours.filter(other => sharedFeet(span, other) > 0);
  const [closest, ...rest] = overlapping.sort((a, b) => unshared(a) - unshared(b));
  if (!closest) {
    return [];
  }
  const more = rest.length > 0 ? `, and also ${rest.length} more on this work order` : '';
  const message = `Overlaps ${formatFeet(sharedFeet(span, closest))} of the log of ${spellDay(closest.log_date)} (${spellSpan(closest)})${more}.`;
  return [{ kind: 'overlap', message, otherLogId: closest.id }];
}

/** `originalInSight`: whether the log that this one is a copy of can be opened on this device. */
export function hintsFor(log: BoreLog, neighbours: readonly Neighbour[], originalInSight: boolean): Hint[] {
  const span = stationSpan(log.stations);
  const hints = [...footageHint(log, span), ...overlapHint(span, neighbours)];
  if (hasOverage(log)) {
    hints.push({
      kind: 'overage',
      message: `Installed footage (${formatFeet(log.installed_ft)}) is more than 10% over drilled. This was confirmed when it was entered.`,
    });
  }
  if (log.late) {
    hints.push({ kind: 'late', message: 'It arrived after the work order closed or its author’s assignment ended.' });
  }
  if (log.copy_of !== null) {
    hints.push({
      kind: 'copy',
      message: 'It began as a copy of another log, after a sync conflict. Check that the bore is not counted twice.',
      otherLogId: originalInSight ? log.copy_of : undefined,
    });
  }
  return hints;
}
