import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const manifest = JSON.parse(readFileSync('package.json', 'utf8'));

/** The licences of the packages whose code is in the bundle. */
function licencesOf(/** @type {string[]} */ inputs) {
  const directories = inputs.flatMap(
    (path) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  return [...new Set(directories)].sort().map((directory) => {
    const { name, version, license } = JSON.parse(
      readFileSync(join(directory, 'package.json'), 'utf8'),
    );
    const file = readdirSync(directory).find((each) => /^licen[cs]e/i.test(each));
    return `${name} ${version}\n\n${file ? readFileSync(join(directory, file), 'utf8') : license}`;
  });
}

export async function bundleCommand(/** @type {string} */ outdir) {
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { 'smart-meter': 'apps/cli/src/main.ts' },
    outdir,
    bundle: true,
    // Each command loads only its own code: `serve` never reads the simulator's.
    splitting: true,
    platform: 'node',
    target: 'node20.20',
    format: 'esm',
    metafile: true,
    // The native modules, which cannot be bundled, and the one that prepare.js needs packed apart.
    external: Object.keys(manifest.dependencies),
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
  const licences = licencesOf(Object.keys(metafile.inputs));
  writeFileSync(join(outdir, 'THIRD-PARTY-LICENSES.txt'), licences.join('\n\n----------\n\n'));
}
