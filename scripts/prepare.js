// npm runs `prepare` before it packs the package, for a tarball or for an install from git, but also
// after every install inside the checkout, which should not pay for a build.
import { relative } from 'node:path';

const { npm_command: command = '', INIT_CWD: startedIn = '.' } = process.env;
const isInCheckout = !relative('.', startedIn).startsWith('..');

if (['pack', 'publish'].includes(command) || !isInCheckout) await import('./build.js');
