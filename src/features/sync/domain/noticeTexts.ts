import { describeChanges } from '../../../domain/correctionSummary';
import type { LogSnapshot } from '../../../domain/logContent';
import type { NoticeText } from '../../../domain/queue/notice';
import type { QueuedWrite } from '../../../domain/queue/syncItem';

/** A queued write in a crew's words. */
export function nameWrite(write: QueuedWrite): string {
  if (write.op === 'status_change') {
    return { submit: 'submission', approve: 'approval', reject: 'rejection', archive: 'archiving' }[
      write.payload.action
    ];
  }
  return { upsert: 'changes', correction: 'correction', delete: 'deletion', pdf: 'PDF' }[write.op];
}

export function listChanges(before: LogSnapshot, after: LogSnapshot): string[] {
  return describeChanges(before, after).map(({ label, from, to }) => `${label}: ${from}→${to}`);
}

/** The reasons and corrected values in writes that are leaving the queue unapplied. */
export function typedIn(writes: readonly QueuedWrite[]): string | null {
  const lines = writes.flatMap(({ op, payload }) => [
    ...('reason' in payload ? [`Reason: ${payload.reason}`] : []),
    ...(op === 'correction' ? listChanges(payload.before, { ...payload.before, ...payload.after }) : []),
  ]);
  return lines.length > 0 ? lines.join('\n') : null;
}

export const NOTICES = {
  moved: {
    title: 'This draft was deleted on another device',
    message: 'Your work on it was kept, as a new log.',
  },
  deleteLost: {
    title: 'A draft was not deleted',
    message: 'It was edited or submitted on another device first, so it was kept.',
  },
  orderLostInRestore: {
    title: 'The server was restored from a backup',
    message: 'This log’s work order is not in it, so the log is a draft again. Choose a work order and submit it.',
  },
  editLostInRestore: {
    title: 'The server was restored from a backup',
    message:
      'It has another version of this log. Yours is kept as a draft copy; check that it is not the same bore before you submit it.',
  },
  correctionLostInRestore: {
    title: 'The server was restored from a backup',
    message: 'A correction to this log is not in it. Ask your supervisor to make it again.',
  },
} satisfies Record<string, NoticeText>;

export function notApplied(write: QueuedWrite, why: string): NoticeText {
  return { title: `Your ${nameWrite(write)} did not go through`, message: why };
}
