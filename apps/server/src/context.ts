import { systemClock, type Clock } from '@smart-meter/core/clock';
import { pino, type DestinationStream, type Logger } from 'pino';
import { Registry } from 'prom-client';
import type { Bus } from './bus/bus';
import { openBus } from './bus/open-bus';
import { openDatabase, type Db } from './db/database';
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

export interface ContextOptions {
  settings: Settings;
  clock?: Clock;
  /** Standard output by default. */
  logTo?: DestinationStream;
}

export async function openContext(options: ContextOptions): Promise<ServerContext> {
  const { settings, clock = systemClock, logTo } = options;
  const log = pino({ level: settings.logLevel, serializers: { err: withoutPayload } }, logTo);
  const db = await openDatabase(settings);
  try {
    const bus = await openBus(settings.natsUrl, db, log);
    return { db, bus, clock, log, settings, metrics: new Registry() };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeContext({ bus, db }: ServerContext) {
  await bus.close();
  await db.destroy();
}

/** Errors of drivers and parsers carry rows and raw packets in their other fields. */
function withoutPayload(error: unknown): unknown {
  if (!(error instanceof Error)) return String(error);
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause ? withoutPayload(cause) : undefined };
}
