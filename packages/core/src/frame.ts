import * as z from 'zod';
import type { Reading } from './link/meter-link';
import { PHASES } from './meter';

export const phaseFrameSchema = z.object({
  phase: z.enum(PHASES),
  /** Only on meters with solar channels. */
  solarW: z.number().optional(),
  gridW: z.number(),
  loadW: z.number(),
  volts: z.number().optional(),
  amps: z.number().optional(),
  pf: z.number().optional(),
  /** Reactive power: + when the current lags. */
  gridVar: z.number().optional(),
  solarVar: z.number().optional(),
});
export type PhaseFrame = z.infer<typeof phaseFrameSchema>;

export const liveFrameSchema = z.object({
  meterId: z.string(),
  /** When the reading reached the server. */
  ts: z.iso.datetime(),
  solarW: z.number(),
  /** + import, - export. */
  gridW: z.number(),
  loadW: z.number(),
  phases: z.array(phaseFrameSchema),
});
export type LiveFrame = z.infer<typeof liveFrameSchema>;

export type ChannelValues = Pick<Reading, 'grid' | 'solar' | 'volts' | 'amps' | 'pf' | 'vars'>;

/** The most that an idle inverter draws through one solar channel. */
export const STANDBY_W = 50;

export const withoutStandby = (solarW: number) =>
  solarW <= 0 && solarW >= -STANDBY_W ? 0 : solarW;

export function toFrame(meterId: string, arrivedAtMs: number, reading: ChannelValues): LiveFrame {
  const phases: PhaseFrame[] = [];
  let totalSolarW = 0;
  let totalGridW = 0;
  for (const phase of PHASES) {
    const index = phases.length;
    const gridW = reading.grid[index];
    if (gridW === undefined) break;
    const channelW = reading.solar?.[index];
    const solarW = channelW === undefined ? undefined : withoutStandby(channelW);
    totalSolarW += solarW ?? 0;
    totalGridW += gridW;
    phases.push({
      phase,
      solarW,
      gridW,
      loadW: gridW + (solarW ?? 0),
      volts: reading.volts?.[index],
      amps: reading.amps?.[index],
      pf: reading.pf?.[index],
      gridVar: reading.vars?.[index],
      solarVar: reading.vars?.[PHASES.length + index],
    });
  }
  return {
    meterId,
    ts: new Date(arrivedAtMs).toISOString(),
    solarW: totalSolarW,
    gridW: totalGridW,
    loadW: totalGridW + totalSolarW,
    phases,
  };
}
