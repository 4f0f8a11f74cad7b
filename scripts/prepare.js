// npm runs `prepare` before it packs the package, for a tarball or for an install from git, but also
// after every install inside the checkout, which should not pay for a build.
import { mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, relative } from 'node:path';

const { env } = process;
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isInCheckout = !relative('.', env.INIT_CWD ?? '.').startsWith('..');
const isPacking = env.npm_command === 'pack' || env.npm_command === 'publish';

/**
 * To install from git, npm first runs `npm install` in a temporary clone. That run inherits --global,
 * so it replaces the package's folder with a link to the clone, which is about to be deleted.
 *
 * npm/pacote#494 mends that; this can go once the npm of every supported Node has it.
 *
 * Nothing else is lost with the folder, because package.json has `bundleDependencies`: npm unpacks
 * such a package before its dependencies, and not at the same time.
 */
function undoLinkToClone() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const folder = join(`${env.npm_config_global_prefix}`, lib, 'node_modules', 'smart-meter');
  if (realpathSync(folder) !== realpathSync('.')) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

if (isGlobal && isInCheckout && env._PACOTE_NO_PREPARE_) {
  undoLinkToClone();
} else if (isGlobal || isPacking || !isInCheckout) {
  // These are meant for the finished package. The build's own installs stay in this folder.
  delete env.npm_config_global;
  delete env.npm_config_location;
  delete env.npm_config_allow_scripts;
  await import('./install.js');
  await import('./build.js');
}
