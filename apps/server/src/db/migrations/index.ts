import type { Kysely } from 'kysely';
import * as accounts from './001-accounts';
import * as meters from './002-meters';

/** In order. A released migration is never edited: a change of format is a new one. */
export const migrations: Record<string, { up(db: Kysely<unknown>): Promise<void> }> = {
  '001-accounts': accounts,
  '002-meters': meters,
};
