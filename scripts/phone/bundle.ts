// Does all of a release build that needs no Android SDK and no Xcode, with the flags that those builds use.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { importGraphFaults } from './importGraph';

const OUT = '.cache/phone';
const BYTECODE_LIMIT = 6_000_000;
const HERMES_BUILDS: Record<string, string> = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILDS[process.platform]}/hermesc`;

function reactNative(command: string): void {
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...command.split(' ')], { encoding: 'utf8' });
}

function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

function bundleFaults(platform: string): string[] {
  const stem = `${OUT}/${platform}`;
  reactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${stem}.js --sourcemap-output ${stem}.map --assets-dest ${stem}-assets`,
  );
  execFileSync(HERMESC, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', `${stem}.hbc`, `${stem}.js`]);
  const { size } = statSync(`${stem}.hbc`);
  console.log(`${platform}: ${megabytes(size)} of bytecode`);

  const faults = importGraphFaults(JSON.parse(readFileSync(`${stem}.map`, 'utf8')), process.cwd());
  if (size >= BYTECODE_LIMIT) faults.push(`The bytecode is over ${megabytes(BYTECODE_LIMIT)}.`);
  // Without its compiled style sheet the app still builds, and shows bare text.
  if (!readFileSync(`${stem}.js`, 'utf8').includes('"bg-background":')) faults.push('The style sheet is missing.');
  return faults;
}

/** Every library with a spec must be found, though all of them are devDependencies. */
function codegenFaults(platform: string): string[] {
  const folder = `${OUT}/${platform}-codegen`;
  reactNative(`codegen --platform ${platform} --outputPath ${folder}`);
  const written = readdirSync(folder, { recursive: true }).join('\n');
  const specs = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).devDependencies)
    .filter((name: string): boolean => name !== 'react-native')
    .map((name: string) => JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).codegenConfig?.name)
    .filter(Boolean) as string[];
  console.log(`${platform}: codegen for ${specs.length} libraries`);
  return specs.filter(spec => !written.includes(spec)).map(spec => `Codegen wrote nothing for ${spec}.`);
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
for (const platform of ['android', 'ios']) {
  for (const fault of [...codegenFaults(platform), ...bundleFaults(platform)]) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
