const path = require('node:path');
const { assertReleasable } = require('./buildSettings');

const workspaceRoot = path.resolve(module.path, '../../..');

/** Whether a path from the workspace's root is a fake, a stand-in or a part of the simulator. */
const isStandIn = (file) =>
  !file.includes('node_modules') && /(^|[\\/])(testing|simulator)[\\/]|virtual-?radio/i.test(file);

/**
 * Called for each module of a phone's release bundle. Metro resolves modules on every build,
 * so unlike a check in the app's config this knows the platform, and no cache skips it.
 */
function guardRelease(filePath = workspaceRoot, env) {
  const file = path.relative(workspaceRoot, filePath);
  if (isStandIn(file)) throw new Error(`${file} is for tests, and cannot be in a release build`);
  if (path.basename(file) === 'buildConfig.ts') assertReleasable(env);
}

module.exports = { guardRelease };
