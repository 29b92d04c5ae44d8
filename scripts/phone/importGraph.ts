export interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const NOT_FOR_PHONES =
  /\.web\.\w+$|^(server|web)\/|^src\/infrastructure\/platform\/(browser|node)\/|node_modules\/(react-dom|react-native-web|pdfmake|pdfjs-dist|jsdom)\//;

const LACKING =
  /\.toSorted\(|\b(?:(?:Object|Map)\.groupBy|Array\.fromAsync|AbortSignal\.(?:timeout|any)|structuredClone\(|new TextDecoder|Buffer\.(?:from|alloc|concat)|crypto\.(?:subtle|randomUUID)|Intl\.(?:PluralRules|RelativeTimeFormat|ListFormat|Segmenter))/;

/** Files that name a built-in which Hermes lacks, and why that does no harm. */
const HARMLESS: Record<string, string> = {
  '@dr.pogodin/react-native-fs/lib/module/utils.js': 'imports its own Buffer',
  'buffer/index.js': 'is that Buffer',
  'drizzle-orm/cache/core/cache.js': 'runs only with a query cache',
  'drizzle-orm/sqlite-core/columns/blob.js': 'the schema has a blob column type of its own',
  'drizzle-orm/utils.js': 'checks first',
  'fflate/esm/browser.js': 'checks first',
  'react-hook-form/dist/index.cjs.js': 'checks first',
  'react-hook-form/dist/index.esm.mjs': 'checks first',
  'react-native/src/private/webapis/performance/Performance.js': 'imports its own structuredClone',
  'uuid/dist/esm-browser/native.js': 'checks first',
};

function withoutComments(code: string): string {
  return code.replace(/^\s*(\/\*[\s\S]*?\*\/|\/\/.*)/gm, '');
}

/** What is in a bundle and would not work on a phone. Metro itself refuses an import of one of Node's modules. */
export function importGraphFaults({ sources, sourcesContent }: SourceMap, root: string): string[] {
  return sources.flatMap((source: string, index: number): string[] => {
    const path = source.replace(root, '').replaceAll('\\', '/').replace(/^\//, '');
    if (NOT_FOR_PHONES.test(path)) return [`${path} is not for phones.`];
    const lacking = LACKING.exec(withoutComments(sourcesContent[index] ?? ''));
    if (lacking === null || path.replace(/.*node_modules\//, '') in HARMLESS) return [];
    return [`${path} uses "${lacking[0]}", which Hermes lacks.`];
  });
}
