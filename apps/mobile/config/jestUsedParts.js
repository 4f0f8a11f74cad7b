const { fingerprint, shakeLibraries } = require('./treeShaking');

const cacheKey = fingerprint();

/** Jest's transformer for `usedParts.mjs`. The tests run as iOS. */
module.exports = {
  process: () => ({ code: shakeLibraries({ platform: 'ios', dev: true }) }),
  getCacheKey: () => cacheKey,
};
