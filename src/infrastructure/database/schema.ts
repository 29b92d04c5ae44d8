import { sql } from 'drizzle-orm';
import { customType, index, integer, primaryKey, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';
import { STATUSES, type Correction } from '../../domain/boreLog';
import { ORDER_ROLES, ROLES } from '../../domain/directory';
import type { PackedLog } from '../../domain/packedLog';
import type { SyncItem } from '../../domain/queue/syncItem';
import type { FieldErrors } from '../../domain/refusal';

// Drizzle's own blob column needs Buffer, which Hermes lacks.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

export const companies = sqliteTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  created_at: text().notNull(),
});

export const divisions = sqliteTable('divisions', {
  id: text().primaryKey(),
  company_id: text().notNull(),
  name: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
});

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text(),
  full_name: text().notNull(),
  role: text({ enum: ROLES }).notNull(),
  division_id: text(),
  active: integer({ mode: 'boolean' }).notNull(),
});

export const workOrders = sqliteTable('work_orders', {
  id: text().primaryKey(),
  number: text().notNull(),
  job_name: text().notNull(),
  company_id: text().notNull(),
  division_id: text().notNull(),
  status: text({ enum: ['open', 'closed'] }).notNull(),
  created_at: text().notNull(),
});

export const assignments = sqliteTable(
  'assignments',
  {
    id: text().primaryKey(),
    work_order_id: text().notNull(),
    user_id: text().notNull(),
    role_on_order: text({ enum: ORDER_ROLES }).notNull(),
  },
  table => [index('assignments_by_user').on(table.user_id, table.work_order_id)],
);

/** `record` is the whole log; the other columns are copies from it, for lists and sums. */
const logColumns = {
  id: text().primaryKey(),
  work_order_id: text(),
  author_id: text().notNull(),
  approver_id: text(),
  status: text({ enum: STATUSES }).notNull(),
  log_date: text(),
  drilled_hundredths: integer(),
  installed_hundredths: integer(),
  /** First and last station, in feet. */
  span_from: integer(),
  span_to: integer(),
  version: integer().notNull(),
  revision: integer().notNull(),
  submitted_at: text(),
  /** For an approved log, when it was approved or last corrected. */
  updated_at: text().notNull(),
  record: text({ mode: 'json' }).$type<PackedLog>().notNull(),
};

/** Logs exactly as the server confirmed them. Only sync writes here. */
export const confirmedLogs = sqliteTable('confirmed_logs', logColumns, table => [
  index('logs_for_production').on(
    table.status,
    table.log_date,
    table.author_id,
    table.approver_id,
    table.work_order_id,
    table.drilled_hundredths,
    table.installed_hundredths,
  ),
  index('logs_by_order').on(
    table.work_order_id,
    table.status,
    table.log_date,
    table.drilled_hundredths,
    table.installed_hundredths,
    table.updated_at,
    table.version,
  ),
  index('logs_by_author').on(table.author_id, table.status, table.log_date),
  index('logs_to_review')
    .on(table.status, table.work_order_id, table.submitted_at, table.id, table.log_date)
    .where(sql`status = 'submitted'`),
]);

/** Approved and archived logs summed by work order, so that the archive opens without reading them. Triggers keep it. */
export const orderTallies = sqliteTable(
  'order_tallies',
  {
    work_order_id: text().notNull(),
    status: text({ enum: STATUSES }).notNull(),
    logs: integer().notNull(),
    drilled: integer().notNull(),
    installed: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.work_order_id, table.status] })],
);

/** Logs with this device's queued writes applied. Triggers keep a row here while it has any. */
export const workingLogs = sqliteTable('working_logs', {
  ...logColumns,
  deleted: integer({ mode: 'boolean' }).notNull().default(false),
});

/** What screens show: the working copy of a log where there is one, else the confirmed one. */
export const shownLogs = sqliteView('shown_logs', {
  ...logColumns,
  /** It has queued writes, a PDF aside. */
  waiting: integer({ mode: 'boolean' }).notNull(),
}).existing();

/** The user's own logs from before a server restore, until each is checked against the server's. */
export const logsToRecheck = sqliteTable('logs_to_recheck', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<PackedLog>().notNull(),
});

export const corrections = sqliteTable(
  'corrections',
  {
    id: text().primaryKey(),
    bore_log_id: text().notNull(),
    version: integer().notNull(),
    record: text({ mode: 'json' }).$type<Correction>().notNull(),
  },
  table => [index('corrections_by_log').on(table.bore_log_id, table.version)],
);

export const pdfDocuments = sqliteTable(
  'pdf_documents',
  {
    id: text().primaryKey(),
    bore_log_id: text().notNull(),
    version: integer().notNull(),
    storage_key: text().notNull(),
    generated_at: text().notNull(),
    generated_by: text().notNull(),
  },
  table => [index('pdfs_by_log').on(table.bore_log_id, table.version)],
);

/** PDFs that open offline. They are here rather than in files so that they are encrypted. */
export const pdfFiles = sqliteTable('pdf_files', {
  id: text()
    .primaryKey()
    .references(() => pdfDocuments.id, { onDelete: 'cascade' }),
  bytes: bytes().notNull(),
});

export const syncItems = sqliteTable(
  'sync_items',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    record_id: text().notNull(),
    op: text().$type<SyncItem['op']>().notNull(),
    version: integer().notNull(),
    revision: integer(),
    after: text(),
    state: text().$type<SyncItem['state']>().notNull(),
    attempts: integer().notNull(),
    last_error: text(),
    next_try_at: integer().notNull(),
    frozen: integer({ mode: 'boolean' }).notNull(),
    in_doubt: integer({ mode: 'boolean' }).notNull(),
    refused_fields: text({ mode: 'json' }).$type<FieldErrors>(),
    created_at: integer().notNull(),
    payload: text({ mode: 'json' }).$type<SyncItem['payload']>().notNull(),
  },
  table => [index('items_by_record').on(table.record_id)],
);

export const notices = sqliteTable(
  'notices',
  {
    id: text().primaryKey(),
    record_id: text().notNull(),
    copy_id: text(),
    title: text().notNull(),
    message: text().notNull(),
    typed: text(),
    created_at: integer().notNull(),
    dismissed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [index('notices_by_record').on(table.record_id)],
);
