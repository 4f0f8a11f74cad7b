import { hash, verify } from '@node-rs/argon2';
import { digestOf, randomSecret } from './secrets';

// Argon2id, the library's default algorithm, at OWASP's recommended cost.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards spell the same accented letter in different code points.
const normalized = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalized(password), COST);

/** Names one password of one account, and changes whenever that is set. */
export const passwordStampOf = (user: { passwordHash: string }) => digestOf(user.passwordHash);

let decoyHash: Promise<string> | undefined;

/** Takes as long without an account as with one, so timing does not tell which emails exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string) {
  const against = passwordHash ?? (await (decoyHash ??= hashPassword(randomSecret())));
  return verify(against, normalized(password));
}
