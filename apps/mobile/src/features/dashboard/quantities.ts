import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import type { Figures } from '@smart-meter/core/power/figures';
import type { Quantity } from '@/features/live/powerColors';
import { spokenGrid, spokenPower } from '@/features/live/powerText';
import { quickText } from '@/lib/quickText';

export const quantitiesOf = (meter: Meter): Quantity[] =>
  hasSolar(meter.kind) ? ['solarW', 'gridW', 'loadW'] : ['gridW', 'loadW'];

export const quantityName = (meter: Meter, quantity: Quantity) =>
  quantity === 'loadW' && meter.unmeteredSolar
    ? quickText('dashboard:gridPartLoad')
    : quickText(`dashboard:quantity.${quantity}`);

/** Such as "Solar: 3.00 kilowatts, Grid: exporting 1.00 kilowatts". */
export function spokenFigures(
  meter: Meter,
  quantities: readonly Quantity[],
  figures: Figures | null | undefined,
  isLive: boolean,
) {
  const spoken = quantities
    .map((quantity) =>
      quickText('dashboard:spoken', {
        name: quantityName(meter, quantity),
        value:
          figures && quantity === 'gridW'
            ? spokenGrid(figures.gridW)
            : spokenPower(figures?.[quantity] ?? null),
      }),
    )
    .join(', ');
  return isLive || !figures ? spoken : quickText('live:spoken.stale', { figures: spoken });
}
