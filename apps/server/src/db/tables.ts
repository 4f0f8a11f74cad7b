import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/tables';
import type { CommissioningTables } from '../commissioning/tables';
import type { EnergyTables } from '../history/tables';
import type { ImportTables } from '../imports/tables';
import type { MailTables } from '../mail/tables';
import type { HealthTables } from '../health/tables';
import type { PhaseTables } from '../phases/tables';
import type { MeterTables } from '../meters/tables';
import type { TariffTables } from '../money/tables';
import type { SharingTables } from '../sharing/tables';

/** Times are Unix milliseconds, and flags are 0 or 1, on both databases. */
export type Tables = { migrations: { name: string } } & AccountTables &
  MailTables &
  MeterTables &
  HealthTables &
  PhaseTables &
  SharingTables &
  CommissioningTables &
  EnergyTables &
  ImportTables &
  TariffTables &
  AlertTables;
