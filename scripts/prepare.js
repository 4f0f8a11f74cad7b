// npm runs `prepare` before it packs the package, for a tarball or for an install from git, but also
// after every install inside the checkout, which should not pay for a build.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { runNpm } from './run.js';

const { env } = process;
const isInCheckout = !relative('.', env.INIT_CWD ?? '.').startsWith('..');

/**
 * For a global install from git, npm means to install the dependencies in its temporary clone. It
 * passes --global on, though, which links that clone in the package's place and installs nothing.
 */
function undoLinkToClone() {
  const place = join(env.npm_config_global_prefix ?? '', 'lib/node_modules/smart-meter');
  if (!existsSync(place) || realpathSync(place) !== process.cwd()) return;
  unlinkSync(place);
  mkdirSync(place);
}

if (!isInCheckout || env.npm_command === 'pack' || env.npm_command === 'publish') {
  // A link to a checkout of the user's own is meant.
  if (process.cwd().includes('git-clone')) undoLinkToClone();
  delete env.npm_config_global;
  delete env.npm_config_prefix;
  if (!existsSync('node_modules')) {
    runNpm(['ci', '--include=dev', '--ignore-scripts', '--no-dry-run'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  await import('./build.js');
}
