import type { BoreLog } from '../../src/domain/boreLog';
import { mayStartLogs } from '../../src/domain/permissions';
import { invalidInput, notAllowed } from '../../src/domain/refusal';
import type { Person } from '../accounts/authenticate';
import { prepared } from '../database/prepared';
import type { Db } from '../database/tables';

/** How an author stands on a work order. */
export interface Footing {
  assigned: boolean;
  wasCrew: boolean;
  /** Field work that arrives now is late. */
  late: boolean;
}

const selectFooting = prepared((db, { userId, orderId }: { userId: string; orderId: string }) =>
  db
    .selectFrom('work_orders')
    .leftJoin('assignments', join => join.onRef('work_order_id', '=', 'work_orders.id').on('user_id', '=', userId))
    .select(['status', 'active', 'was_crew', 'role_on_order'])
    .where('work_orders.id', '=', orderId),
);

export async function footingOn(db: Db, userId: string, orderId: string): Promise<Footing | undefined> {
  const row = await selectFooting(db, { userId, orderId });
  if (!row) {
    return undefined;
  }
  const [assigned, wasCrew] = [row.active === 1, row.was_crew === 1];
  const offCrew = wasCrew && (!assigned || row.role_on_order === 'billing');
  return { assigned, wasCrew, late: row.status === 'closed' || offCrew };
}

/** Field work is never turned away: having once been on the crew is enough, whatever one's role is now. */
export async function admit(db: Db, author: Person, log: BoreLog): Promise<Omit<Footing, 'wasCrew'>> {
  const isLosingCorrection = author.role === 'admin' && log.copy_of !== null;
  if (log.work_order_id !== null) {
    const footing = await footingOn(db, author.id, log.work_order_id);
    if (!footing || !(footing.wasCrew || isLosingCorrection)) {
      throw invalidInput({ work_order_id: 'You are not on the crew of this work order' });
    }
    return footing;
  }
  const mayWrite =
    mayStartLogs(author.role) ||
    isLosingCorrection ||
    log.revision > 0 ||
    (await db
      .selectFrom('assignments')
      .select('id')
      .where('user_id', '=', author.id)
      .where('was_crew', '=', 1)
      .limit(1)
      .executeTakeFirst());
  if (!mayWrite) {
    throw notAllowed('Only workers and supervisors can start a bore log');
  }
  return { assigned: false, late: false };
}
