/** What a phone build is told through the environment. See docs/operator/phone-build.md. */

const DEVELOPMENT_SERVER = 'http://localhost:4100';
/** The simulator's root, whose private key is public. */
const DEVELOPMENT_ROOT = '780262a83640d2e0afe1e245676f1bc59fa935c7b78e09126ca011227cfc2550';

/** @param {Record<string, string | undefined>} env */
function readBuildSettings(env) {
  const address = env.SERVER_URL?.trim() || DEVELOPMENT_SERVER;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(`SERVER_URL must be an origin, such as https://meters.example.com: ${address}`);
  }
  const trustedRoots = (env.TRUSTED_ROOTS ?? '')
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  if (trustedRoots.some((root) => !/^[0-9a-f]{64}$/.test(root))) {
    throw new Error('TRUSTED_ROOTS must be public keys of 64 hex digits, separated by commas');
  }
  return { serverUrl: url.origin, trustedRoots };
}

/** @param {Record<string, string | undefined>} env */
function assertReleasable(env) {
  const { serverUrl, trustedRoots } = readBuildSettings(env);
  if (!serverUrl.startsWith('https://')) {
    throw new Error('A release build needs SERVER_URL, the https address of your server');
  }
  if (trustedRoots.length === 0) {
    throw new Error("A release build needs TRUSTED_ROOTS, the public key of your factory's root");
  }
  if (trustedRoots.includes(DEVELOPMENT_ROOT)) {
    throw new Error('A release build cannot trust the development root: anyone can sign with it');
  }
}

module.exports = { readBuildSettings, assertReleasable };
