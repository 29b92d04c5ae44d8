import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { wasApprovedAt, type PdfDocument } from '../../src/domain/boreLog';
import { roleAllows } from '../../src/domain/permissions';
import { invalidInput, notAllowed } from '../../src/domain/refusal';
import type { Change } from '../database/receipts';
import type { Tables } from '../database/tables';
import { isoTime } from '../http/context';
import { logOf, withPeople, type FoundLog } from './logRows';

export const pdfQuerySchema = z.object({
  version: z.coerce.number('Say which version the PDF shows').int().min(1).max(1e9),
  regenerate: z.stringbool().optional(),
});

export function toPdfDocument(row: Tables['pdf_documents']): PdfDocument {
  const { id, bore_log_id, version, generated_at, generated_by } = row;
  return { id, bore_log_id, version, storage_key: `pdfs/${id}`, generated_at, generated_by };
}

/** Gives the id of the version's PDF: the one that it has, or else these bytes. */
export async function storePdf(
  { db, changes, now }: Change,
  { row, actor }: FoundLog,
  { version, regenerate }: z.infer<typeof pdfQuerySchema>,
  bytes: unknown,
): Promise<string> {
  const bore_log_id = row.id;
  const current = await db
    .selectFrom('pdf_documents')
    .selectAll()
    .where('bore_log_id', '=', bore_log_id)
    .where('version', '=', version)
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  if (current?.generated_by !== actor.id && !roleAllows(actor, 'upload_pdf', row)) {
    throw notAllowed('Only a supervisor on the work order or an administrator can upload a PDF');
  }
  if (!wasApprovedAt(logOf(row), version)) {
    throw invalidInput({ version: `Version ${version} of this log was not approved` });
  }
  if (!Buffer.isBuffer(bytes) || bytes.toString('latin1', 0, 5) !== '%PDF-') {
    throw invalidInput({ body: 'That is not a PDF. Send its bytes as application/pdf.' });
  }
  if (current && !(regenerate && roleAllows(actor, 'regenerate_pdf', row))) {
    return current.id;
  }
  // The newest PDF of a version is the current one, so times keep their order even if the clock goes back.
  const generated_at = isoTime(Math.max(now, current ? Date.parse(current.generated_at) + 1 : now));
  const [id, seq] = [randomUUID(), changes.next()];
  await db
    .insertInto('pdf_documents')
    .values({ id, bore_log_id, version, generated_at, generated_by: actor.id, seq })
    .execute();
  await db.insertInto('pdf_files').values({ id, bytes }).execute();
  await db.deleteFrom('owed_pdfs').where('bore_log_id', '=', bore_log_id).where('version', '=', version).execute();
  // The log travels again, at the same revision, to bring its PDFs along.
  await db
    .updateTable('bore_logs')
    .set({ seq, people: withPeople(row.people, [actor.id]) })
    .where('id', '=', bore_log_id)
    .execute();
  return id;
}
