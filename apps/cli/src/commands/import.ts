import { basename } from 'node:path';
import {
  type ImportAnswers,
  type ImportPreview,
  MAX_IMPORT_BYTES,
} from '@smart-meter/core/api/imports';
import type { Command } from 'commander';
import { bytesOf, printable } from '../read-file';
import { withContext } from '../with-context';

interface Options {
  answer?: string[];
  preview?: boolean;
  undo?: string;
}

const kWh = (energyWh: number | null) => (energyWh === null ? 'unknown' : `${energyWh / 1000} kWh`);

function answersOf(pairs: string[] = []): ImportAnswers {
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, id, value] = /^(\w+)=(.+)$/.exec(pair) ?? [];
      if (!id) throw new Error(`--answer: expected ID=VALUE, such as unit=kWh, but got "${pair}"`);
      return [id, value];
    }),
  );
}

function describeQuestions({ sample, questions }: ImportPreview) {
  const asked = questions.map(
    ({ id, text, options }) =>
      `${text}\n  --answer ${id}=${options.map(({ value }) => value).join('|')}`,
  );
  const rows = sample.map((cells) => `  ${cells.join(' | ')}`);
  return [
    'the file can be read in more than one way, so nothing was imported',
    ...rows,
    ...asked,
  ].join('\n');
}

const describeContents = ({ from, to, totals, columns, overlap }: ImportPreview) =>
  [
    `From ${from} up to ${to}`,
    `Import: ${kWh(totals.importWh)}. Export: ${kWh(totals.exportWh)}. Solar: ${kWh(totals.solarWh)}.`,
    ...columns.map(({ name, role }) => `  ${name}: ${role}`),
    `Days already measured, which stay: ${overlap.measuredDays}. From an earlier file: ${overlap.importedDays}.`,
  ].join('\n');

export function registerImport(program: Command) {
  program
    .command('import <serial> [file]')
    .description("add past energy to a meter's history, from CSV, NEM12 or Green Button XML")
    .option('--answer <id=value...>', 'settle what the file leaves in doubt')
    .option('--preview', 'say what was understood, and change nothing')
    .option('--undo <id>', 'take an import out again')
    .action((serial: string, path: string | undefined, options: Options) =>
      withContext(async (context, server) => {
        const meter = await server
          .presentMeters(context.db)
          .where('serial', '=', serial.trim().toUpperCase())
          .executeTakeFirst();
        if (!meter) throw new Error(`no account has a meter ${serial}`);
        if (options.undo) {
          await server.removeImport(context, meter, options.undo);
          return console.log('Taken out.');
        }
        if (!path) throw new Error('name the file to import, or give --undo');

        const answers = answersOf(options.answer);
        const read = await server
          .startImport(context, meter, await bytesOf(path, MAX_IMPORT_BYTES), {
            name: basename(path),
            answers,
          })
          .catch(({ message }: Error) =>
            Promise.reject(new Error(printable(`${path}: ${message}`))),
          );
        const isOpen = read.questions.length > 0;
        if (isOpen || options.preview) await server.removeImport(context, meter, read.id);
        if (isOpen) throw new Error(printable(describeQuestions(read)));
        console.log(printable(describeContents(read)));
        if (options.preview) return;
        await server.applyImport(context, meter, read.id, answers);
        console.log(
          `Imported. To take it out: smart-meter import ${meter.serial} --undo ${read.id}`,
        );
      }),
    );
}
