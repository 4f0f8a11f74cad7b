import { MINUTE_MS, QUARTER_HOUR_MS } from '../clock';
import type { ReceivedEntry } from '../link/meter-link';
import { PHASES } from '../meter';
import type { JudgedSite } from './judged-site';
import { DEAD_BELOW_VOLTS, MEAN_VOLTS_TOLERANCE, READING_VOLTS_TOLERANCE } from './limits';
import type { Observation, Verdict } from './observations';

/** A mean over less than this is not a quarter-hour's. */
export const SHORTEST_MEAN_MS = 10 * MINUTE_MS;

function judgeVolts(volts: number, nominalVolts: number, tolerance: number): Verdict {
  if (volts < DEAD_BELOW_VOLTS) return 'no_voltage';
  // Rounded, or 253 V would be a hair over 10 % above 230.
  const deviation = Math.round((volts / nominalVolts - 1) * 1e6) / 1e6;
  if (Math.abs(deviation) <= MEAN_VOLTS_TOLERANCE) return 'passed';
  if (Math.abs(deviation) <= tolerance) return 'unclear';
  return deviation < 0 ? 'voltage_low' : 'voltage_high';
}

export const judgeReadingVolts = (volts: number, nominalVolts: number) =>
  judgeVolts(volts, nominalVolts, READING_VOLTS_TOLERANCE);

export const judgeMeanVolts = (volts: number, nominalVolts: number) =>
  judgeVolts(volts, nominalVolts, MEAN_VOLTS_TOLERANCE);

/** What an entry's mean voltages say. `previousTs` is that of the entry before, if it is known. */
export function judgeEntryVolts(
  entry: ReceivedEntry,
  previousTs: number | undefined,
  site: JudgedSite,
) {
  const observations: Observation[] = [];
  const quarterStart = entry.ts - (entry.ts % QUARTER_HOUR_MS || QUARTER_HOUR_MS);
  const since = Math.max(previousTs ?? quarterStart, quarterStart);
  if (entry.offAt !== undefined || entry.ts - since < SHORTEST_MEAN_MS) return observations;
  for (const phase of site.phasesInUse) {
    const { meanV, minV = meanV } = entry.phases?.[PHASES.indexOf(phase)] ?? {};
    if (meanV === undefined || minV === undefined) continue;
    const verdict = judgeMeanVolts(meanV, site.nominalVolts);
    // A phase that was dead for a part of the time has a low mean without a low voltage.
    if (verdict === 'voltage_low' && minV < DEAD_BELOW_VOLTS) continue;
    const figures = { volts: meanV };
    observations.push({ topic: 'mean', phase, verdict, since, at: entry.ts, figures });
  }
  return observations;
}
