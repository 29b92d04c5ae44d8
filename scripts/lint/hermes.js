const message = 'The phone’s JavaScript engine lacks this.';

const GLOBALS = ['structuredClone', 'TextDecoder', 'crypto', 'Buffer', 'URLSearchParams', 'document', 'localStorage'];
const METHODS = [
  'toSorted',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const STATICS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ['AbortSignal', 'timeout'],
  ['AbortSignal', 'any'],
];

/** Node and Chromium have all of these, so no test would notice one in code that runs on the phone. */
module.exports = {
  files: ['App.tsx', 'index.js', 'src/**'],
  ignores: ['**/tests/**', '**/*.web.{ts,tsx}', 'src/infrastructure/platform/{browser,node}/**'],
  rules: {
    'no-restricted-globals': ['error', { checkGlobalObject: true, globals: GLOBALS.map(name => ({ name, message })) }],
    'no-restricted-properties': [
      'error',
      ...METHODS.map(property => ({ property, message, allowObjects: ['z'] })),
      ...STATICS.map(([object, property]) => ({ object, property, message })),
    ],
    'import-x/no-nodejs-modules': 'error',
  },
};
