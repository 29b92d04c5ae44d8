import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

/** Every choice of one simulation, from its seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  below(limit: number) {
    return this.bytes().readUInt32LE() % limit;
  }

  chance(percent: number) {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.below(items.length || 1)];
  }

  weighted<Item>(table: [weight: number, item: Item][]): Item {
    let roll = this.below(table.reduce((sum, [weight]) => sum + weight, 0));
    return table.find(([weight]) => (roll -= weight) < 0)![1];
  }

  uuid = () => uuid({ random: this.bytes().subarray(0, 16) });

  private bytes() {
    return createHash('md5').update(`${this.seed} ${this.rolls++}`).digest();
  }
}
