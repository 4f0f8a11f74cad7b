import { systemClock, type Clock } from '@smart-meter/core/clock';
import { pino, type DestinationStream } from 'pino';
import { Registry } from 'prom-client';
import { alertHooks } from './alerts/hooks';
import { lossyLogOutput } from './background/log-output';
import { openBus } from './bus/open-bus';
import type { ServerContext } from './context';
import { openDatabase, type OpenOptions } from './db/database';
import { noteHooks } from './fleet/notes';
import { energyHooks } from './history/hooks';
import { importHooks } from './imports/hooks';
import { healthHooks } from './health/hooks';
import { phaseHooks } from './phases/phase-log';
import type { Settings } from './settings';
import { sharingHooks } from './sharing/hooks';
import { tariffHooks } from './tariffs/hooks';

/** How the domains above `meters` take part in a meter's changes, in this order. */
const meterHooks = [
  sharingHooks,
  noteHooks,
  alertHooks,
  energyHooks,
  importHooks,
  tariffHooks,
  phaseHooks,
  healthHooks,
];

export interface ContextOptions extends OpenOptions {
  settings: Settings;
  clock?: Clock;
  /** Standard output by default. */
  logTo?: DestinationStream;
}

export async function openContext(options: ContextOptions): Promise<ServerContext> {
  const { settings, clock = systemClock } = options;
  const metrics = new Registry();
  const logTo = options.logTo ?? lossyLogOutput(process.stdout, metrics);
  const log = pino({ level: settings.logLevel, serializers: { err: withoutPayload } }, logTo);
  const db = await openDatabase(settings, options);
  try {
    const bus = await openBus(settings.natsUrl, db, log);
    return { db, bus, clock, log, settings, metrics, meterHooks };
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
