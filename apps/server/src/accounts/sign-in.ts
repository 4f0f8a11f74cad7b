import { ApiError } from '../http/api-error';
import type { AuthParts } from './auth';
import { mailLink } from './mail-links';
import { passwordMatches, passwordStampOf } from './passwords';
import { createUser, findUserByEmail } from './users';

export interface Attempt {
  email: string;
  password: string;
  address: string;
}

/** Only a password that was tried and was wrong counts, against the account and the network. */
export async function signIn({ context, limits }: AuthParts, attempt: Attempt) {
  const { email, password, address } = attempt;
  const user = await findUserByEmail(context.db, email);
  // Guesses count against the password, so a new one starts afresh, on every node.
  const guessed = user ? passwordStampOf(user) : email.trim().toLowerCase().normalize();
  const tooMany = 'Too many attempts for this account';
  return limits.wrongPasswordsByEmail.attempt(guessed, tooMany, async () => {
    limits.wrongPasswordsByAddress.require(address, 'Too many attempts from this network');
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
      throw new ApiError('wrong_password', 'The email or the password is wrong.');
    }
    limits.wrongPasswordsByAddress.refund(address);
    return user;
  });
}

export async function signUp(parts: AuthParts, attempt: Attempt) {
  parts.limits.signUpsByAddress.require(attempt.address, 'Too many new accounts from this network');
  try {
    const user = await createUser(parts.context, attempt, 'visitor');
    if (parts.context.settings.mail) {
      const link = { userId: user.id, email: user.email, origin: parts.origin() };
      await mailLink(parts.context, { ...link, purpose: 'verify' });
    }
    return user;
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'email_taken') throw error;
    // After a double tap or a lost reply, the account is the caller's own.
    return signIn(parts, attempt).catch(() => Promise.reject(error));
  }
}
