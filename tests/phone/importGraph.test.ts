import { importGraphFaults } from '../../scripts/phone/importGraph';

const faultsOf = (path: string, code: string) =>
  importGraphFaults({ sources: [`/app/${path}`], sourcesContent: [code] }, '/app');

test.each([
  ['src/infrastructure/platform/views/DayInput.web.tsx', ''],
  ['src/infrastructure/platform/node/sqlConnection.ts', ''],
  ['server/app.ts', ''],
  ['node_modules/react-dom/index.js', ''],
  ['node_modules/table/index.js', 'rows.toSorted()'],
  ['node_modules/text/index.js', 'const decoder = new TextDecoder();'],
])('%s is refused in a phone bundle', (path, code) => {
  expect(faultsOf(path, code)).toEqual([expect.stringContaining(path)]);
});

test.each([
  ['src/domain/feet.ts', '// Not rows.toSorted(), which Hermes lacks.\nrows.sort()'],
  ['node_modules/fflate/esm/browser.js', "typeof TextDecoder != 'undefined' && new TextDecoder()"],
])('%s is let through', (path, code) => {
  expect(faultsOf(path, code)).toEqual([]);
});
