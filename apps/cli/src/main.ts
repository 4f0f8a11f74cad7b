import { VERSION } from '@smart-meter/server/version';
import { Command } from 'commander';
import { registerFactory } from './commands/factory';
import { registerServe } from './commands/serve';

const program = new Command('smart-meter')
  .description('Live solar and grid monitor for smart energy meters')
  .version(VERSION)
  .showHelpAfterError('(add --help for usage)');

// Each command imports what it needs when it runs, so that the others start quickly.
registerServe(program);
registerFactory(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
