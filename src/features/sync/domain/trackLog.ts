import { spellMoment } from '../../../domain/days';
import { counted } from '../../../domain/plural';
import { writesOf, type ItemState, type SyncItem } from '../../../domain/queue/syncItem';
import type { FieldErrors } from '../../../domain/refusal';
import { waitBeforeTry } from './backoff';
import { nameWrite } from './noticeTexts';

/** Where one log's queued work stands, like a parcel. */
export interface Tracking {
  state: ItemState;
  /** "Changes, then submission". */
  waiting: string;
  since: string;
  attempts: number;
  lastError: string | null;
  /** What its author must fix, if the server refused it. */
  toFix: string[] | null;
  nextTry: string;
}

function spellWait(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / 1000);
  return seconds < 90 ? counted(seconds, 'second') : counted(Math.round(seconds / 60), 'minute');
}

function listFixes(fields: FieldErrors): string[] {
  return Object.entries(fields).map(([path, message]) => {
    const row = /^stations\.(\d+)\./.exec(path)?.[1];
    return row === undefined ? message : `Row ${Number(row) + 1}: ${message}`;
  });
}

/** `items` are one log's, oldest first, and at least one. */
export function trackLog(items: readonly SyncItem[], now: number, online: boolean): Tracking {
  // Its first write holds up the rest, so that one's news is the log's.
  const [head] = [...writesOf(items), ...items] as [SyncItem];
  const names = [...new Set(items.map(nameWrite))].join(', then ');
  const wait = waitBeforeTry(head, now);
  const whenOnline = wait > 0 ? `In ${spellWait(wait)}` : 'Within a minute';
  return {
    state: head.state,
    waiting: names.charAt(0).toUpperCase() + names.slice(1),
    since: spellMoment(Math.min(...items.map(item => item.created_at))),
    attempts: head.attempts,
    lastError: head.last_error,
    toFix: head.refused_fields && listFixes(head.refused_fields),
    nextTry: head.state === 'sending' ? 'Now' : online ? whenOnline : 'When there is a connection',
  };
}
