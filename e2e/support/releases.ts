import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { BUILT_SERVER } from './ServerProcess';

export const BUILT_ASSETS = join(dirname(BUILT_SERVER), 'web/assets');

/**
 * A copy of the build in which every script has another name, as after a real change, and whose page is marked
 * `data-release="next"`. Returns the command that runs it. `folder` must be in the checkout, for its packages.
 */
export function makeNextRelease(folder: string) {
  cpSync(dirname(BUILT_SERVER), folder, { recursive: true, filter: file => !/\.(br|gz)$/.test(file) });
  const scripts = readdirSync(BUILT_ASSETS).filter(name => name.endsWith('.js'));
  const renamed = (text: string) => scripts.reduce((so, name) => so.replaceAll(name, `next-${name}`), text);
  for (const path of ['index.html', 'sw.js', ...scripts.map(name => `assets/${name}`)]) {
    let text = renamed(readFileSync(join(folder, 'web', path), 'utf8'));
    if (path === 'index.html') text = text.replace('<html', '<html data-release="next"');
    if (path === 'sw.js') text = text.replace(/(url:"index.html",revision:")/, '$1next');
    rmSync(join(folder, 'web', path));
    writeFileSync(join(folder, 'web', renamed(path)), text);
  }
  return [process.execPath, join(folder, 'server.js')];
}
