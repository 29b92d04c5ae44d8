import { and, eq, inArray, ne, notInArray, or, sql } from 'drizzle-orm';
import type { BoreLog } from '../../../domain/boreLog';
import { unpackLog } from '../../../domain/packedLog';
import type { Unsubscribe } from '../../../domain/ports/platform';
import type { SyncPosition } from '../../../domain/queue/syncPosition';
import type { Entity, PullPage } from '../../../domain/syncWire';
import { builtOnce } from '../../../infrastructure/database/builtOnce';
import { isAmong, upsertRows } from '../../../infrastructure/database/bulk';
import type { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { DrizzleLogLedger } from '../../../infrastructure/database/DrizzleLogStore';
import {
  assignments,
  companies,
  confirmedLogs,
  corrections,
  divisions,
  logsToRecheck,
  pdfDocuments,
  syncItems,
  users,
  workingLogs,
  workOrders,
} from '../../../infrastructure/database/schema';
import { readSetting, writeSetting } from '../../../infrastructure/database/settings';
import type { SyncLedger, SyncStore } from '../application/SyncLedger';
import type { ItemOutline } from '../domain/planBatch';

const PLAIN_TABLES = {
  companies,
  divisions,
  users,
  work_orders: workOrders,
  assignments,
  corrections,
  pdf_documents: pdfDocuments,
};
/** What a write adds to a request besides its payload. */
const WRITE_OVERHEAD_BYTES = 200;
const RECHECKS_AT_A_TIME = 200;

const selectOutline = builtOnce(queries => {
  const { id, record_id, op, state, attempts, next_try_at, payload, position } = syncItems;
  const bytes = sql<number>`length(${payload}) + ${WRITE_OVERHEAD_BYTES}`;
  return queries.select({ id, record_id, op, state, attempts, next_try_at, bytes }).from(syncItems).orderBy(position);
});

class DrizzleSyncLedger extends DrizzleLogLedger implements SyncLedger {
  outline(): Promise<ItemOutline[]> {
    return selectOutline(this.queries).all();
  }

  position(): Promise<SyncPosition | null> {
    return readSetting(this.queries, 'sync_position');
  }

  savePosition(position: SyncPosition): Promise<void> {
    return writeSetting(this.queries, 'sync_position', position);
  }

  markSynced(at: number): Promise<void> {
    return writeSetting(this.queries, 'last_synced_at', at);
  }

  async storePage(page: PullPage): Promise<void> {
    const removed = (entity: Entity): string[] =>
      (page.removed ?? []).filter(row => row.entity === entity).map(row => row.id);
    await this.forgetLogs(removed('bore_logs'));
    for (const [entity, table] of Object.entries(PLAIN_TABLES)) {
      const ids = removed(entity as Entity);
      if (ids.length > 0) {
        await this.queries.delete(table).where(isAmong(table.id, ids));
      }
    }
    await upsertRows(this.queries, companies, page.companies ?? []);
    await upsertRows(this.queries, divisions, page.divisions ?? []);
    await upsertRows(this.queries, users, page.users ?? []);
    await upsertRows(this.queries, workOrders, page.work_orders ?? []);
    await upsertRows(this.queries, assignments, page.assignments ?? []);
    await this.confirmLogs(page.bore_logs ?? []);
    await this.confirmCorrections(page.corrections ?? []);
    await this.confirmPdfs(page.pdf_documents ?? []);
  }

  async hasOrder(workOrderId: string): Promise<boolean> {
    return (await this.queries.$count(workOrders, eq(workOrders.id, workOrderId))) > 0;
  }

  async hasPdf(logId: string, version: number): Promise<boolean> {
    return (
      (await this.queries.$count(
        pdfDocuments,
        and(eq(pdfDocuments.bore_log_id, logId), eq(pdfDocuments.version, version)),
      )) > 0
    );
  }

  async beginRecheck(): Promise<void> {
    const { queries, ownerId } = this;
    const kept = or(
      eq(confirmedLogs.author_id, ownerId),
      inArray(confirmedLogs.id, queries.select({ id: workingLogs.id }).from(workingLogs)),
    );
    await queries
      .insert(logsToRecheck)
      .select(queries.select({ id: confirmedLogs.id, record: confirmedLogs.record }).from(confirmedLogs).where(kept))
      .onConflictDoNothing();
    await queries
      .delete(confirmedLogs)
      .where(notInArray(confirmedLogs.id, queries.select({ id: logsToRecheck.id }).from(logsToRecheck)));
    // They stay on the screen meanwhile; at revision 0, whatever the server sends replaces them.
    await queries.update(confirmedLogs).set({ revision: 0 });
    for (const table of Object.values(PLAIN_TABLES)) {
      await queries.delete(table).where(ne(table.id, ownerId));
    }
  }

  async takeRechecks(): Promise<BoreLog[]> {
    const rows = await this.queries.select().from(logsToRecheck).limit(RECHECKS_AT_A_TIME);
    const ids = rows.map(row => row.id);
    await this.queries.delete(logsToRecheck).where(isAmong(logsToRecheck.id, ids));
    await this.queries.delete(confirmedLogs).where(and(isAmong(confirmedLogs.id, ids), eq(confirmedLogs.revision, 0)));
    return rows.map(row => unpackLog(row.record));
  }
}

export class DrizzleSyncStore implements SyncStore {
  constructor(
    private readonly database: DeviceDatabase,
    private readonly ownerId: string,
  ) {}

  read<Result>(work: (ledger: SyncLedger) => Promise<Result>): Promise<Result> {
    return this.database.read(queries => work(new DrizzleSyncLedger(queries, this.ownerId)));
  }

  write<Result>(work: (ledger: SyncLedger) => Promise<Result>): Promise<Result> {
    return this.database.write(queries => work(new DrizzleSyncLedger(queries, this.ownerId)));
  }

  watchQueue(listener: (waiting: boolean) => void): Unsubscribe {
    let known: boolean | undefined;
    let watching = true;
    const look = async (): Promise<void> => {
      // If the queue cannot be read, it is safer to take it for full.
      const waiting = await this.database.read(queries => queries.$count(syncItems)).then(Boolean, () => true);
      if (watching && waiting !== known) {
        listener((known = waiting));
      }
    };
    look();
    const stop = this.database.subscribe(topics => topics.has('queue') && look());
    return () => {
      watching = false;
      stop();
    };
  }
}
