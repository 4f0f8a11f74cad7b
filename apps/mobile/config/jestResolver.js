const resolveWorklets = require('react-native-worklets/jest/resolver');
const { USED_PARTS, usedNames } = require('./treeShaking');
const { isUnused } = require('./unusedModules');

const EMPTY = require.resolve('metro-runtime/modules/empty-module');

/** Gives the tests only what a bundle holds of each library. */
module.exports = (request, options) => {
  if (usedNames.has(request)) return USED_PARTS;
  const file = resolveWorklets(request, options);
  return isUnused(file, { onPhone: false, dev: true }) ? EMPTY : file;
};
