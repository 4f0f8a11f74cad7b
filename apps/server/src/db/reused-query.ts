import type { Compilable, CompiledQuery } from 'kysely';
import { type Db, isPostgres } from './database';

/**
 * A query that is built once for each kind of database, since building one takes longer than SQLite
 * needs to run it. `build` must use each of its values once, in their order, and no other value.
 */
export function reusedQuery<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  const compiled = new Map<boolean, CompiledQuery<Row>>();
  return async (db: Db, ...values: Values) => {
    const query = compiled.get(isPostgres(db)) ?? build(db, ...values).compile();
    compiled.set(isPostgres(db), query);
    return (await db.executeQuery<Row>({ ...query, parameters: values })).rows;
  };
}
