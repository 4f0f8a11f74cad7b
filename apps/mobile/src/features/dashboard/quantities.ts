import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import type { Figures } from '@smart-meter/core/power/figures';
import type { Quantity } from '@/features/live/powerColors';
import { spokenGrid, spokenPower } from '@/features/live/powerText';
import { i18n } from '@/lib/i18n';

export const quantitiesOf = (meter: Meter): Quantity[] =>
  hasSolar(meter.kind) ? ['solarW', 'gridW', 'loadW'] : ['gridW', 'loadW'];

export const quantityName = (meter: Meter, quantity: Quantity) =>
  quantity === 'loadW' && meter.unmeteredSolar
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
            : spokenPower(figures?.[quantity] ?? null),
      }),
    )
    .join(', ');
  return isLive || !figures ? spoken : i18n.t('live:spoken.stale', { figures: spoken });
}
