import { ed25519 } from '@noble/curves/ed25519.js';

let isWarm = false;

/** The curve library builds its tables on first use, which costs more than a whole handshake. */
export function warmUpCurves() {
  if (isWarm) return;
  isWarm = true;
  const any = new Uint8Array(32);
  ed25519.verify(ed25519.sign(any, any), any, ed25519.getPublicKey(any));
}
