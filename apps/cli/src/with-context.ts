import type * as Server from '@smart-meter/server';
import { readSettings } from '@smart-meter/server/settings';

type Command = (context: Server.ServerContext, server: typeof Server) => Promise<void>;

/** Runs a command on the server's data, whether or not a server is using it too. */
export async function withContext(command: Command) {
  const server = await import('@smart-meter/server');
  // Servers notice its changes in the database, so a command works while NATS is down.
  const settings = { ...readSettings(process.env), natsUrl: undefined };
  // Standard output is for the command's result alone.
  const context = await server.openContext({ settings, logTo: process.stderr });
  try {
    await server.markingChanges(context, () => command(context, server));
  } finally {
    await server.closeContext(context);
  }
}
