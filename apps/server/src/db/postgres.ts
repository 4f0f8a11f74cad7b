import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Times and Wh stay far below 2^53, and SQLite gives them as numbers too.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const CONNECTION = { connectionTimeoutMillis: 10_000, keepAlive: true };
const LOCK_NOT_AVAILABLE = '55P03';

/** Holds this schema's lock for servers on a connection of its own. Null if another has it. */
export async function tryAdvisoryLock(connectionString: string, shared: boolean) {
  const client = new pg.Client({ connectionString, ...CONNECTION }).on('error', () => {});
  const lost = new Promise<void>((resolve) => client.on('end', resolve));
  try {
    await client.connect();
    // The wait covers a predecessor that has just ended; the probes, one whose machine vanished.
    await client.query(`
      set lock_timeout = '2s';
      set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3;
      select pg_advisory_lock${shared ? '_shared' : ''}(hashtext('serve'), hashtext(current_schema()))
    `);
    return { lost, release: () => client.end() };
  } catch (error) {
    void client.end();
    if ((error as NodeJS.ErrnoException).code === LOCK_NOT_AVAILABLE) return null;
    throw error;
  }
}

export function postgresDialect(connectionString: string) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    ...CONNECTION,
    // A node that vanishes must not hold its row locks against the others.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails its query, or is replaced if idle. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
