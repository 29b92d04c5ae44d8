import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { seedCrew } from '../../e2e/support/Crew';
import { Device } from '../../e2e/support/Device';
import { Editor } from '../../e2e/support/Editor';
import { Network } from '../../e2e/support/Network';
import { ServerProcess } from '../../e2e/support/ServerProcess';
import { saveBrowser } from '../../e2e/support/storedBrowser';
import { findChromium } from '../../scripts/chromium';
import { backUp } from '../../server/cli/backup/backUp';

/** Stores a worker's browser, with one synced log and one unsent draft, and the server that it belongs to. */
export async function storeBrowser(folder: string) {
  const server = await new ServerProcess({}, [process.execPath, join(process.cwd(), 'dist/server.js')]).start();
  const crew = await seedCrew(server.url);
  await crew.addLog('approved');
  const network = new Network(server.url);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const context = await browser.newContext({ baseURL: await network.listen() });
  const device = new Device(context, await context.newPage(), network);
  const { page } = device;
  page.on('dialog', leaving => leaving.accept());
  await device.goto();
  await device.signIn(crew.worker);
  await page.getByTestId('log-card').waitFor();
  const editor = await Editor.startNew(page);
  await editor.typeBore([4.5, 6.25]);
  await editor.saved();
  await saveBrowser(page, folder);
  await backUp(join(folder, 'bore-log-field.db'), { dataDir: server.dataDir });
  await browser.close();
  network.close();
  await server.dispose();
}
