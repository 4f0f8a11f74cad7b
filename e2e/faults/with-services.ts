// Runs a command with TEST_DATABASE_URL and TEST_NATS_URL set to servers that last as long as it does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { withServices } from '../../harness/services';

const [command, ...args] = process.argv.slice(2);
await withServices(async ({ postgres, nats }) => {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url, TEST_NATS_URL: nats.url };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
});
