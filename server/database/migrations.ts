import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Engine } from './engines';
import { run } from './Store';
import type { Db } from './tables';

/** Plain SQL that both databases read alike, a statement to each semicolon. */
const firstTables = ({ bytesType }: Engine): string => `
  create table meta (
    server_id text primary key, epoch text not null, counter bigint not null, directory_seq bigint not null);
  create table companies (
    id text primary key, name text not null, active integer not null, created_at text not null, seq bigint not null);
  create table divisions (
    id text primary key, company_id text not null references companies, name text not null,
    active integer not null, seq bigint not null);
  create table users (
    id text primary key, email text not null unique, full_name text not null, role text not null,
    division_id text references divisions, active integer not null, password_hash text,
    seq bigint not null, role_seq bigint not null);
  create index users_by_seq on users (seq);
  create table invitations (
    code_hash text primary key, user_id text not null references users, expires_at bigint not null,
    mail text not null, made_by text not null, used_by text);
  create index invitations_by_user on invitations (user_id);
  create table devices (
    id text primary key, user_id text not null references users, device_key text not null, name text not null,
    last_sync_at bigint, waiting_count integer not null, waiting_reported_at bigint, unique (user_id, device_key));
  create table sessions (
    id text primary key, user_id text not null references users, device_id text not null references devices,
    refresh_hash text not null unique, ended integer not null);
  create index sessions_by_user on sessions (user_id);
  create index sessions_by_device on sessions (device_id);
  create table access_tokens (
    token_hash text primary key, session_id text not null references sessions, expires_at bigint not null);
  create index access_tokens_by_session on access_tokens (session_id);
  create table work_orders (
    id text primary key, number text not null, number_key text not null, job_name text not null,
    company_id text not null references companies, division_id text not null references divisions,
    status text not null, created_at text not null, seq bigint not null, unique (company_id, number_key));
  create index work_orders_by_seq on work_orders (seq);
  create table assignments (
    id text primary key, work_order_id text not null references work_orders, user_id text not null references users,
    role_on_order text not null, active integer not null, was_crew integer not null, seq bigint not null,
    unique (user_id, work_order_id));
  create index assignments_by_order on assignments (work_order_id);
  create index assignments_by_seq on assignments (seq);
  create table bore_logs (
    id text primary key, client_key text not null unique, work_order_id text references work_orders,
    author_id text not null references users, approver_id text references users, status text not null,
    version integer not null, seq bigint not null, size integer not null, people text not null, record text not null);
  create index bore_logs_by_seq on bore_logs (seq);
  create index bore_logs_by_order on bore_logs (work_order_id, seq) where status <> 'draft';
  create index bore_logs_by_author on bore_logs (author_id, seq);
  create index bore_logs_by_approver on bore_logs (approver_id, seq) where approver_id is not null;
  create table deleted_logs (id text primary key, author_id text not null references users);
  create table corrections (
    bore_log_id text not null references bore_logs, version integer not null, record text not null,
    primary key (bore_log_id, version));
  create table pdf_documents (
    id text primary key, bore_log_id text not null references bore_logs, version integer not null,
    generated_at text not null, generated_by text not null references users, seq bigint not null);
  create index pdf_documents_by_log on pdf_documents (bore_log_id);
  create table pdf_files (id text primary key references pdf_documents, bytes ${bytesType} not null);
  create table owed_pdfs (
    bore_log_id text not null references bore_logs, version integer not null, work_order_id text not null,
    approver_id text not null, since bigint not null, primary key (bore_log_id, version));
  create index owed_pdfs_by_age on owed_pdfs (since);
  create index owed_pdfs_by_order on owed_pdfs (work_order_id, since);
  create index owed_pdfs_by_approver on owed_pdfs (approver_id, since);
  create table receipts (
    user_id text not null, write_id text not null, target text not null, result_id text not null, revision integer,
    primary key (user_id, write_id));
  create table kept_orders (
    user_id text not null references users, work_order_id text not null references work_orders, seq bigint not null,
    primary key (user_id, work_order_id));
  create table log_rechecks (
    user_id text not null, bore_log_id text not null, seq bigint not null, primary key (user_id, bore_log_id));
  create index log_rechecks_by_seq on log_rechecks (user_id, seq);
  create table directory_rechecks (
    user_id text not null, entity text not null, id text not null, seq bigint not null,
    primary key (user_id, entity, id))`;

const MIGRATIONS = [firstTables];

/** How many migrations a database of this release has had. */
export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
  override message = 'This database was written by a newer release of Bore Log Field. Upgrade to open it.';
}

/** Runs inside one write transaction, so that a refusal or a failure leaves the database as it was. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  await run(db, 'create table if not exists migrations (number integer primary key)');
  const { rows: applied } = await sql`select number from migrations`.execute(db);
  if (applied.length > SCHEMA_VERSION) {
    throw new NewerDatabaseError();
  }
  for (const [number, migration] of [...MIGRATIONS.entries()].slice(applied.length)) {
    for (const statement of migration(engine).split(';')) {
      await run(db, statement);
    }
    await sql`insert into migrations (number) values (${number})`.execute(db);
  }
  if (applied.length === 0) {
    const meta = { server_id: randomUUID(), epoch: randomUUID(), counter: 0, directory_seq: 0 };
    await db.insertInto('meta').values(meta).execute();
  }
}
