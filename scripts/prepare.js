// npm runs `prepare` before it packs the package, for a tarball or for an install from git, but also
// after every install inside the checkout, which should not pay for a build.
import { existsSync } from 'node:fs';
import { relative } from 'node:path';

const { npm_command: command, npm_config_global: isGlobal, INIT_CWD = '.' } = process.env;

// npm passes --global on to the install in its temporary clone, which leaves a link to nowhere.
if (isGlobal && !existsSync('node_modules')) {
  console.error('npm cannot install this globally from git in one step. Instead, run:');
  console.error('  npm install --global "$(npm pack --silent GIT_URL)"');
  process.exit(1);
}

const isInCheckout = !relative('.', INIT_CWD).startsWith('..');
if (!isInCheckout || command === 'pack' || command === 'publish') {
  await import('./install.js');
  await import('./build.js');
}
