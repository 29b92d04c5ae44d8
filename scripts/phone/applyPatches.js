// npm's "prepare" step: it runs in a checkout, and never where the packed server is installed.
const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');

const patcher = 'node_modules/patch-package/index.js';

// With --omit=dev the patched libraries are absent too. The report goes to stderr to keep `npm pack --json` readable.
if (existsSync(patcher)) execFileSync(process.execPath, [patcher, '--error-on-fail'], { stdio: ['ignore', 2, 2] });
