import type { BoreLog } from '../../../domain/boreLog';
import type { User } from '../../../domain/directory';
import { isFieldWork, type SyncItem } from '../../../domain/queue/syncItem';
import { notAllowed } from '../../../domain/refusal';
import { byLog } from '../domain/planBatch';
import { releaseStranded } from './advance';
import { PushWrites } from './PushWrites';
import type { SyncContext } from './SyncContext';
import type { SyncStore } from './SyncLedger';

/** The other people of this server who have used this device. */
export interface OtherUsers {
  /** As the signed-in user's own data knows them. */
  list(): Promise<User[]>;
  storeOf(userId: string): Promise<SyncStore>;
}

export interface HeldQueue {
  owner: User;
  logs: { log: BoreLog; items: SyncItem[] }[];
  /** Logs with nothing waiting but a decision, a delete or a PDF, which only their owner can send. */
  othersWaiting: number;
}

/**
 * The one way into another user's queue: an administrator may read a disabled user's edits and submits,
 * and deliver them in that user's name. There is no way to discard them.
 */
export class HeldWork {
  constructor(
    private readonly context: SyncContext,
    private readonly others: OtherUsers,
  ) {}

  async list(): Promise<HeldQueue[]> {
    const queues: HeldQueue[] = [];
    for (const owner of await this.disabledUsers()) {
      const queue = await (
        await this.others.storeOf(owner.id)
      ).read(async ledger => {
        const held: HeldQueue = { owner, logs: [], othersWaiting: 0 };
        for (const logId of byLog(await ledger.outline()).keys()) {
          const { shown, items } = await ledger.hold(logId);
          if (shown && items.some(isFieldWork)) {
            held.logs.push({ log: shown, items });
          } else {
            held.othersWaiting++;
          }
        }
        return held;
      });
      if (queue.logs.length + queue.othersWaiting > 0) {
        queues.push(queue);
      }
    }
    return queues;
  }

  async deliver(userId: string): Promise<void> {
    if (!(await this.disabledUsers()).some(user => user.id === userId)) {
      throw notAllowed('Only an administrator can send in logs, and only those of a disabled user');
    }
    const store = await this.others.storeOf(userId);
    await releaseStranded(store, () => true);
    await new PushWrites({ ...this.context, store }).run({ ignoreBackoff: true, onBehalfOf: userId });
  }

  private async disabledUsers(): Promise<User[]> {
    const { role } = await this.context.store.read(ledger => ledger.actorOn(null));
    return role === 'admin' ? (await this.others.list()).filter(user => !user.active) : [];
  }
}
