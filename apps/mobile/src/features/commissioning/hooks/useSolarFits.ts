import type { Meter } from '@smart-meter/core/api/meters';
import { fitOfSolarClamp, type ClampFit } from '@smart-meter/core/commissioning/clamp-fit';
import type { PhaseFrame } from '@smart-meter/core/frame';
import type { Phase } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useFrames } from './useFrames';

const AGREEING_READINGS = 3;

/** How each solar clamp sits. Nothing until enough readings have come under the present settings. */
export function useSolarFits(meter: Meter) {
  const settings = JSON.stringify([meter.invert, meter.phaseOf, meter.configPending]);
  const [heard, setHeard] = useState({ settings, readings: [] as PhaseFrame[][] });
  const readings = heard.settings === settings ? heard.readings : [];
  useFrames(meter.id, (frame) =>
    setHeard({
      settings,
      readings: frame ? [...readings, frame.phases].slice(-AGREEING_READINGS) : [],
    }),
  );
  if (meter.configPending || readings.length < AGREEING_READINGS) return undefined;

  return meter.phasesInUse.map((phase): { phase: Phase; fit?: ClampFit; solarW?: number } => {
    const rows = readings.flatMap((reading) => reading.filter((row) => row.phase === phase));
    const [fit, ...later] = rows.map(fitOfSolarClamp);
    return later.every((each) => each === fit)
      ? { phase, fit, solarW: rows.at(-1)?.solarW }
      : { phase };
  });
}
