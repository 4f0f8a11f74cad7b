#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { registerDemo } from './commands/demo';
import { registerFactory } from './commands/factory';
import { registerData } from './commands/data';
import { registerImport } from './commands/import';
import { registerMeter } from './commands/meter';
import { registerPrices } from './commands/prices';
import { registerServe } from './commands/serve';
import { registerSimulate } from './commands/simulate';
import { registerUser } from './commands/user';

const program = new Command('smart-meter')
  .description('Live solar and grid monitor for smart energy meters')
  .version(manifest.version)
  .showHelpAfterError('(add --help for usage)');

// Each command imports what it needs when it runs, so that the others start quickly.
registerDemo(program);
registerServe(program);
registerUser(program);
registerMeter(program);
registerImport(program);
registerPrices(program);
registerData(program);
registerFactory(program);
registerSimulate(program);

for (const command of program.commands) {
  if (!['user', 'meter', 'import', 'prices', 'backup', 'restore'].includes(command.name()))
    continue;
  command.addHelpText(
    'afterAll',
    '\nSet DATA_DIR (./data) or DATABASE_URL as the server has them.',
  );
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
