import { describeSettings, readSettings } from '@smart-meter/server/settings';
import type { Command } from 'commander';

export function registerServe(program: Command) {
  program
    .command('serve')
    .description('run the production server: API, sockets and sign-in pages')
    .addHelpText('after', () => `\nSettings, from the environment:\n${describeSettings()}`)
    .action(async () => {
      const settings = readSettings(process.env);
      const { startServer } = await import('@smart-meter/server');
      const { stopRequested } = await import('../stop-requested');
      const stopping = stopRequested();
      const server = await startServer({ settings });
      const { log } = server.context;
      log.info({ url: server.url, metricsPort: server.metricsPort }, 'ready');
      log.info({ signal: await stopping }, 'stopping');
      await server.close();
      log.info('stopped');
    });
}
