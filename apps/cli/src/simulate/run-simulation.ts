import { once } from 'node:events';
import { DAY_MS, SECOND_MS } from '@smart-meter/core/clock';
import { CHANNELS_BY_KIND } from '@smart-meter/core/meter';
import { knownTimezoneSchema } from '@smart-meter/server';
import { readSettings } from '@smart-meter/server/settings';
import { blankFlash } from '@smart-meter/simulator/meter/register-log';
import { SimulatedMeter } from '@smart-meter/simulator/meter/simulated-meter';
import { DEFAULT_PLACE } from '@smart-meter/simulator/sources/household';
import type { PowerSource } from '@smart-meter/simulator/sources/power-source';
import { channelsFor, readRecording } from '@smart-meter/simulator/sources/read-recording';
import { recordedPower, replayed, type Recording } from '@smart-meter/simulator/sources/recording';
import { stopRequested } from '../stop-requested';
import { watchDrops } from './dropped-entries';
import { describeEnergy, powerOnAll, sendLogs, showProgress, watchForTrouble } from './fleet';
import { enrollNewMeters, readIdentities } from './identities';
import { refuseContradictions, refuseTooMuchHistory, type SimulateOptions } from './options';

interface Plan {
  /** When the meters begin to measure. */
  startMs: number;
  /** When a live replay runs out. */
  endMs?: number;
  source?: PowerSource;
}

function planFor(
  { backfill, speed = 1, history = 0 }: SimulateOptions,
  recording?: Recording,
): Plan {
  const now = Date.now();
  if (!recording) return { startMs: Math.round(now - history * DAY_MS) };
  const source = recordedPower(recording);
  if (backfill) return { startMs: recording.startMs, source };
  return {
    startMs: now,
    endMs: now + (recording.endMs - recording.startMs) / speed,
    source: replayed(source, { sourceStartMs: recording.startMs, startMs: now, speed }),
  };
}

function serverUrlFor({ server }: SimulateOptions) {
  const { publicUrl, host, port } = readSettings(process.env);
  const url = server ?? publicUrl ?? `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  if (URL.canParse(url) && /^(http|ws)s?:/i.test(url)) return url;
  throw new Error(`--server: expected an address such as http://127.0.0.1:4100, not "${url}"`);
}

function timezoneFor({ timezone }: SimulateOptions) {
  const { data, error } = knownTimezoneSchema.optional().safeParse(timezone);
  if (error) throw new Error(`--timezone: ${error.issues[0]?.message}`);
  return data;
}

export async function runSimulation(options: SimulateOptions) {
  refuseContradictions(options);
  const { file, kind, count = 1, backfill, fault: faults } = options;
  const { latitude = DEFAULT_PLACE.latitude, longitude = DEFAULT_PLACE.longitude } = options;
  const serverUrl = serverUrlFor(options);
  const timezone = timezoneFor(options);
  const csv = backfill ?? options.replay;
  const recording = csv === undefined ? undefined : await readRecording(csv, timezone);
  if (backfill && recording && recording.startMs > Date.now()) {
    throw new Error(`${backfill} begins in the future. Use --replay to play it from now`);
  }

  const { startMs, endMs, source } = planFor(options, recording);
  const known = file === undefined ? undefined : await readIdentities(file);
  const historyEndMs = Math.min(Date.now(), (backfill && recording?.endMs) || Infinity);
  refuseTooMuchHistory(known?.length ?? count, (historyEndMs - startMs) / DAY_MS);
  const channels = kind ? CHANNELS_BY_KIND[kind] : recording ? channelsFor(recording) : 6;
  const identities =
    known ?? (await enrollNewMeters(options, { channels, timezone, sinceMs: startMs }));

  // The registers begin at zero in each run, so each start time is an epoch of its own.
  const epoch = Math.floor(startMs / SECOND_MS);
  const place = { latitude, longitude };
  const meters = identities.map(
    (identity) =>
      new SimulatedMeter({
        identity,
        serverUrl,
        source,
        place,
        faults,
        faultsFrom: Date.now() - (options.faultDays ?? Infinity) * DAY_MS,
        equipment: options.equipment,
        oldFirmware: options.oldFirmware,
        flash: blankFlash(startMs, epoch),
      }),
  );

  const stop = new AbortController();
  void stopRequested().then(() => stop.abort());
  try {
    await Promise.race([
      watchForTrouble(meters, serverUrl),
      runFleet(meters, { startMs, endMs }, options, stop.signal),
    ]);
  } finally {
    stop.abort();
    for (const meter of meters) meter.powerOff();
  }
  console.log(describeEnergy(meters));
}

async function runFleet(
  meters: SimulatedMeter[],
  { startMs, endMs }: Plan,
  { backfill }: SimulateOptions,
  signal: AbortSignal,
) {
  const checkStored = watchDrops(meters);
  await powerOnAll(meters, signal);
  await sendLogs(meters, signal);
  if (backfill && signal.aborted) throw new Error('stopped before the server had all of the log');
  if (backfill) return checkStored();
  if (signal.aborted) return;

  console.error(`${meters.length} online. Ctrl-C stops the simulation.`);
  if (!endMs) return void (await once(signal, 'abort'));
  const total = Math.ceil((endMs - startMs) / SECOND_MS);
  const played = () => Math.min(total, Math.floor((Date.now() - startMs) / SECOND_MS));
  await showProgress('seconds', total, played, signal);
  await sendLogs(meters, signal);
}
