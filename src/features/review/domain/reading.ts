import type { BoreLog } from '../../../domain/boreLog';
import { looksTheSame } from '../../../domain/queue/Outbox';
import type { HistoryEntry } from './history';

/** A log as it stood on the screen at one moment. */
export interface Reading {
  log: BoreLog;
  history: HistoryEntry[];
}

const sameStep = (a: HistoryEntry, b: HistoryEntry | undefined): boolean =>
  a.action === b?.action && a.by === b.by && a.version === b.version;

/**
 * Null when the reader has missed nothing: the log looks the same, or they changed it themselves.
 * Otherwise what others did meanwhile, which is empty for a change that leaves no history, such as an edit.
 */
export function missedSince(seen: Reading, now: Reading, readerId: string): HistoryEntry[] | null {
  const added = now.history.filter((entry, index) => !sameStep(entry, seen.history[index]));
  const byOthers = added.filter(entry => entry.by !== readerId);
  return byOthers.length > 0 || (added.length === 0 && !looksTheSame(seen.log, now.log)) ? byOthers : null;
}
