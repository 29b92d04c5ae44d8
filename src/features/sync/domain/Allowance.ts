const QUICK_MS = 4_000;
const SLOW_MS = 10_000;

/** How much to put in one request. It follows the link, so that even a poor one gets whole requests through. */
export class Allowance {
  constructor(
    public size: number,
    private readonly least: number,
    private readonly most: number,
  ) {}

  /** A request of `used` took that long. */
  succeeded(used: number, milliseconds: number): void {
    if (milliseconds > SLOW_MS) {
      this.resize(used / 2);
    } else if (milliseconds < QUICK_MS) {
      this.resize(Math.max(this.size, used * 2));
    }
  }

  failed(used: number): void {
    this.resize(Math.min(this.size, used) / 4);
  }

  private resize(size: number): void {
    this.size = Math.min(this.most, Math.max(this.least, Math.floor(size)));
  }
}
