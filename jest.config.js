const { readdirSync, readFileSync } = require('node:fs');
const phonePreset = require('@react-native/jest-preset');

/** Packages that ship Flow, JSX or ES modules to a phone, which Metro would compile. */
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@op-engineering',
  'axios',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

/** Migrations are inlined when code is compiled. Jest's cache goes by its settings, so they are made one of those. */
const MIGRATIONS = `${__dirname}/drizzle/migrations`;
const globals = {
  migrationText: readdirSync(MIGRATIONS)
    .filter(file => file.endsWith('.sql'))
    .map(file => readFileSync(`${MIGRATIONS}/${file}`, 'utf8')),
};

function phoneProject(platform) {
  return {
    ...phonePreset,
    displayName: platform,
    globals,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
    resolver: '<rootDir>/tests/phone/resolver.js',
    moduleNameMapper: {
      ...phonePreset.moduleNameMapper,
      '/installUIRuntimeBindings(\\.js)?$': '<rootDir>/tests/phone/native/uiRuntime.js',
      '\\.css$': '<rootDir>/tests/phone/noStyles.js',
    },
    transform: { ...phonePreset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
    setupFiles: [...phonePreset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
  };
}

/** Code with no screen runs in plain Node; `*.test.tsx` files run as iOS and again as Android. */
module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      globals,
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,server,tests}/**/*.test.ts'],
      moduleNameMapper: { '^pdfmake$': '<rootDir>/tests/support/pdfmakeByNode.js' },
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
            plugins: [['inline-import', { extensions: ['.sql'] }]],
          },
        ],
      },
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
