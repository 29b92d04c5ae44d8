import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findOnPath(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => join(folder, name))
    .find(file => existsSync(file));
}

/** CHROMIUM_PATH, or a Chromium on the PATH. With neither, Playwright uses its own download. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH || NAMES.map(findOnPath).find(Boolean);
}
