import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import type { QuarterGrid } from './quarter-grid';

/** From midnight to a winter's dawn, or from its dusk to midnight. */
const MAX_DARK_MS = 10 * HOUR_MS;

interface Edge {
  startMs: number;
  endMs: number;
  /** Of the row beside it. */
  energyWh: number;
}

/**
 * An inverter sleeps at night, so its portal leaves those rows blank or out. They are the time
 * before a day's first row and after its last, if the output has faded there.
 */
export async function unwrittenNights(solar: QuarterGrid, calendar: ZoneCalendar) {
  const days: { morning: Edge; evening: Edge; peakWh: number }[] = [];
  await solar.each((startMs, endMs, energyWh) => {
    const last = days.at(-1);
    if (last && startMs < last.evening.endMs) {
      last.evening.startMs = endMs;
      last.evening.energyWh = energyWh;
      last.peakWh = Math.max(last.peakWh, energyWh);
      return;
    }
    const day = calendar.dayAt(startMs);
    const darkFromMs = Math.max(
      calendar.startOf(day) * QUARTER_HOUR_MS,
      last?.evening.startMs ?? 0,
    );
    days.push({
      morning: { startMs: darkFromMs, endMs: startMs, energyWh },
      evening: { startMs: endMs, endMs: calendar.startOf(day + 1) * QUARTER_HOUR_MS, energyWh },
      peakWh: energyWh,
    });
  });
  return days
    .flatMap(({ morning, evening, peakWh }) =>
      [morning, evening].filter(({ energyWh }) => energyWh < peakWh / 2),
    )
    .filter(({ startMs, endMs }) => endMs > startMs && endMs - startMs <= MAX_DARK_MS)
    .map(({ startMs, endMs }) => [startMs, endMs] as const);
}
