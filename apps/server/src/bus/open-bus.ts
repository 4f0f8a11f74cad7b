import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Db } from '../db/database';
import type { Bus } from './bus';
import { createLocalBus } from './local-bus';

export async function openBus(natsUrl: string | undefined, db: Db, log: Logger): Promise<Bus> {
  if (natsUrl === undefined) return createLocalBus();
  // Loaded on demand: a single machine should not pay for the client in start-up time or memory.
  const { connectNatsBus } = await import('./nats-bus');
  return connectNatsBus(natsUrl, await fleetName(db), log).catch((cause: Error) => {
    throw new Error(`NATS at NATS_URL refuses this node: ${cause.message}`, { cause });
  });
}

/** Nodes hear each other only if they share a database, so installations can share one NATS. */
async function fleetName(db: Db) {
  const { value } = await db
    .insertInto('secrets')
    .values({ name: 'fleetName', value: randomUUID() })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'fleetName' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
