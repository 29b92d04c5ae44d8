import type { BoreLog } from '../../src/domain/boreLog';
import type { PullPage } from '../../src/domain/syncWire';
import type { Person } from '../accounts/authenticate';
import type { Change } from '../database/receipts';
import type { Db } from '../database/tables';

/** How long the device that approved or corrected a log has the PDF to itself. */
const GRACE = 10 * 60_000;
const MOST_OFFERED = 5;

/** Called with each new status or version. An approved one is owed a PDF. */
export async function owePdf({ db, now }: Change, log: BoreLog): Promise<void> {
  const { id: bore_log_id, version, work_order_id, approver_id } = log;
  if (log.status === 'approved' && work_order_id !== null && approver_id !== null) {
    // Earlier debts follow a log that a correction moves.
    await db.updateTable('owed_pdfs').set({ work_order_id }).where('bore_log_id', '=', bore_log_id).execute();
    await db.insertInto('owed_pdfs').values({ bore_log_id, version, work_order_id, approver_id, since: now }).execute();
  }
}

export async function overduePdfs(
  db: Db,
  { id, role }: Person,
  now: number,
): Promise<NonNullable<PullPage['owed_pdfs']>> {
  const overdue = db
    .selectFrom('owed_pdfs')
    .select(['bore_log_id', 'version'])
    .where('since', '<=', now - GRACE)
    .limit(MOST_OFFERED);
  if (role === 'admin') {
    return overdue.orderBy('since').execute();
  }
  if (role !== 'supervisor') {
    return [];
  }
  const own = await overdue.where('approver_id', '=', id).orderBy('since').execute();
  const others = await overdue
    .where(
      'work_order_id',
      'in',
      db.selectFrom('assignments').select('work_order_id').where('user_id', '=', id).where('active', '=', 1),
    )
    .where('approver_id', '<>', id)
    .execute();
  return [...own, ...others].slice(0, MOST_OFFERED);
}
