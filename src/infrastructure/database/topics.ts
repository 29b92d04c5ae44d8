/** What a cached read depends on. A commit announces the topics of the tables that it wrote. */
export type Topic = 'directory' | 'confirmed' | 'working' | 'pdfs' | 'queue' | 'notices' | 'settings';

/** Both layers of `shown_logs`. */
export const SHOWN_LOGS: Topic[] = ['confirmed', 'working'];

const TOPIC_OF_TABLE: Record<string, Topic> = {
  companies: 'directory',
  divisions: 'directory',
  users: 'directory',
  work_orders: 'directory',
  assignments: 'directory',
  confirmed_logs: 'confirmed',
  corrections: 'confirmed',
  working_logs: 'working',
  pdf_documents: 'pdfs',
  pdf_files: 'pdfs',
  sync_items: 'queue',
  notices: 'notices',
  settings: 'settings',
};

const WRITTEN_TABLE = /^\s*(?:insert into|update|delete from) "(\w+)"/;

export function topicWrittenBy(statement: string): Topic | undefined {
  return TOPIC_OF_TABLE[WRITTEN_TABLE.exec(statement)?.[1] ?? ''];
}
