import { execFileSync } from 'node:child_process';

const LOGS = 'src/features/bore-logs';
const PATHS = 'import-x/no-restricted-paths';
const importing = (path: string) => `import '${path}';`;

const CASES: [file: string, code: string, rule: string | null][] = [
  ['src/domain/x.ts', importing('../infrastructure/tokens'), PATHS],
  ['src/domain/x.ts', importing('react'), 'no-restricted-imports'],
  ['src/domain/x.ts', importing('zod') + importing('./feet'), null],
  ['server/x.ts', importing('../src/infrastructure/tokens'), PATHS],
  ['server/x.ts', importing('../src/domain/feet'), null],
  ['server/cli/demo/x.ts', importing('../../../src/infrastructure/tokens'), null],
  ['src/features/review/hooks/x.ts', importing('../../bore-logs/application/SaveDraft'), PATHS],
  ['src/pages/x.ts', importing('../features/bore-logs/register'), PATHS],
  ['src/infrastructure/x.ts', importing('../features/bore-logs/register'), PATHS],
  ['src/infrastructure/react/x.ts', importing('../../features/bore-logs/register'), PATHS],
  ['src/infrastructure/container/x.ts', importing('../../features/bore-logs/register'), null],
  ['src/infrastructure/container/x.ts', importing('../../features/bore-logs/application/SaveDraft'), PATHS],
  [`${LOGS}/domain/x.ts`, importing('../application/SaveDraft'), PATHS],
  [`${LOGS}/hooks/x.ts`, importing('../application/SaveDraft'), null],
  [`${LOGS}/application/x.ts`, importing('../../../infrastructure/database/schema'), PATHS],
  [`${LOGS}/screens/x.tsx`, importing('../../../infrastructure/database/schema'), PATHS],
  ['src/components/x.tsx', importing('../features/bore-logs/register'), PATHS],
  ['src/domain/x.ts', 'export const a = [2, 1].toSorted();', 'no-restricted-properties'],
  ['src/domain/x.ts', 'export const a = structuredClone({});', 'no-restricted-globals'],
  ['src/pages/x.ts', importing('node:fs'), 'import-x/no-nodejs-modules'],
  ['src/pages/x.web.ts', 'export const a = structuredClone({});', null],
  ['server/x.ts', 'export const a: any = 1;', '@typescript-eslint/no-explicit-any'],
  ['server/x.ts', 'export function a() {}', '@typescript-eslint/explicit-function-return-type'],
];

// ESLint loads its config with import(), which Jest's sandbox lacks.
const LINT_EACH = `
  const eslint = new (require('eslint').ESLint)();
  Promise.all(JSON.parse(process.argv[1]).map(([filePath, code]) => eslint.lintText(code, { filePath })))
    .then(all => console.log(JSON.stringify(all.map(([result]) => result.messages.map(message => message.ruleId)))));`;

test('the linter refuses each crossing of a boundary, and nothing beside it', () => {
  const output = execFileSync(process.execPath, ['-e', LINT_EACH, JSON.stringify(CASES)], { encoding: 'utf8' });
  const fired: string[][] = JSON.parse(output);
  expect(CASES.map(([file, code], index) => [file, code, fired[index][0] ?? null])).toEqual(CASES);
});
