import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type BrowserContext, type Page } from '@playwright/test';
import type { Network } from './Network';

export const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desk: { width: 1280, height: 800 },
};

/** One browser with storage and a network of its own. */
export class Device {
  constructor(
    readonly context: BrowserContext,
    public page: Page,
    readonly network: Network,
  ) {}

  /** The pending count on the screen in front. */
  get pendingCount() {
    return this.page.getByTestId('pending-count').filter({ visible: true }).last();
  }

  /** Loads a screen afresh, by its address under /app. */
  async goto(path = '/') {
    await this.page.goto(`/app${path}`);
  }

  /** From the sign-in screen to the home screen. */
  async signIn({ email, password }: { email: string; password: string }) {
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(this.pendingCount).toBeVisible();
  }

  /** Resolves once the app would start with no network. */
  async readyForOffline() {
    await expect
      .poll(() => this.page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
      .toBe('activated');
  }

  /** Writes NAME-light.png and NAME-dark.png to SHOTS_DIR, or to bore-log-shots in the temporary folder. */
  async shots(name: string) {
    const folder = process.env.SHOTS_DIR ?? join(tmpdir(), 'bore-log-shots');
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(300);
      await this.page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`), animations: 'disabled' });
    }
  }
}
