const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const USED_PARTS = path.join(module.path, 'usedParts.mjs');

/** The names that `usedParts.mjs` takes from each library. */
const usedNames = new Map(
  [...readFileSync(USED_PARTS, 'utf8').matchAll(/export \{([^}]+)\} from '(.+)'/g)].map(
    ([, names, library]) => [library, new Set(names.match(/\w+/g))],
  ),
);

/** `usedParts.mjs` and the code that it reaches, as one module. */
function shakeLibraries({ platform, dev }) {
  const { outputFiles } = buildSync({
    entryPoints: [USED_PARTS],
    absWorkingDir: module.path,
    bundle: true,
    write: false,
    format: 'cjs',
    resolveExtensions: [`.${platform}.js`, ...(platform === 'web' ? [] : ['.native.js']), '.js'],
    external: ['react', 'react-native'],
    define: { 'process.env.NODE_ENV': dev ? '"development"' : '"production"' },
    // The React Compiler is for our code, and these libraries are not written for it.
    banner: { js: '"use no memo";' },
  });
  return outputFiles[0].text;
}

/** Changes whenever one of the libraries, or the choice of their parts, does. */
const fingerprint = () =>
  createHash('sha256')
    .update(readFileSync(module.filename))
    .update(shakeLibraries({ platform: 'ios', dev: true }))
    .update(shakeLibraries({ platform: 'web', dev: true }))
    .digest('hex');

/** A Babel plugin. It stops the build at a name that would be `undefined` on the phone. */
const refuseShakenNames = () => ({
  visitor: {
    Program(program) {
      for (const statement of program.get('body')) {
        const { source, importKind, exportKind } = statement.node;
        const kept = usedNames.get(source?.value);
        if (!kept || importKind === 'type' || exportKind === 'type') continue;
        for (const name of namesTaken(statement)) {
          if (kept.has(name)) continue;
          throw statement.buildCodeFrameError(`Add "${name}" to config/usedParts.mjs`);
        }
      }
    },
  },
});

function namesTaken({ node, scope }) {
  return (node.specifiers ?? []).flatMap(({ type, importKind, imported, local }) => {
    if (importKind === 'type') return [];
    if (type === 'ImportDefaultSpecifier') return 'default';
    if (type !== 'ImportNamespaceSpecifier') return (imported ?? local).name;
    // Types such as `z.infer` are not member expressions.
    const uses = scope.getBinding(local.name).referencePaths;
    return uses.flatMap(({ parent }) => parent.property?.name ?? []);
  });
}

module.exports = { USED_PARTS, usedNames, shakeLibraries, fingerprint, refuseShakenNames };
