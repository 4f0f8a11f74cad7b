import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Metrology } from '../meter/metrology';
import { channelsFor, readRecording } from '../sources/read-recording';
import { recordedPower, type Recording } from '../sources/recording';

/** Measurements of real sites. They are other people's data, so they live outside the repository. */
const directory = process.env.MEASURED_DATA_DIR ?? '';

export const measuredFile = (name: string) => resolve(directory, name);

export const hasMeasuredData = directory !== '';

export const measuredRecording = (name: string) => readRecording(measuredFile(name));

export const rowsOf = ({ startsMs, rowAt }: Recording) =>
  Array.from(startsMs, (_, index) => rowAt(index));

export const measuredRows = async (name: string) => rowsOf(await measuredRecording(name));

/** The log that a meter at that site would hold. */
export async function measuredLog(name: string) {
  const recording = await measuredRecording(name);
  const metrology = new Metrology(
    {
      identity: { serial: 'MEASURED', channels: channelsFor(recording) },
      source: recordedPower(recording),
      historyFrom: recording.startMs,
    },
    recording.endMs,
  );
  metrology.powerOn(recording.endMs);
  return metrology.log.flash.entries;
}

/** The right totals, from the table that comes with the data. Savings are at 0.30 and 0.08. */
export function measuredTotals() {
  if (!hasMeasuredData) return [];
  const tableRows = readFileSync(measuredFile('README.md'), 'utf8')
    .split('\n')
    .filter((line) => line.startsWith('| `'))
    .map((line) => line.replaceAll('`', '').slice(2, -2).split(' | '));
  const wh = (kWh: string) => Math.round(Number(kWh) * 1000);
  return tableRows
    .filter(([, from]) => /^\d{4}-/.test(from))
    .map(([file, from, to, solar, imported, exported, savings]) => ({
      file,
      timezone: /[A-Z]\w+\/\w+/.exec(tableRows.find(([name]) => name === file)![1])![0],
      from,
      to,
      solarWh: wh(solar),
      importWh: wh(imported),
      exportWh: wh(exported),
      savings: Number(savings),
    }));
}
