const path = require('node:path');
const { USED_PARTS, fingerprint, refuseShakenNames, shakeLibraries } = require('./treeShaking');

const expo = require(
  require.resolve('@expo/metro-config/babel-transformer', { paths: [require.resolve('expo')] }),
);

/** Expo's transformer, with the tree shaking of `usedParts.mjs`. */
module.exports = {
  transform(file) {
    const { filename, options, plugins = [] } = file;
    return path.resolve(options.projectRoot, filename) === USED_PARTS
      ? expo.transform({ ...file, src: shakeLibraries(options) })
      : expo.transform({ ...file, plugins: [refuseShakenNames, ...plugins] });
  },

  // Metro hashes only the file that it transforms, and would miss a library's update.
  getCacheKey: (options) => expo.getCacheKey(options) + fingerprint(),
};
