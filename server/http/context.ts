import type { Change } from '../database/receipts';
import type { Store } from '../database/Store';
import type { Passwords } from '../accounts/secrets';

/** What every route is given. */
export interface Context {
  store: Store;
  now: () => number;
  setupCode: string;
  publicUrl: () => string;
  smtpUrl: string | undefined;
  passwords: Passwords;
}

export function write<Result>(context: Context, work: (change: Change) => Promise<Result>): Promise<Result> {
  return context.store.write((db, changes) => work({ db, changes, now: context.now() }));
}

export function isoTime(moment: number): string {
  return new Date(moment).toISOString();
}
