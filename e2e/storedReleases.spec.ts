import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Editor } from './support/Editor';
import { expect, test } from './support/fixtures';
import { ServerProcess } from './support/ServerProcess';
import { restoreBrowser } from './support/storedBrowser';

const RELEASES = join(__dirname, '../tests/releases');

for (const release of readdirSync(RELEASES).filter(name => /^\d/.test(name))) {
  test(`what a browser stored with release ${release} opens whole, and its unsent draft syncs`, async ({ page }) => {
    const folder = join(RELEASES, release, 'browser');
    const server = new ServerProcess();
    copyFileSync(join(folder, 'bore-log-field.db'), join(server.dataDir, 'bore-log-field.db'));
    await server.start();
    try {
      await restoreBrowser(page, server.url, folder);
      const [cards, pending] = [page.getByTestId('log-card'), page.getByTestId('pending-count')];
      page.on('dialog', leaving => leaving.accept());
      await page.route('**/sync/**', route => route.abort());
      await page.goto(`${server.url}/app/`);
      await expect(cards).toHaveText([/draft \(pending\)/, /approved/]);
      await expect(pending).toHaveText('1');

      // A second start finds what the first one left.
      await page.unrouteAll();
      await page.reload();
      await expect(pending).toHaveText('0');
      await expect(cards).toHaveCount(2);
      await cards.first().click();
      await expect.poll(() => new Editor(page).column('Depth')).toEqual(['4.5', '6.25']);
    } finally {
      await server.dispose();
    }
  });
}
