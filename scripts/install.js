// Installs the dependencies unless they already match the lockfile. It must need none of them.
import { existsSync, readFileSync } from 'node:fs';
import { runNpm } from './run.js';

/** npm writes this last, so an interrupted install leaves none. */
const INSTALLED = 'node_modules/.package-lock.json';

/** @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} */
const packagesIn = (/** @type {string} */ lockfile) =>
  JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function isUpToDate() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') || optional || installed[path]?.version === version,
  );
}

const isFresh = !existsSync(INSTALLED);
if (isFresh || !isUpToDate()) {
  console.error('Installing dependencies. The first time takes a few minutes.');
  runNpm([isFresh ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund'], {
    // Standard output may belong to `npm pack`.
    stdio: ['ignore', process.stderr, 'inherit'],
  });
}
