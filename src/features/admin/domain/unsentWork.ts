import type { UserDevice } from '../../../domain/accountWire';
import type { User } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';

export interface UnsentWork {
  user: User;
  logs: number;
  /** The oldest of the reports that make up the count. */
  reportedAt: string;
}

/** People whose devices last reported unsent logs. The disabled come first, since their work cannot arrive by itself. */
export function unsentWork(roster: Roster, devices: readonly UserDevice[]): UnsentWork[] {
  const found = new Map<string, UnsentWork>();
  for (const { user_id, waiting_count, waiting_reported_at } of devices) {
    const user = roster.users.get(user_id);
    if (user && waiting_count > 0 && waiting_reported_at) {
      const { logs = 0, reportedAt = waiting_reported_at } = found.get(user_id) ?? {};
      const oldest = reportedAt < waiting_reported_at ? reportedAt : waiting_reported_at;
      found.set(user_id, { user, logs: logs + waiting_count, reportedAt: oldest });
    }
  }
  return [...found.values()].sort(
    (a, b) => Number(a.user.active) - Number(b.user.active) || Date.parse(a.reportedAt) - Date.parse(b.reportedAt),
  );
}
