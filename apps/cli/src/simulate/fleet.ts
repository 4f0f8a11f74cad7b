import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { SimulatedMeter } from '@smart-meter/simulator/meter/simulated-meter';
import { sum } from '@smart-meter/simulator/sources/power-source';
import { Presets, SingleBar } from 'cli-progress';

const PROGRESS_INTERVAL_MS = 100;
const POWER_ONS_PER_SECOND = 1000;

/** Spreads the meters over each second, as a real fleet's readings are. */
export async function powerOnAll(meters: SimulatedMeter[], signal: AbortSignal) {
  const gapMs = SECOND_MS / Math.min(meters.length, POWER_ONS_PER_SECOND);
  for (const [index, meter] of meters.entries()) {
    if (index > 0) await sleep(gapMs);
    if (signal.aborted) return;
    meter.powerOn();
  }
}

/** Reports each kind of trouble once. Rejects on a refusal that trying again cannot cure. */
export function watchForTrouble(meters: SimulatedMeter[], serverUrl: string) {
  const reported = new Set<string>();
  const report = (text: string) => {
    if (!reported.has(text)) console.error(text);
    reported.add(text);
  };
  return new Promise<never>((_, reject) => {
    for (const meter of meters) {
      const { serial } = meter.identity;
      meter.on('unreachable', ({ message }) => {
        if (!message.endsWith(': 401')) return report(`${serverUrl}: ${message}. Trying again.`);
        reject(new Error(`${serverUrl} does not know ${serial} or its key. Is it enrolled there?`));
      });
      meter.on('refused', ({ code, message }) => {
        if (code.startsWith('invalid')) reject(new Error(`${serial} was refused: ${message}`));
        else report(`${serverUrl}: ${message}`);
      });
    }
  });
}

/** Draws a bar on standard error until `done` reaches the total or the signal aborts. */
export async function showProgress(
  unit: string,
  total: number,
  done: () => number,
  signal: AbortSignal,
) {
  const format = `{bar} {percentage}% | {value}/{total} ${unit} | {duration_formatted}`;
  const bar = new SingleBar({ format, noTTYOutput: true, linewrap: true }, Presets.shades_classic);
  bar.start(total, 0);
  while (!signal.aborted && done() < total) {
    await sleep(PROGRESS_INTERVAL_MS);
    bar.update(done());
  }
  bar.stop();
}

/** Resolves once the server has every meter's log, or the signal aborts. */
export async function sendLogs(meters: SimulatedMeter[], signal: AbortSignal) {
  const waiting = new Set(meters);
  for (const meter of meters) void meter.synced().then(() => waiting.delete(meter));
  // A meter that the server has yet to greet counts as one entry, even with an empty log.
  const left = () => sum([...waiting].map((meter) => Math.max(1, meter.unacknowledgedEntries)));
  const total = left();
  await showProgress('log entries', total, () => Math.max(0, total - left()), signal);
}

export function describeEnergy(meters: SimulatedMeter[]) {
  const kWh = (register: 'solarWh' | 'importWh' | 'exportWh') =>
    `${(sum(meters.map(({ registers }) => registers[register])) / 1000).toFixed(3)} kWh`;
  return `Counted: solar ${kWh('solarWh')}, import ${kWh('importWh')}, export ${kWh('exportWh')}`;
}
