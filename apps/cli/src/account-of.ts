import type { ServerContext } from '@smart-meter/server';

export async function accountOf({ db }: ServerContext, email: string) {
  const { findUserByEmail } = await import('@smart-meter/server');
  const user = await findUserByEmail(db, email);
  if (!user) throw new Error(`there is no account for ${email}`);
  return user;
}
