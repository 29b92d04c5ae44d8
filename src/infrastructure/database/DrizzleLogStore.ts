import { and, desc, eq, isNotNull, ne, notExists, sql } from 'drizzle-orm';
import type { BoreLog, Correction, PdfDocument } from '../../domain/boreLog';
import { packLog, unpackLog, type PackedLog } from '../../domain/packedLog';
import type { Actor } from '../../domain/permissions';
import type { HeldLog, LogLedger, LogStore } from '../../domain/ports/logStore';
import type { Notice } from '../../domain/queue/notice';
import type { SyncItem } from '../../domain/queue/syncItem';
import { builtOnce } from './builtOnce';
import { isAmong, upsertRows } from './bulk';
import type { DeviceDatabase, Queries } from './DeviceDatabase';
import { logRow } from './logRow';
import {
  assignments,
  confirmedLogs,
  corrections,
  notices,
  pdfDocuments,
  syncItems,
  users,
  workingLogs,
} from './schema';

const selectConfirmed = builtOnce(queries =>
  queries
    .select({ record: confirmedLogs.record })
    .from(confirmedLogs)
    .where(eq(confirmedLogs.id, sql.placeholder('logId'))),
);
const selectWorking = builtOnce(queries =>
  queries
    .select({ record: workingLogs.record, deleted: workingLogs.deleted })
    .from(workingLogs)
    .where(eq(workingLogs.id, sql.placeholder('logId'))),
);
const selectItems = builtOnce(queries =>
  queries
    .select()
    .from(syncItems)
    .where(isAmong(syncItems.record_id, sql.placeholder('logIds')))
    .orderBy(syncItems.position),
);
const selectOwner = builtOnce(queries =>
  queries
    .select({ role: users.role, assignment: assignments.id })
    .from(users)
    .leftJoin(
      assignments,
      and(eq(assignments.user_id, users.id), eq(assignments.work_order_id, sql.placeholder('orderId'))),
    )
    .where(eq(users.id, sql.placeholder('userId'))),
);

export class DrizzleLogLedger implements LogLedger {
  constructor(
    protected readonly queries: Queries,
    protected readonly ownerId: string,
  ) {}

  async hold(logId: string): Promise<HeldLog> {
    const confirmedRow = await selectConfirmed(this.queries).get({ logId });
    const workingRow = await selectWorking(this.queries).get({ logId });
    const confirmed = confirmedRow && unpackLog(confirmedRow.record);
    const working = workingRow && unpackLog(workingRow.record);
    const shown = workingRow?.deleted ? undefined : (working ?? confirmed);
    return { confirmed, working, shown, items: await this.itemsOf([logId]) };
  }

  async actorOn(workOrderId: string | null): Promise<Actor> {
    const owner = await selectOwner(this.queries).get({ orderId: workOrderId ?? '', userId: this.ownerId });
    if (!owner) {
      throw new Error('The signed-in user is missing from this device');
    }
    return { id: this.ownerId, role: owner.role, assigned: owner.assignment !== null };
  }

  saveWorking(log: BoreLog): Promise<void> {
    return upsertRows(this.queries, workingLogs, [{ ...logRow(packLog(log)), deleted: false }]);
  }

  markDeleted(log: BoreLog): Promise<void> {
    return upsertRows(this.queries, workingLogs, [{ ...logRow(packLog(log)), deleted: true }]);
  }

  async releaseWorking(logIds: string[]): Promise<void> {
    const queuedWrites = this.queries
      .select({ id: syncItems.id })
      .from(syncItems)
      .where(and(eq(syncItems.record_id, workingLogs.id), ne(syncItems.op, 'pdf')));
    await this.queries.delete(workingLogs).where(and(isAmong(workingLogs.id, logIds), notExists(queuedWrites)));
  }

  async addItems(items: SyncItem[]): Promise<void> {
    await this.queries.insert(syncItems).values(items);
  }

  async updateItems(ids: string[], change: Parameters<LogLedger['updateItems']>[1]): Promise<void> {
    if (ids.length > 0) {
      await this.queries.update(syncItems).set(change).where(isAmong(syncItems.id, ids));
    }
  }

  async removeItems(ids: string[]): Promise<void> {
    await this.queries.delete(syncItems).where(isAmong(syncItems.id, ids));
  }

  async itemsOf(logIds: string[]): Promise<SyncItem[]> {
    return (await selectItems(this.queries).all({ logIds: JSON.stringify(logIds) })) as SyncItem[];
  }

  confirmLogs(logs: PackedLog[]): Promise<void> {
    return upsertRows(
      this.queries,
      confirmedLogs,
      logs.map(logRow),
      sql`excluded.revision >= ${confirmedLogs.revision}`,
    );
  }

  confirmCorrections(records: Correction[]): Promise<void> {
    const rows = records.map(record => ({
      id: record.id,
      bore_log_id: record.bore_log_id,
      version: record.version,
      record,
    }));
    return upsertRows(this.queries, corrections, rows);
  }

  confirmPdfs(documents: PdfDocument[]): Promise<void> {
    return upsertRows(this.queries, pdfDocuments, documents);
  }

  async forgetLogs(logIds: string[]): Promise<void> {
    if (logIds.length > 0) {
      await this.queries.delete(confirmedLogs).where(isAmong(confirmedLogs.id, logIds));
      await this.queries.delete(corrections).where(isAmong(corrections.bore_log_id, logIds));
      await this.queries.delete(pdfDocuments).where(isAmong(pdfDocuments.bore_log_id, logIds));
    }
  }

  async addNotice(notice: Notice): Promise<void> {
    await this.queries.insert(notices).values(notice);
  }

  async latestCopyOf(logId: string): Promise<string | undefined> {
    const latest = await this.queries
      .select({ copy_id: notices.copy_id })
      .from(notices)
      .where(and(eq(notices.record_id, logId), isNotNull(notices.copy_id)))
      .orderBy(desc(sql`rowid`))
      .get();
    return latest?.copy_id ?? undefined;
  }
}

export class DrizzleLogStore implements LogStore {
  constructor(
    private readonly database: DeviceDatabase,
    private readonly ownerId: string,
  ) {}

  read<Result>(work: (ledger: LogLedger) => Promise<Result>): Promise<Result> {
    return this.database.read(queries => work(new DrizzleLogLedger(queries, this.ownerId)));
  }

  write<Result>(work: (ledger: LogLedger) => Promise<Result>): Promise<Result> {
    return this.database.write(queries => work(new DrizzleLogLedger(queries, this.ownerId)));
  }
}
