import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Times and Wh stay far below 2^53, and SQLite gives them as numbers too.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(connectionString: string) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A node that vanishes must not hold its row locks against the others.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails its query, or is replaced if idle. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
