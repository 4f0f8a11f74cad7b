import type { ServerContext } from '@smart-meter/server/context';
import { readSettings } from '@smart-meter/server/settings';

/** Runs a command on the server's data, whether or not a server is using it too. */
export async function withContext(command: (context: ServerContext) => Promise<void>) {
  const { closeContext, openContext } = await import('@smart-meter/server/open-context');
  const { markingChanges } = await import('@smart-meter/server/db/other-writers');
  // Servers notice its changes in the database, so a command works while NATS is down.
  const settings = { ...readSettings(process.env), natsUrl: undefined };
  // Standard output is for the command's result alone.
  const context = await openContext({ settings, logTo: process.stderr });
  try {
    await markingChanges(context, () => command(context));
  } finally {
    await closeContext(context);
  }
}
