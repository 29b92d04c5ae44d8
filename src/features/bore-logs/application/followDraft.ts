import type { BoreLog } from '../../../domain/boreLog';
import { sameContent } from '../../../domain/logContent';
import type { HeldLog, LogLedger } from '../../../domain/ports/logStore';

export interface OpenDraft {
  held: HeldLog;
  seen: BoreLog;
}

/**
 * Finds the log that an open editor is showing. A sync may have moved its text to a new id since the
 * last save; typing then carries on there, rather than making one more copy with every conflict.
 */
export async function followDraft(ledger: LogLedger, seen: BoreLog): Promise<OpenDraft> {
  const held = await ledger.hold(seen.id);
  if (held.shown && sameContent(held.shown, seen)) {
    // A refusal or a rejection may have handed the same text back under another status.
    return { held, seen: held.shown };
  }
  const copyId = await ledger.latestCopyOf(seen.id);
  const copy = copyId === undefined ? undefined : await ledger.hold(copyId);
  return copy?.shown?.status === 'draft' && sameContent(copy.shown, seen)
    ? { held: copy, seen: copy.shown }
    : { held, seen };
}

/** Whether this device has unsent work on the log that the editor is not showing. No server would catch that. */
export function isOvertaken({ held, seen }: OpenDraft): boolean {
  return held.working !== undefined && held.shown !== seen;
}
