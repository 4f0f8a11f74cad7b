import { gridDirection, type GridDirection } from '@smart-meter/core/power/figures';
import type { ColorName } from '@/lib/theme';

interface Paint {
  mark: ColorName;
  text: ColorName;
}

const gridPaints: Record<GridDirection, Paint> = {
  import: { mark: 'import', text: 'importText' },
  export: { mark: 'export', text: 'exportText' },
  idle: { mark: 'import', text: 'ink' },
};

const stalePaint: Paint = { mark: 'outline', text: 'muted' };

/** The meter cannot tell a battery from the load. Together they may be below zero. */
export type Quantity = 'solarW' | 'gridW' | 'loadW' | 'loadAndBatteryW';

/** The colours of a shown power. All of them turn grey when it is no longer live. */
export function paintOf(quantity: Quantity, shownW: number | null, isLive: boolean): Paint {
  if (!isLive) return stalePaint;
  if (quantity === 'gridW') return gridPaints[gridDirection(shownW ?? 0)];
  return { mark: quantity === 'solarW' ? 'solar' : 'home', text: 'ink' };
}
