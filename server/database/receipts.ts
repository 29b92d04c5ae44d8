import { Refusal } from '../../src/domain/refusal';
import { prepared } from './prepared';
import type { ChangeCounter } from './Store';
import type { Db, Tables } from './tables';

/** One write in progress. */
export interface Change {
  db: Db;
  changes: ChangeCounter;
  now: number;
}

/** A write's Idempotency-Key, whose it is and what it is aimed at. */
export interface WriteKey {
  userId: string;
  writeId: string | undefined;
  target: string;
}

export type Receipt = Tables['receipts'];

const selectReceipt = prepared((db, { userId, writeId }: { userId: string; writeId: string }) =>
  db.selectFrom('receipts').selectAll().where('user_id', '=', userId).where('write_id', '=', writeId),
);
const insertReceipt = prepared((db, receipt: Receipt) => db.insertInto('receipts').values(receipt));

export function receiptOf(db: Db, userId: string, writeId: string): Promise<Receipt | undefined> {
  return selectReceipt(db, { userId, writeId });
}

/** The receipt that makes this write a replay, if there is one. */
export async function findReplay(db: Db, { userId, writeId, target }: WriteKey): Promise<Receipt | undefined> {
  const receipt = writeId === undefined ? undefined : await receiptOf(db, userId, writeId);
  if (receipt && receipt.target !== target) {
    throw new Refusal(422, 'key_reused', 'That Idempotency-Key was already used for a different write');
  }
  return receipt;
}

export async function keepReceipt(db: Db, key: WriteKey, resultId: string, revision: number | null): Promise<void> {
  if (key.writeId !== undefined) {
    await insertReceipt(db, {
      user_id: key.userId,
      write_id: key.writeId,
      target: key.target,
      result_id: resultId,
      revision,
    });
  }
}

/** Runs `work` unless this is a replay. Either way, gives the id of the record that it wrote. */
export async function once(db: Db, key: WriteKey, work: () => Promise<string>): Promise<string> {
  const replay = await findReplay(db, key);
  if (replay) {
    return replay.result_id;
  }
  const id = await work();
  await keepReceipt(db, key, id, null);
  return id;
}
