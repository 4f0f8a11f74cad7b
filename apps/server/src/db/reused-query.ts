import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';
import { SharedFileAdapter } from './sqlite';

/**
 * A select that is built once for each kind of database, since building one takes longer than SQLite
 * needs to run it. `build` must use each of its values once, in their order, and no other value.
 */
export function reusedQuery<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  const compiled: Partial<Record<'sqlite' | 'postgres', CompiledQuery<Row>>> = {};
  return async (db: Db, ...values: Values): Promise<Row[]> => {
    const { adapter } = db.getExecutor();
    const file = adapter instanceof SharedFileAdapter ? adapter : undefined;
    const query = (compiled[file ? 'sqlite' : 'postgres'] ??= build(db, ...values).compile());
    return (
      (file?.readIfFree(query.sql, values) as Row[] | undefined) ??
      (await db.executeQuery<Row>({ ...query, parameters: values })).rows
    );
  };
}
