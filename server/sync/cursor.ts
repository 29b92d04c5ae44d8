import { invalidInput } from '../../src/domain/refusal';
import { digest } from '../accounts/secrets';
import type { Tables } from '../database/tables';

/** How far a device has read, in the change counter's numbers. */
export interface Cursor {
  logs: number;
  directory: number;
  /** Where the counter stood at the first page. The device never had what was lost before that. */
  start: number;
  /** Logs still to come, so that they are counted once and not for each page. */
  remaining: number;
}

const FORM = /^([\w-]{8})([\w-]{8})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/;

function tag(id: string): string {
  return digest(id).slice(0, 8);
}

export function spellCursor(
  { logs, directory, start, remaining }: Cursor,
  meta: Tables['meta'],
  userId: string,
): string {
  return [tag(meta.epoch) + tag(userId), logs, directory, start, remaining].join('.');
}

export function checkCursorForm(text: string | undefined): void {
  if (text && !FORM.test(text)) {
    throw invalidInput({ since: 'That is not a cursor from this server' });
  }
}

/** No cursor, or one from another epoch or another user, starts from the beginning. */
export function readCursor(text: string | undefined, meta: Tables['meta'], userId: string): Cursor {
  checkCursorForm(text);
  const [, epochTag, userTag, ...numbers] = FORM.exec(text ?? '') ?? [];
  const [logs = 0, directory = 0, start = 0, remaining = 0] = numbers.map(Number);
  const isOurs = epochTag === tag(meta.epoch) && userTag === tag(userId) && Math.max(logs, directory) <= meta.counter;
  return isOurs ? { logs, directory, start, remaining } : { logs: 0, directory: 0, start: meta.counter, remaining: 0 };
}
