import type { BoreLog, Correction, LogEvent } from '../../../domain/boreLog';
import type { LogSnapshot } from '../../../domain/logContent';
import { queuedCorrections } from '../../../domain/queue/queuedCorrections';
import type { SyncItem } from '../../../domain/queue/syncItem';

export interface HistoryEntry extends Omit<LogEvent, 'action'> {
  action: LogEvent['action'] | 'correct';
  correction?: { before: LogSnapshot; after: LogSnapshot };
  /** It is still in this device's queue. */
  waiting: boolean;
}

function entryOf(
  { editor_id, created_at, version, reason, before, after }: Correction,
  waiting: boolean,
): HistoryEntry {
  return { action: 'correct', by: editor_id, at: created_at, version, reason, correction: { before, after }, waiting };
}

/** Everything that led to `log`, oldest first. The order comes from versions, never from anyone's clock. */
export function historyOf(
  log: BoreLog,
  corrections: readonly Correction[],
  items: readonly SyncItem[],
  ownerId: string,
): HistoryEntry[] {
  const queued = queuedCorrections(items, ownerId).map(correction => entryOf(correction, true));
  // A pull may have brought corrections that the working copy on the screen does not include.
  const confirmedUpTo = log.version - queued.length;
  const confirmed = corrections
    .filter(({ version }) => version <= confirmedUpTo)
    .map(correction => entryOf(correction, false));
  const firstQueuedEvent = log.events.length - items.filter(item => item.op === 'status_change').length;
  const events = log.events.map((event, index) => ({ ...event, waiting: index >= firstQueuedEvent }));
  // The sort is stable, so a correction stays ahead of what was done to the version that it made.
  return [...confirmed, ...queued, ...events].sort((a, b) => a.version - b.version);
}

const DEEDS: Record<HistoryEntry['action'], string> = {
  submit: 'Submitted',
  approve: 'Approved',
  reject: 'Rejected',
  archive: 'Archived',
  correct: 'Corrected',
  deliver: 'Delivered for its author',
};

/** "Approved by Ana Ruiz". */
export function spellEntry(entry: HistoryEntry, authorId: string, nameOf: (userId: string) => string): string {
  const deed = entry.action === 'approve' && entry.by === authorId ? 'Self-approved' : DEEDS[entry.action];
  return `${deed} by ${nameOf(entry.by)}`;
}
