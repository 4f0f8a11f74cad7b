import { createPrivateKey, generateKeyPairSync, sign, type JsonWebKey } from 'node:crypto';
import type { FactoryRoot } from '@smart-meter/provisioning/certificate';
import type { Curves } from '@smart-meter/provisioning/identity';

const toBase64Url = (hex: string) => Buffer.from(hex, 'hex').toString('base64url');

// Node's types leave out this encoding, which takes a fifth of the time of DER.
const AS_JWK = { privateKeyEncoding: { format: 'jwk' } } as object;

/** Over ten times as fast as the JavaScript that phones run. */
export function nativeCurves(root: FactoryRoot): Curves {
  const [d, x] = [root.privateKey, root.publicKey].map(toBase64Url);
  const rootKey = createPrivateKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', d, x } });
  return {
    newKeyPair() {
      const pair = generateKeyPairSync('x25519', AS_JWK).privateKey as unknown;
      const { d, x } = pair as Required<JsonWebKey>;
      return { secretKey: Buffer.from(d, 'base64url'), publicKey: Buffer.from(x, 'base64url') };
    },
    sign: (message) => sign(null, message, rootKey),
  };
}
