import type { Dice } from '../../server/cli/demo/Dice';
import type { BoreLog } from '../../src/domain/boreLog';
import { mayDo, type LogAction } from '../../src/domain/permissions';
import { Refusal } from '../../src/domain/refusal';
import { CorrectLog } from '../../src/features/bore-logs/application/CorrectLog';
import { DeleteDraft } from '../../src/features/bore-logs/application/DeleteDraft';
import { SaveDraft } from '../../src/features/bore-logs/application/SaveDraft';
import { SubmitLog } from '../../src/features/bore-logs/application/SubmitLog';
import { DecideLog } from '../../src/features/review/application/DecideLog';
import { DeviceDatabase } from '../../src/infrastructure/database/DeviceDatabase';
import { loadRoster } from '../../src/infrastructure/database/loadRoster';
import type { World } from '../support';
import type { Handset } from './Handset';

export const marksIn = (text: string | null): string[] => text?.match(/#\d+/g) ?? [];

/**
 * What people do, and a record of what the app told them it had saved. Every edit appends a fresh mark
 * to the log's notes and every reason is a fresh mark, so each can be looked for afterwards.
 */
export class Crew {
  readonly edits = new Set<string>();
  readonly deleted = new Set<string>();
  readonly corrections = new Set<string>();
  readonly rejections = new Set<string>();
  /** The last mark of each log as it was submitted. */
  readonly submits = new Set<string>();
  /** Log ids. */
  readonly approvals = new Set<string>();
  private marks = 0;

  constructor(
    private readonly world: World,
    private readonly dice: Dice,
  ) {}

  async work(handset: Handset) {
    const { device, user } = handset;
    const roster = await device.get(DeviceDatabase).read(loadRoster);
    const may = (action: LogAction, log: BoreLog) => mayDo(roster.actorOn(user, log.work_order_id), action, log);
    const action = this.dice.weighted<LogAction | 'start'>(
      {
        worker: [
          [3, 'start'],
          [5, 'edit'],
          [4, 'submit'],
          [2, 'delete'],
        ],
        supervisor: [
          [1, 'start'],
          [1, 'edit'],
          [1, 'submit'],
          [5, 'approve'],
          [3, 'reject'],
          [3, 'correct'],
        ],
        admin: [
          [2, 'correct'],
          [1, 'archive'],
        ],
        billing: [[1, 'approve']],
      }[user.role] as [number, LogAction | 'start'][],
    );
    const mark = `#${++this.marks}`;
    const feet = (10_000 + this.dice.below(90_000)) / 100;
    if (action === 'start') {
      const order = this.dice.pick(roster.ordersOf(user.id).sort((a, b) => a.number.localeCompare(b.number)));
      if (order) {
        handset.onScreen = await device.draft(
          this.world.content({ work_order_id: order.id, notes: mark, drilled_ft: feet, installed_ft: 100 }),
        );
        this.edits.add(mark);
      }
      return;
    }

    const stale =
      handset.onScreen && this.dice.chance(50) && may(action, handset.onScreen) ? handset.onScreen : undefined;
    const logs = (await device.logs()).sort((a, b) => a.id.localeCompare(b.id));
    const seen = stale ?? this.dice.pick(logs.filter(log => may(action, log)));
    handset.onScreen = this.dice.pick(logs);
    if (!seen) {
      return;
    }
    try {
      await this.act(handset, action, seen, mark, feet);
    } catch (error) {
      // The app said no, and why. An edit alone must never be turned away.
      if (!(error instanceof Refusal) || action === 'edit') {
        throw error;
      }
    }
  }

  private async act(handset: Handset, action: LogAction, seen: BoreLog, mark: string, feet: number) {
    const { device } = handset;
    if (action === 'edit') {
      handset.onScreen = await device.get(SaveDraft).run(seen, { ...seen, notes: `${seen.notes} ${mark}` });
      this.edits.add(mark);
    } else if (action === 'submit') {
      await device.get(SubmitLog).run(seen);
      this.submits.add(marksIn(seen.notes).pop()!);
    } else if (action === 'delete') {
      await device.get(DeleteDraft).run(seen);
      marksIn(seen.notes).forEach(gone => this.deleted.add(gone));
    } else if (action === 'correct') {
      await device.get(CorrectLog).run(seen, { corrected: { ...seen, drilled_ft: feet }, reason: `Wheel ${mark}` });
      this.corrections.add(mark);
    } else if (action === 'reject') {
      const before = await device.shown(seen.id);
      await device.get(DecideLog).run(seen, { action, reason: `Redo ${mark}` });
      // Rejecting again what one has already rejected changes nothing.
      if (before?.status !== 'rejected') {
        this.rejections.add(mark);
      }
    } else {
      await device.get(DecideLog).run(seen, { action: action as 'approve' | 'archive' });
      this.approvals.add(seen.id);
    }
  }
}
