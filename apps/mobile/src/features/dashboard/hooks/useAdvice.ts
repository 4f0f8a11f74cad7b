import type { Meter } from '@smart-meter/core/api/meters';
import { makesEnergySuspect } from '@smart-meter/core/health/kinds';
import { hasSolar } from '@smart-meter/core/meter';
import { isImpossibleLoad } from '@smart-meter/core/power/figures';
import { useTypicalDay } from '@/features/energy/hooks/useSummary';
import { useLive } from '@/features/live/hooks/useLive';
import { useDayPrices } from '@/features/prices';
import { hourIn } from '@/lib/locale';
import { bestHours, dearHours, solarIsWorthUsing, spareSolar } from '../advice';

/** The one thing worth saying now, if any. It is judged twice a minute, so it does not flicker. */
export function useAdvice(meter: Meter) {
  const frame = useLive(meter.id, ({ isLive, spokenFrame }) => (isLive ? spokenFrame : null));
  const prices = useDayPrices(meter);
  // A load below zero means wrong wiring, before the server has had time to say so.
  const isPossible = meter.battery || !frame?.phases.some(({ loadW }) => isImpossibleLoad(loadW));
  const solarIsSound =
    isPossible &&
    !meter.attention.some((kind) => makesEnergySuspect(kind) || kind === 'solar_stopped');
  const onSolar = hasSolar(meter.kind) && solarIsSound && solarIsWorthUsing(prices);
  const urgent =
    frame &&
    ((onSolar && spareSolar(frame.solarW, frame.gridW)) || dearHours(prices, Date.parse(frame.ts)));
  const wantsUsual = frame !== null && onSolar && !urgent;
  const typicalDay = useTypicalDay(meter.id, wantsUsual).data;
  return wantsUsual ? bestHours(typicalDay, hourIn(meter.timezone, frame.ts)) : urgent;
}
