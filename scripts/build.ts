import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

interface Product {
  name: string;
  output: string;
  inputs: string[];
  build(): void;
}

const PRODUCTS: Product[] = [
  {
    name: 'web',
    output: 'dist/web/sw.js',
    inputs: ['App.tsx', 'src', 'web', 'assets', 'drizzle', 'global.css', 'tailwind.config.js', 'vite.config.mts'],
    build(): void {
      const env = { ...process.env, NODE_ENV: 'production' };
      execFileSync(process.execPath, ['node_modules/vite/bin/vite.js', 'build', '-l', 'warn'], {
        stdio: 'inherit',
        env,
      });
    },
  },
  {
    name: 'server',
    output: 'dist/server.js',
    inputs: ['server', 'src/domain', 'package.json'],
    build(): void {
      const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
      buildSync({
        entryPoints: ['server/cli/main.ts'],
        outfile: 'dist/server.js',
        bundle: true,
        platform: 'node',
        target: 'node20',
        external: Object.keys(dependencies),
      });
    },
  },
];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap(name => (name === 'tests' ? [] : filesIn(join(path, name))));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of [...inputs, 'package-lock.json', __filename].flatMap(filesIn)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the products named on the command line, or all of them, skipping those whose inputs are unchanged. */
const asked = process.argv.slice(2);
mkdirSync('.cache', { recursive: true });
for (const product of PRODUCTS.filter(({ name }) => asked.length === 0 || asked.includes(name))) {
  const stampFile = `.cache/${product.name}.built`;
  const stamp = fingerprint(product.inputs);
  if (existsSync(product.output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) continue;
  console.error(`Building ${product.name}…`);
  product.build();
  writeFileSync(stampFile, stamp);
}
