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

export interface Missed {
  /** Empty for a change that leaves no history, such as an edit. */
  byOthers: HistoryEntry[];
  /** The server turned down something that the reader had done. */
  undone: boolean;
}

/** Null when the reader has missed nothing: the log looks the same, or they changed it themselves. */
export function missedSince(seen: Reading, now: Reading, readerId: string): Missed | null {
  const added = now.history.filter((entry, index) => !sameStep(entry, seen.history[index]));
  const byOthers = added.filter(entry => entry.by !== readerId);
  const undone = seen.history.some((entry, index) => entry.waiting && !sameStep(entry, now.history[index]));
  const edited = added.length === 0 && !looksTheSame(seen.log, now.log);
  return byOthers.length > 0 || undone || edited ? { byOthers, undone } : null;
}
