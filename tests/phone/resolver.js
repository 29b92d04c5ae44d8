const resolveAnimation = require('react-native-reanimated/jest/resolver');

/** Picks a package's phone entry as Metro does. Jest alone would give op-sqlite's implementation for Node. */
module.exports = (request, options) =>
  resolveAnimation(request, {
    ...options,
    conditions: options.conditions?.filter(condition => condition !== 'node'),
    packageFilter: manifest => (manifest.name === 'react-native' ? { ...manifest, exports: undefined } : manifest),
  });
