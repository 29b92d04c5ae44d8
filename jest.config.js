/** Code with no screen runs in plain Node; `*.test.tsx` files run under React Native's preset. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,server,tests}/**/*.test.ts'],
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
  ],
};
