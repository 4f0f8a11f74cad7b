// Builds dist/: the `smart-meter` command, and the web app that its demo serves.
// A part whose sources have not changed is left alone. `node scripts/build.js bin` builds one part.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runNpm } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|testing|dist|ios|android|.*\.test\.tsx?)$/;
const SHARED_SOURCES = ['scripts', 'packages/core', 'packages/provisioning'];

const PARTS = {
  bin: {
    sources: [
      ...SHARED_SOURCES,
      'packages/tables',
      'packages/simulator',
      'apps/server',
      'apps/cli',
    ],
    output: 'dist/bin/smart-meter.js',
    build: async () => (await import('./bundle-command.js')).bundleCommand('dist/bin'),
  },
  web: {
    sources: [...SHARED_SOURCES, 'apps/mobile'],
    output: 'dist/web/index.html',
    build: async () =>
      runNpm(['exec', '--', 'expo', 'export', '-p', 'web', '--output-dir', resolve('dist/web')], {
        cwd: 'apps/mobile',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'ignore', 'inherit'],
      }),
  },
};

/** @type {(directory: string) => string[]} */
const filesIn = (directory) =>
  readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });

function fingerprint(/** @type {string[]} */ directories) {
  const hash = createHash('sha256');
  for (const path of ['package.json', 'package-lock.json', ...directories.flatMap(filesIn)]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const wanted = process.argv.slice(2);
for (const [name, { sources, output, build }] of Object.entries(PARTS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stamp = `.cache/${name}.built`;
  const current = fingerprint(sources);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;

  // On standard error, since `npm pack --json` owns standard output.
  console.error(`Building dist/${name}`);
  rmSync(stamp, { force: true });
  await build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, current);
}
