import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';

/**
 * The last write to each address whose outcome is not known. Sent again it carries the same
 * `Idempotency-Key`, so the server repeats its answer and not the write.
 */
const unanswered = new Map<string, { digest: string; key: string }>();

/** `request` is all that tells this write from another. It may hold a password, so it is not kept. */
export function attemptWrite(url: string, request: unknown) {
  const digest = bytesToHex(sha256(utf8ToBytes(JSON.stringify(request))));
  const earlier = unanswered.get(url);
  const key = earlier?.digest === digest ? earlier.key : bytesToHex(getRandomBytes(16));
  return {
    key,
    markUnanswered: () => void unanswered.set(url, { digest, key }),
    markAnswered: () => void unanswered.delete(url),
  };
}

/** Once the user has moved on, the same request is a new wish and no longer a retry. */
export const forgetUnansweredWrites = () => unanswered.clear();
