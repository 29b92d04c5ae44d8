const QUICK_MS = 4_000;
const SLOW_MS = 10_000;

export interface Sizes {
  least: number;
  /** Past this, a request's size alone may be why it failed. */
  large: number;
  first: number;
  most: number;
}

/** How much to put in one request. It follows the link, so that even a poor one gets whole requests through. */
export class Allowance {
  size: number;
  private midway = false;

  constructor(private readonly sizes: Sizes) {
    this.size = sizes.first;
  }

  /** A request of `used` took that long, and `more` are to follow it. */
  succeeded(used: number, milliseconds: number, more: boolean): void {
    this.midway = more;
    if (milliseconds > SLOW_MS) {
      this.resize(used / 2);
    } else if (milliseconds < QUICK_MS) {
      this.resize(Math.max(this.size, used * 2));
    }
  }

  /**
   * Says whether a smaller request deserves a try at once, rather than the back-off: the link was working a
   * moment ago, or this one was large. Each such try takes progress or shrinks, so they come to an end.
   */
  failed(used: number): boolean {
    const hopeful = this.midway || Math.min(this.size, used) > this.sizes.large;
    this.midway = false;
    this.resize(Math.min(this.size, used) / 4);
    return hopeful;
  }

  private resize(size: number): void {
    this.size = Math.min(this.sizes.most, Math.max(this.sizes.least, Math.floor(size)));
  }
}
