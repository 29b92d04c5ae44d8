const DISK_FULL = /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC/i;
/** What a browser's SQLite says when its storage quota is used up, among other causes. */
const WRITE_FAILED = /SQLITE_IOERR|disk I\/O error/i;

/** Any failure, in words fit for the screen. */
export function explain(error: unknown): string {
  const failure = error as { message?: string; cause?: unknown } | null | undefined;
  // A failed query's own message is its SQL and parameters; the reason is in its cause.
  if (failure?.cause && failure.message?.startsWith('Failed query')) {
    return explain(failure.cause);
  }
  if (DISK_FULL.test(String(error))) {
    return 'This device is out of storage. Free some space and try again.';
  }
  if (WRITE_FAILED.test(String(error))) {
    return 'This device’s storage failed, and may be full. Free some space and try again.';
  }
  return failure?.message ?? String(error);
}
