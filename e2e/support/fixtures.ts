/*
 * Every test gets the real, built server with empty data. Run one file with `npx playwright test e2e/NAME.spec.ts`;
 * the app is rebuilt first if it changed.
 *
 *   import { expect, test } from './support/fixtures';
 *
 *   test('a rejected log can be read offline', async ({ crew, openDevice }) => {
 *     const log = await crew.addLog('rejected', { drilled_ft: 420 });    // any status; Crew.ts has the rest
 *     const phone = await openDevice(crew.worker);                       // signed in, at Home, ready to go offline
 *     const desk = await openDevice(crew.admin, { size: 'desk' });       // 'phone', 'small' or 'desk'
 *     await expect(phone.page.getByText('WO-100').first()).toBeVisible(); // wait for the first sync before a cut
 *     await phone.network.cut();                                         // or holdReplies(/push/), dropReplies()
 *     await phone.goto(`/logs/${log.id}`);
 *     await phone.shots('rejected-log');                                 // light and dark; see Device.ts
 *     await phone.network.restore();
 *     expect((await crew.onServer()).logs).toHaveLength(1);
 *   });
 *
 * `crew` has admin, worker, supervisor and billing (each a Person, who can `call` the API), company, division and
 * order. `crew.admin.enrol(name, role)` and `crew.addOrder(number, job, people)` add more. Leave `crew` out for a
 * server that awaits set-up with SETUP_CODE; `openDevice()` with nobody stays signed out. `server` can `stop` and
 * `start`. An uncaught error on any page, or a breach of its content security policy, fails the test.
 */
import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { seedCrew, type Crew } from './Crew';
import { Device, SIZES } from './Device';
import { Network } from './Network';
import { ServerProcess } from './ServerProcess';

/** With `profile`, a folder, the browser keeps its storage on the disk and not in memory. */
type DeviceOptions = BrowserContextOptions & { size?: keyof typeof SIZES; profile?: string };

interface Fixtures {
  server: ServerProcess;
  crew: Crew;
  openDevice(user?: { email: string; password: string }, options?: DeviceOptions): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, use) => {
    const server = await new ServerProcess().start();
    await use(server);
    await server.dispose();
  },

  crew: async ({ server }, use) => use(await seedCrew(server.url)),

  openDevice: async ({ server, browser, launchOptions }, use) => {
    const devices: Device[] = [];
    const errors: string[] = [];
    await use(async (user, { size = 'phone', profile, ...options } = {}) => {
      const network = new Network(server.url);
      const baseURL = await network.listen();
      const settings = { baseURL, viewport: SIZES[size], hasTouch: size !== 'desk', ...options };
      const context = await (profile
        ? browser.browserType().launchPersistentContext(profile, { ...launchOptions, ...settings })
        : browser.newContext(settings));
      network.context = context;
      context.on('weberror', uncaught => errors.push(uncaught.error().stack || uncaught.error().message));
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
      const device = new Device(context, await context.newPage(), network);
      devices.push(device);
      await device.goto();
      if (user) await device.signIn(user);
      await device.readyForOffline();
      return device;
    });
    for (const device of devices) {
      await device.context.close();
      device.network.close();
    }
    expect(errors, 'uncaught errors in the browser').toEqual([]);
  },
});

export { expect };
export { SETUP_CODE } from './ServerProcess';
