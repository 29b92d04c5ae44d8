import { countDistinct, eq } from 'drizzle-orm';
import type { SyncItem } from '../../../domain/queue/syncItem';
import { isAmong } from '../../../infrastructure/database/bulk';
import type { DeviceDatabase, Queries } from '../../../infrastructure/database/DeviceDatabase';
import { confirmedLogs, notices, syncItems, workingLogs } from '../../../infrastructure/database/schema';
import type { LogHeading, QueuedLog, QueueView, ShownNotice } from '../application/QueueView';
import { byLog } from '../domain/planBatch';

/** Not through `shown_logs`, which hides a draft whose delete is still waiting. */
async function headingsOf(queries: Queries, ids: string[]): Promise<Map<string, LogHeading>> {
  const headings = new Map<string, LogHeading>();
  for (const layer of [confirmedLogs, workingLogs]) {
    const { id, work_order_id, log_date, drilled_hundredths } = layer;
    const rows = await queries
      .select({ id, work_order_id, log_date, drilled_hundredths })
      .from(layer)
      .where(isAmong(id, ids));
    rows.forEach(row => headings.set(row.id, row));
  }
  return headings;
}

export class DrizzleQueueView implements QueueView {
  constructor(private readonly database: DeviceDatabase) {}

  async countWaitingLogs(): Promise<number> {
    const [row] = await this.database.read(queries =>
      queries.select({ logs: countDistinct(syncItems.record_id) }).from(syncItems),
    );
    return row?.logs ?? 0;
  }

  queuedLogs(): Promise<QueuedLog[]> {
    return this.database.read(async queries => {
      const chains = byLog((await queries.select().from(syncItems).orderBy(syncItems.position)) as SyncItem[]);
      const headings = await headingsOf(queries, [...chains.keys()]);
      return [...chains].map(([id, items]) => ({ id, items, heading: headings.get(id) }));
    });
  }

  notices(): Promise<ShownNotice[]> {
    return this.database.read(async queries => {
      const rows = await queries.select().from(notices).where(eq(notices.dismissed, false)).orderBy(notices.created_at);
      const headings = await headingsOf(
        queries,
        rows.map(row => row.copy_id ?? row.record_id),
      );
      return rows.map(row => ({ ...row, heading: headings.get(row.copy_id ?? row.record_id) }));
    });
  }

  async dismissNotice(id: string): Promise<void> {
    await this.database.write(queries => queries.update(notices).set({ dismissed: true }).where(eq(notices.id, id)));
  }
}
