import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { hasSolar, type Phase } from '@smart-meter/core/meter';
import type { Figures } from '@smart-meter/core/power/figures';
import type { Quantity } from '@/features/live/powerColors';
import { spokenGrid, spokenPower } from '@/features/live/powerText';
import { powerOf } from '@/features/live/shownFigures';
import { i18n } from '@/lib/i18n';

export const loadOf = (meter: Meter): Quantity => (meter.battery ? 'loadAndBatteryW' : 'loadW');

export const quantitiesOf = (meter: Meter): Quantity[] =>
  hasSolar(meter.kind) ? ['solarW', 'gridW', loadOf(meter)] : ['gridW', loadOf(meter)];

/** For test ids. */
export const stemOf = (quantity: Quantity) => quantity.slice(0, -1);

export const phaseTitle = (meter: Meter, phase: Phase) =>
  i18n.t('dashboard:phases.name', { phase: phaseNameOf(meter, phase) });

export const quantityName = (meter: Meter, quantity: Quantity) =>
  quantity === loadOf(meter) && meter.unmeteredSolar
    ? i18n.t('dashboard:gridPartLoad')
    : i18n.t(`dashboard:quantity.${quantity}`);

/** Such as "Solar: 3.00 kilowatts, Grid: exporting 1.00 kilowatts". */
export function spokenFigures(
  meter: Meter,
  quantities: readonly Quantity[],
  figures: Figures | null | undefined,
  isLive: boolean,
) {
  const spoken = quantities
    .map((quantity) =>
      i18n.t('dashboard:spoken', {
        name: quantityName(meter, quantity),
        value:
          figures && quantity === 'gridW'
            ? spokenGrid(figures.gridW)
            : spokenPower(figures ? powerOf(figures, quantity) : null),
      }),
    )
    .join(', ');
  return isLive || !figures ? spoken : i18n.t('live:spoken.stale', { figures: spoken });
}
