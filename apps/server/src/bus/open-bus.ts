import type { Logger } from 'pino';
import type { Bus } from './bus';
import { createLocalBus } from './local-bus';

export async function openBus(natsUrl: string | undefined, log: Logger): Promise<Bus> {
  if (natsUrl === undefined) return createLocalBus();
  // Loaded on demand: a single machine should not pay for the client in start-up time or memory.
  const { connectNatsBus } = await import('./nats-bus');
  return connectNatsBus(natsUrl, log).catch((cause: Error) => {
    throw new Error(`NATS_URL: cannot reach ${new URL(natsUrl).host}: ${cause.message}`, { cause });
  });
}
