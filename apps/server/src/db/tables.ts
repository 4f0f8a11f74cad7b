import type { AccountTables } from '../accounts/tables';
import type { MeterTables } from '../meters/tables';

/** Times are Unix milliseconds, and flags are 0 or 1, on both databases. */
export type Tables = { migrations: { name: string } } & AccountTables & MeterTables;
