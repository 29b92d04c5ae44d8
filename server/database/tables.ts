import type { Kysely } from 'kysely';
import type { LogStatus } from '../../src/domain/boreLog';
import type { OrderRole, Role } from '../../src/domain/directory';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** `seq` is the change counter's value at a row's last change. Instants held as numbers are milliseconds. */
export interface Tables {
  /** One row. `directory_seq` is the last change to anything but logs. */
  meta: { server_id: string; epoch: string; counter: number; directory_seq: number };
  companies: { id: string; name: string; active: Flag; created_at: string; seq: number };
  divisions: { id: string; company_id: string; name: string; active: Flag; seq: number };
  users: {
    id: string;
    email: string;
    full_name: string;
    role: Role;
    division_id: string | null;
    active: Flag;
    password_hash: string | null;
    seq: number;
    /** The last change of role; 0 if there was none. */
    role_seq: number;
  };
  invitations: {
    code_hash: string;
    user_id: string;
    expires_at: number;
    mail: 'sent' | 'failed' | 'off';
    /** The writes that made it and that used it. */
    made_by: string;
    used_by: string | null;
  };
  devices: {
    id: string;
    user_id: string;
    /** The id that the device gives itself, shared by everyone who signs in on it. */
    device_key: string;
    name: string;
    last_sync_at: number | null;
    waiting_count: number;
    waiting_reported_at: number | null;
  };
  sessions: { id: string; user_id: string; device_id: string; refresh_hash: string; ended: Flag };
  access_tokens: { token_hash: string; session_id: string; expires_at: number };
  work_orders: {
    id: string;
    number: string;
    number_key: string;
    job_name: string;
    company_id: string;
    division_id: string;
    status: 'open' | 'closed';
    created_at: string;
    seq: number;
  };
  /** One row for a person and an order, kept when the assignment ends. */
  assignments: {
    id: string;
    work_order_id: string;
    user_id: string;
    role_on_order: OrderRole;
    active: Flag;
    /** They are, or once were, a worker or supervisor on it. */
    was_crew: Flag;
    seq: number;
  };
  bore_logs: {
    id: string;
    client_key: string;
    work_order_id: string | null;
    author_id: string;
    approver_id: string | null;
    status: LogStatus;
    version: number;
    seq: number;
    /** About what the log and its corrections add to a page, in bytes. */
    size: number;
    /** Ids of the people that the log, its corrections and its PDFs name, with commas between. */
    people: string;
    /** The packed log as JSON, ready for a page. */
    record: string;
  };
  deleted_logs: { id: string; author_id: string };
  corrections: { bore_log_id: string; version: number; record: string };
  pdf_documents: {
    id: string;
    bore_log_id: string;
    version: number;
    generated_at: string;
    generated_by: string;
    seq: number;
  };
  pdf_files: { id: string; bytes: Uint8Array };
  owed_pdfs: { bore_log_id: string; version: number; work_order_id: string; approver_id: string; since: number };
  /** What each accepted write did. `target` tells a replay from a key used twice. */
  receipts: { user_id: string; write_id: string; target: string; result_id: string; revision: number | null };
  /** Orders that someone needs only for logs that they wrote or approved. */
  kept_orders: { user_id: string; work_order_id: string; seq: number };
  /** Rows whose sight changed for one user. A pull sends each one or lists it as removed. */
  log_rechecks: { user_id: string; bore_log_id: string; seq: number };
  directory_rechecks: { user_id: string; entity: DirectoryEntity; id: string; seq: number };
}

export const DIRECTORY_ENTITIES = ['companies', 'divisions', 'users', 'work_orders', 'assignments'] as const;
export type DirectoryEntity = (typeof DIRECTORY_ENTITIES)[number];

export type Db = Kysely<Tables>;

/** Every table, each after those that it refers to. */
export const TABLES = [
  'meta',
  'companies',
  'divisions',
  'users',
  'invitations',
  'devices',
  'sessions',
  'access_tokens',
  'work_orders',
  'assignments',
  'bore_logs',
  'deleted_logs',
  'corrections',
  'pdf_documents',
  'pdf_files',
  'owed_pdfs',
  'receipts',
  'kept_orders',
  'log_rechecks',
  'directory_rechecks',
] as const satisfies readonly (keyof Tables)[];
