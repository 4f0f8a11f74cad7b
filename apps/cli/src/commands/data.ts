import { constants } from 'node:os';
import { readSettings } from '@smart-meter/server/settings';
import type { Command } from 'commander';

/** An exit removes the unfinished copy, which the signal's own ending would leave. */
function exitOnSignals() {
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.once(name, () => process.exit(128 + constants.signals[name]));
  }
}

export function registerData(program: Command) {
  program
    .command('backup <file>')
    .description('copy the database to one file, while the server runs')
    .action(async (file: string) => {
      const { backUp } = await import('@smart-meter/server');
      exitOnSignals();
      await backUp(readSettings(process.env), file);
      console.log(`Backed up to ${file}. It holds keys: keep it private.`);
    });

  program
    .command('restore <file>')
    .description('put a backup in place; stop the server first')
    .action(async (file: string) => {
      const { restore } = await import('@smart-meter/server');
      exitOnSignals();
      const kept = await restore(readSettings(process.env), file, new Date());
      console.log(`Restored ${file}.${kept ? ` The previous database is kept as ${kept}.` : ''}`);
    });

  program
    .command('move-to-postgres')
    .description('copy the SQLite data in DATA_DIR to the empty database at DATABASE_URL')
    .action(async () => {
      const { moveToPostgres } = await import('@smart-meter/server');
      const { rows, kept } = await moveToPostgres(readSettings(process.env));
      console.log(
        `Copied ${rows} rows. Start the server with DATABASE_URL set. The old file is kept as ${kept}.`,
      );
    });
}
