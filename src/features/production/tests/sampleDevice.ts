import type { BoreLog } from '../../../domain/boreLog';
import { startDraft } from '../../../domain/logChanges';
import { logContentSchema } from '../../../domain/logContent';
import { packLog } from '../../../domain/packedLog';
import { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { DrizzleLogLedger } from '../../../infrastructure/database/DrizzleLogStore';
import { openEncryptedFile } from '../../../infrastructure/platform/node/sqlConnection';
import { ProductionReports } from '../application/ProductionReports';
import { thisWeek, type ProductionView } from '../domain/productionView';
import { DrizzleProductionStore } from '../infrastructure/DrizzleProductionStore';

export const ADMIN = { id: 'admin', role: 'admin' } as const;

export function viewOf(from: string, to: string, more: Partial<ProductionView> = {}): ProductionView {
  return { ...thisWeek(from), from, to, ...more };
}

export function sampleLog(id: string, fields: Partial<BoreLog>): BoreLog {
  const identity = { id, client_key: id, author_id: 'worker', copy_of: null };
  const draft = startDraft(identity, logContentSchema.parse({}), '2026-01-01T00:00:00.000Z');
  return { ...draft, status: 'approved', approver_id: 'supervisor', work_order_id: 'order', revision: 1, ...fields };
}

/** A device database with no server behind it. `statements` lists all that it has run. */
export async function sampleDevice(daysInSlice?: number) {
  const connection = openEncryptedFile(':memory:', '');
  const statements: Parameters<typeof connection.run>[] = [];
  const database = await DeviceDatabase.open({
    close: connection.close,
    run: (...statement) => {
      statements.push(statement);
      return connection.run(...statement);
    },
  });
  return {
    connection,
    statements,
    database,
    reports: new ProductionReports(new DrizzleProductionStore(database, daysInSlice)),
    confirm: (logs: BoreLog[]) =>
      database.write(queries => new DrizzleLogLedger(queries, ADMIN.id).confirmLogs(logs.map(packLog))),
  };
}
