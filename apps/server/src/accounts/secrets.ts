import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = () => randomBytes(24).toString('base64url');

/** For random secrets only, which cannot be guessed from a fast hash. Passwords use Argon2id. */
export const digestOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');
