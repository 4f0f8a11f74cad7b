import { spawnSync } from 'node:child_process';

/**
 * Runs the npm that started this script, and exits as it did if it fails.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Run this through npm, for example with "npm run build".');
  const { status } = spawnSync(process.execPath, [npm, ...args], { stdio: 'inherit', ...options });
  if (status !== 0) process.exit(status ?? 1);
}
