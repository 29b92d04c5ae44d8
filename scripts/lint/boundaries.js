const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** A feature's layers, innermost first. A layer imports only itself and those before it. */
const LAYERS = [['domain'], ['application'], ['infrastructure', 'hooks'], ['components', 'screens']];
const PURE_LIBRARIES = [
  'base64-js',
  'date-fns',
  'escape-html',
  'fast-deep-equal',
  'fflate',
  'papaparse',
  'uuid',
  'xstate',
  'zod',
];

const root = join(__dirname, '../..');
const features = readdirSync(join(root, 'src/features'));
const OUTSIDE_FEATURES = ['./App.tsx', './index.js', './web', './src/pages'];

function zonesOf(feature) {
  const home = `./src/features/${feature}`;
  const within = layers => layers.map(layer => `${home}/${layer}`);
  const otherFeatures = features.filter(other => other !== feature).map(other => `./src/features/${other}`);
  return [
    {
      target: [...OUTSIDE_FEATURES, ...otherFeatures],
      from: home,
      except: ['./index.ts'],
      message: 'A feature is imported only through its index.ts.',
    },
    {
      target: './src/infrastructure/container',
      from: home,
      except: ['./index.ts', './register.ts'],
      message: 'The container imports only index.ts and register.ts of a feature.',
    },
    {
      target: './src/infrastructure/!(container){,/**}',
      from: home,
      except: ['./index.ts'],
      message: 'A feature is imported only through its index.ts.',
    },
    ...LAYERS.slice(0, -1).map((layers, depth) => ({
      target: within(layers),
      from: within(LAYERS.slice(depth + 1).flat()),
      message: 'Imports inside a feature point inward.',
    })),
    {
      target: within(['domain', 'application']),
      from: ['./src/infrastructure', './src/components', './src/pages'],
      message: 'Rules and use cases are handed their ports.',
    },
    {
      target: within(['components', 'screens']),
      from: ['./src/infrastructure/database', `${home}/infrastructure`],
      message: 'Screens and components get their data from hooks.',
    },
  ];
}

const zones = [
  {
    target: './src/domain',
    from: '.',
    except: ['./src/domain', './node_modules'],
    message: 'src/domain imports only itself.',
  },
  {
    target: './src/components',
    from: ['./src/features', './src/infrastructure/database'],
    message: 'The kit knows no feature and no database.',
  },
  { target: ['./src', './web', './App.tsx'], from: './server', message: 'The app reaches the server over HTTP only.' },
  ...features.flatMap(zonesOf),
];
const serverZones = [
  {
    target: './server',
    from: './src',
    except: ['./domain'],
    message: 'The server shares only src/domain with the app.',
  },
];

const restrictPaths = list => ({ 'import-x/no-restricted-paths': ['error', { basePath: root, zones: list }] });

module.exports = [
  { ignores: ['**/tests/**', 'server/**'], rules: restrictPaths(zones) },
  { files: ['server/**'], ignores: ['**/tests/**', 'server/cli/demo/**'], rules: restrictPaths(serverZones) },
  {
    files: ['src/domain/**', 'src/features/*/domain/**'],
    ignores: ['**/tests/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: `^(?!\\.|(${PURE_LIBRARIES.join('|')})(/|$))`, message: 'Rules use pure libraries only.' },
          ],
        },
      ],
    },
  },
];
