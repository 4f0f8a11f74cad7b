import type { Clock } from '@smart-meter/core/clock';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Bus } from './bus/bus';
import type { Db } from './db/database';
import type { Settings } from './settings';

/** What every domain is given. Commands that work without a server get one too. */
export interface ServerContext {
  db: Db;
  bus: Bus;
  clock: Clock;
  log: Logger;
  settings: Settings;
  metrics: Registry;
}
