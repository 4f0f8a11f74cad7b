import { ApiError } from '../http/api-error';
import type { AuthParts } from './auth';
import { passwordMatches } from './passwords';
import { createUser, findUserByEmail } from './users';

export interface Attempt {
  email: string;
  password: string;
  address: string;
}

export async function signIn({ context, limits }: AuthParts, attempt: Attempt) {
  const { email, password, address } = attempt;
  limits.wrongPasswordsByAddress.require(address, 'Too many attempts from this network');
  const tooMany = 'Too many attempts for this account';
  const user = await limits.wrongPasswordsByEmail.attempt(email, tooMany, async () => {
    const found = await findUserByEmail(context.db, email);
    if ((await passwordMatches(found?.passwordHash, password)) && found) return found;
    throw new ApiError('wrong_password', 'The email or the password is wrong.');
  });
  limits.wrongPasswordsByAddress.refund(address);
  return user;
}

export async function signUp(parts: AuthParts, attempt: Attempt) {
  parts.limits.signUpsByAddress.require(attempt.address, 'Too many new accounts from this network');
  try {
    return await createUser(parts.context, attempt);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'email_taken') throw error;
    // After a double tap or a lost reply, the account is the caller's own.
    return signIn(parts, attempt).catch(() => Promise.reject(error));
  }
}
