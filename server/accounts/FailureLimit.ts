import { Refusal } from '../../src/domain/refusal';

const WINDOW = 15 * 60_000;
const MOST_KEYS = 50_000;

/** Counts failed tries only, a quarter of an hour at a time, so that people who get in are never slowed. */
export class FailureLimit {
  private readonly windows = new Map<string, { failures: number; endsAt: number }>();

  constructor(
    private readonly allowed: number,
    private readonly now: () => number,
  ) {}

  check(key: string): void {
    const window = this.windows.get(key);
    if (window && window.failures >= this.allowed && window.endsAt > this.now()) {
      const minutes = Math.ceil((window.endsAt - this.now()) / 60_000);
      throw new Refusal(429, 'too_many_tries', `Too many tries. Wait ${minutes} min and try again.`);
    }
  }

  count(key: string): void {
    // The map is in order of age.
    for (const [oldest, { endsAt }] of this.windows) {
      if (endsAt > this.now() && this.windows.size < MOST_KEYS) {
        break;
      }
      this.windows.delete(oldest);
    }
    const window = this.windows.get(key) ?? { failures: 0, endsAt: this.now() + WINDOW };
    window.failures += 1;
    this.windows.set(key, window);
  }

  forget(key: string): void {
    this.windows.delete(key);
  }
}
