import { count, eq, sum } from 'drizzle-orm';
import { fromHundredths } from '../../../domain/feet';
import type { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { confirmedLogs as logs } from '../../../infrastructure/database/schema';
import type { OrderTotals } from '../domain/orderTotals';

/** Sums only what the server has confirmed, as Production does, so that the two agree on every device. */
export class OrderTotalsRepository {
  constructor(private readonly database: DeviceDatabase) {}

  async of(workOrderId: string): Promise<OrderTotals> {
    const rows = await this.database.read(queries =>
      queries
        .select({
          status: logs.status,
          logs: count(),
          drilled: sum(logs.drilled_hundredths),
          installed: sum(logs.installed_hundredths),
        })
        .from(logs)
        .where(eq(logs.work_order_id, workOrderId))
        .groupBy(logs.status),
    );
    return Object.fromEntries(
      rows.map(row => [
        row.status,
        {
          logs: row.logs,
          drilled_ft: fromHundredths(Number(row.drilled)),
          installed_ft: fromHundredths(Number(row.installed)),
        },
      ]),
    );
  }
}
