import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Engine } from './engines';
import type { Db } from './tables';

export async function run(db: Db, statement: string): Promise<void> {
  await db.executeQuery(CompiledQuery.raw(statement));
}

export function transact<Result>(db: Db, begin: string, work: (db: Db) => Promise<Result>): Promise<Result> {
  return db.connection().execute(async connection => {
    try {
      await run(connection, begin);
      const result = await work(connection);
      await run(connection, 'commit');
      return result;
    } catch (error) {
      // After a full disk or a lost connection there is nothing left to roll back.
      await run(connection, 'rollback').catch(() => {});
      throw error;
    }
  });
}

/** Numbers changes. Writers take turns, so the numbers follow commit order. */
export class ChangeCounter {
  constructor(
    public counter: number,
    public directorySeq: number,
  ) {}

  next(): number {
    return ++this.counter;
  }

  nextInDirectory(): number {
    return (this.directorySeq = this.next());
  }
}

export type Work<Result> = (db: Db, changes: ChangeCounter) => Promise<Result>;

interface WaitingWrite {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** A commit takes no more writes past this many writes and changes, so that replies and reads keep flowing. */
const WORK_PER_COMMIT = 256;

const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const RELEASE = CompiledQuery.raw('release one_write');

export class Store {
  private readonly waiting: WaitingWrite[] = [];
  private draining: Promise<void> | undefined;

  /** `db` is for single statements. Inside `read` or `write`, use only the handle that they give. */
  constructor(
    readonly db: Db,
    private readonly engine: Engine,
  ) {}

  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return transact(this.db, this.engine.beginRead, work);
  }

  /** All of `work` or none of it. Waiting writes share a commit, and none settles before it. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async close(): Promise<void> {
    await this.draining;
    await this.db.destroy();
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await this.gather();
      const batch = this.waiting.splice(0, 1);
      try {
        const answers = await transact(this.db, this.engine.beginWrite, db => this.runBatch(db, batch));
        answers.forEach(answer => answer());
      } catch (error) {
        batch.forEach(write => write.reject(error));
      }
    }
    this.draining = undefined;
  }

  /** Lets writes join for as long as each turn of the event loop brings more, since a commit costs as much as several. */
  private async gather(): Promise<void> {
    let gathered;
    do {
      gathered = this.waiting.length;
      await nextTurn();
    } while (this.waiting.length > gathered && this.waiting.length < WORK_PER_COMMIT);
  }

  /** Adds waiting writes to `batch` as it goes. Gives what to tell each of them after the commit. */
  private async runBatch(db: Db, batch: WaitingWrite[]): Promise<(() => void)[]> {
    const meta = await db.selectFrom('meta').select(['counter', 'directory_seq']).executeTakeFirstOrThrow();
    let changes = new ChangeCounter(meta.counter, meta.directory_seq);
    const answers: (() => void)[] = [];
    for (const write of batch) {
      await db.executeQuery(SAVEPOINT);
      try {
        const tried = new ChangeCounter(changes.counter, changes.directorySeq);
        const result = await write.work(db, tried);
        changes = tried;
        answers.push(() => write.resolve(result));
      } catch (error) {
        // Where the error took the whole transaction with it, the batch fails with that error.
        await run(db, 'rollback to one_write').catch(() => Promise.reject(error));
        answers.push(() => write.reject(error));
      }
      await db.executeQuery(RELEASE);
      if (batch.length + changes.counter - meta.counter < WORK_PER_COMMIT) {
        batch.push(...this.waiting.splice(0, 1));
      }
    }
    if (changes.counter !== meta.counter) {
      await db.updateTable('meta').set({ counter: changes.counter, directory_seq: changes.directorySeq }).execute();
    }
    return answers;
  }
}
