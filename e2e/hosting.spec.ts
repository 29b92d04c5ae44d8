import { readdirSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { BUILT_ASSETS } from './support/releases';

test('screens, files and redirects each get the right answer and caching', async ({ server }) => {
  const answer = async (path: string) => {
    const { status, headers } = await fetch(server.url + path, {
      redirect: 'manual',
      headers: { 'accept-encoding': 'br' },
    });
    return { status, ...Object.fromEntries(headers) };
  };
  const wasm = readdirSync(BUILT_ASSETS).find(name => name.endsWith('.wasm'));

  expect(await answer('/')).toMatchObject({ status: 302, location: '/app/' });
  expect(await answer('/app/production?from=2027-01-01')).toMatchObject({
    status: 200,
    'content-type': expect.stringContaining('text/html'),
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
  });
  expect(await answer('/app/sw.js')).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
  expect(await answer(`/app/assets/${wasm}`)).toMatchObject({
    'content-type': 'application/wasm',
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
    vary: 'accept-encoding',
  });
  expect(await answer('/app/assets/gone.js')).toMatchObject({ status: 404, 'cache-control': 'no-store' });
  expect(await answer('/app/..%2fserver.js')).toMatchObject({ 'content-type': expect.stringContaining('text/html') });
});

test('the first screen takes under 1.2 MB to load', async ({ server, browser }) => {
  const context = await browser.newContext({ serviceWorkers: 'block' });
  const paths = new Set<string>();
  context.on('request', request => paths.add(request.url()));
  const page = await context.newPage();
  await page.goto(server.url);
  await expect(page.getByRole('button').first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready.then(() => null));
  await context.close();

  let bytes = 0;
  for (const url of paths) {
    const { headers } = await fetch(url, { headers: { 'accept-encoding': 'br' } });
    bytes += Number(headers.get('content-length'));
  }
  console.log(`First load: ${bytes} bytes`);
  expect([...paths].join()).toContain('.wasm');
  expect(bytes).toBeLessThan(1_200_000);
});
