import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type * as Server from '@smart-meter/server';
import { readSettings, type Settings } from '@smart-meter/server/settings';

type Command = (context: Server.ServerContext, server: typeof Server) => Promise<void>;

/**
 * Whether a missing database is that of a first installation, and not a slip: its folder is there,
 * or DATA_DIR names it, in a parent that exists and holds no other installation.
 */
function isFirstInstallation(
  { dataDir, databaseUrl }: Settings,
  fileIn: (folder: string) => string,
) {
  if (databaseUrl || existsSync(dataDir)) return true;
  const parent = dirname(dataDir);
  if (!process.env.DATA_DIR?.trim() || !existsSync(parent)) return false;
  return !readdirSync(parent).some((name) => existsSync(fileIn(join(parent, name))));
}

/**
 * Runs a command on the server's data, whether or not a server is using it too. `mayComeFirst`
 * is for the commands that can fill a database before its first `serve`.
 */
export async function withContext(command: Command, { mayComeFirst = false } = {}) {
  const server = await import('@smart-meter/server');
  // Servers notice its changes in the database, so a command works while NATS is down.
  const settings = { ...readSettings(process.env), natsUrl: undefined };
  const mustExist = !(mayComeFirst && isFirstInstallation(settings, server.sqliteFileIn));
  // Standard output is for the command's result alone.
  const context = await server.openContext({ settings, mustExist, logTo: process.stderr });
  try {
    await server.markingChanges(context, () => command(context, server));
  } finally {
    await server.closeContext(context);
  }
}
