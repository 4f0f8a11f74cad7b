import { meterKindSchema } from '@smart-meter/core/meter';
import { FAULTS } from '@smart-meter/simulator/meter/faults';
import { EQUIPMENT } from '@smart-meter/simulator/sources/equipment';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { SimulateOptions } from '../simulate/options';

const numberFrom =
  (min: number, max: number, { isWhole = false } = {}) =>
  (text: string) => {
    const value = text.trim() ? Number(text) : NaN;
    if (value >= min && value <= max && (!isWhole || Number.isInteger(value))) return value;
    throw new InvalidArgumentError(
      `Expected a ${isWhole ? 'whole ' : ''}number from ${min} to ${max}.`,
    );
  };

const EXAMPLES = `
--owner writes to the server's data, so it needs the server's DATA_DIR or DATABASE_URL.

Examples:
  smart-meter simulate --owner me@example.com --count 500 --save fleet.jsonl
  smart-meter simulate fleet.jsonl --server https://meters.example.com
  smart-meter simulate --owner me@example.com --fault reversed-solar-B
  smart-meter simulate --owner me@example.com --replay day.csv --speed 30
  smart-meter simulate --owner me@example.com --backfill year.csv --timezone Europe/Zurich`;

export function registerSimulate(program: Command) {
  const withoutRecording = ['replay', 'backfill'];
  const options = [
    new Option('--owner <email>', 'make new meters, and enroll them for this account'),
    new Option('--count <n>', 'how many to make (1)').argParser(
      numberFrom(1, 100_000, { isWhole: true }),
    ),
    new Option('--kind <kind>', "their kind (the recording's, or solar_6ch)").choices(
      meterKindSchema.options,
    ),
    new Option(
      '--timezone <zone>',
      "their zone (this machine's), and that of CSV times without an offset",
    ),
    new Option('--save <file>', 'keep their keys, to run the same meters again'),
    new Option('--server <url>', 'where the meters connect (PUBLIC_URL, or else HOST and PORT)'),
    new Option('--replay <csv>', 'play a recording as live readings, from now to its end'),
    new Option('--speed <factor>', 'play it this many times as fast').argParser(
      numberFrom(0.01, 100_000),
    ),
    new Option(
      '--backfill <csv>',
      'send a recording as history, at its own dates, and stop',
    ).conflicts('replay'),
    new Option('--history <days>', 'begin with this much history')
      .argParser(numberFrom(0, 3660))
      .conflicts(withoutRecording),
    new Option('--latitude <degrees>', 'where the homes are (48)')
      .argParser(numberFrom(-90, 90))
      .conflicts(withoutRecording),
    new Option('--longitude <degrees>', 'east is positive (11)')
      .argParser(numberFrom(-180, 180))
      .conflicts(withoutRecording),
    new Option('--fault <faults...>', 'what is wrong at the sites').choices(FAULTS),
    new Option('--fault-days <days>', 'how long ago the faults began (with the history)').argParser(
      numberFrom(0, 3660),
    ),
    new Option('--equipment <names...>', 'what else they have').choices(Object.keys(EQUIPMENT)),
    new Option('--old-firmware', 'speak the meter link of 0.2.0'),
  ];

  const command = program
    .command('simulate')
    .description('run simulated meters against a server, in households or from a CSV recording')
    .argument('[file]', 'meters that the server already knows, as given to "meter enroll"')
    .addHelpText('after', EXAMPLES)
    .action(async (file: string | undefined, given: SimulateOptions) => {
      const { runSimulation } = await import('../simulate/run-simulation');
      await runSimulation({ ...given, file });
    });
  for (const option of options) command.addOption(option);
}
