import type { PriceSeries } from '@smart-meter/core/api/prices';
import type { Command } from 'commander';
import { bytesOf, printable } from '../read-file';
import { withContext } from '../with-context';

const FILE_HELP = `
The file is CSV, with a time and a price per kWh for each hour or quarter-hour:
  start,price
  2026-06-01T00:00+02:00,0.0912
A header that says MWh or cents is converted. Loading again adds to the series.`;

const describe = ({ name, currency, start, end }: PriceSeries) =>
  `${name}: ${currency}, from ${start} up to ${end}`;

export function registerPrices(program: Command) {
  const prices = program.command('prices').description('manage the price series of all accounts');

  prices
    .command('load <name> <file>')
    .description('add market prices to a series, which tariffs can then name')
    .requiredOption('--currency <code>', 'the currency of the prices, such as EUR')
    .option('--timezone <zone>', 'for times without an offset, such as Europe/Brussels')
    .addHelpText('after', FILE_HELP)
    .action((name: string, path: string, options: { currency: string; timezone?: string }) =>
      withContext(async (context, { loadSeries, MAX_SERIES_BYTES, parseSeriesOptions }) => {
        const series = { ...parseSeriesOptions({ name, ...options }), ownerId: null };
        const { read, ...loaded } = await loadSeries(
          context,
          series,
          await bytesOf(path, MAX_SERIES_BYTES),
        ).catch(({ message }: Error) =>
          Promise.reject(new Error(printable(`${path}: ${message}`))),
        );
        console.log(`Read ${read.prices} prices, from ${read.lowest} to ${read.highest} per kWh.`);
        console.log(describe(loaded));
      }),
    );

  prices
    .command('list')
    .description('list the series')
    .action(() =>
      withContext(async ({ db }, { listSeries }) => {
        const all = await listSeries(db, null);
        console.log(all.map(describe).join('\n') || 'There is no price series.');
      }),
    );

  prices
    .command('remove <name>')
    .description('remove a series that no tariff uses')
    .action((name: string) =>
      withContext(async ({ db }, { removeSeries }) => {
        await removeSeries(db, null, name);
        console.log(`Removed ${name}.`);
      }),
    );
}
