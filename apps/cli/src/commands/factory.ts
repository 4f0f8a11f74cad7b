import { join } from 'node:path';
import type { Command } from 'commander';

export function registerFactory(program: Command) {
  const factory = program
    .command('factory')
    .description('make roots and meter identities, on an offline machine and never on the server');

  factory
    .command('root')
    .description("make a root, and print its public key for the app's TRUSTED_ROOTS")
    .argument('<file>', 'a new file for the private key')
    .action(async (file: string) => {
      const { writeNewRoot } = await import('../factory/root-file');
      console.log(await writeNewRoot(file));
      console.error(`Keep ${file} offline, and backed up: whoever holds it can pose as any meter.`);
    });

  factory
    .command('meters')
    .description('make the identities of a batch of meters, and the file for "meter enroll"')
    .argument('<folder>', 'a new folder for the two files')
    .requiredOption('--root <file>', 'the root that signs the certificates')
    .requiredOption('--first <serial>', 'the first serial, such as SM-000001')
    .requiredOption('--channels <1|3|6>', 'single-phase, three-phase, or three-phase with solar')
    .option('--count <number>', 'how many meters', '1')
    .action(async (folder: string, options: { root: string }) => {
      const { readRoot } = await import('../factory/root-file');
      const { ENROLL_FILE, IDENTITIES_FILE, planBatch, writeBatch } =
        await import('../factory/meter-batch');
      const { default: progress } = await import('cli-progress');

      const batch = planBatch(options);
      const root = await readRoot(options.root);
      const bar = new progress.SingleBar({ clearOnComplete: true });
      bar.start(batch.count, 0);
      await writeBatch(folder, root, batch, (made) => bar.update(made)).finally(() => bar.stop());

      console.log(`Made ${batch.serialAt(0)} to ${batch.serialAt(batch.count - 1)}.`);
      console.log(`For the production line only: ${join(folder, IDENTITIES_FILE)}`);
      console.log(`For "smart-meter meter enroll": ${join(folder, ENROLL_FILE)}`);
    });
}
