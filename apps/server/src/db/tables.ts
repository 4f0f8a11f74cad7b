import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/tables';
import type { EnergyTables } from '../history/tables';
import type { ImportTables } from '../imports/tables';
import type { MeterTables } from '../meters/tables';
import type { TariffTables } from '../money/tables';

/** Times are Unix milliseconds, and flags are 0 or 1, on both databases. */
export type Tables = { migrations: { name: string } } & AccountTables &
  MeterTables &
  EnergyTables &
  ImportTables &
  TariffTables &
  AlertTables;
