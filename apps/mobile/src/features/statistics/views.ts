import type { Energy, Totals } from '@smart-meter/core/api/energy';
import { hasSolar, type MeterKind } from '@smart-meter/core/meter';
import type { ColorName } from '@/lib/theme';

interface ViewDefinition {
  energy: keyof Energy;
  money: Exclude<keyof Totals, keyof Energy>;
  color: ColorName;
}

export const VIEWS = {
  consumption: { energy: 'consumedWh', money: 'cost', color: 'home' },
  solar: { energy: 'solarWh', money: 'savings', color: 'solar' },
  import: { energy: 'importWh', money: 'cost', color: 'import' },
  export: { energy: 'exportWh', money: 'earnings', color: 'export' },
} as const satisfies Record<string, ViewDefinition>;
export type StatisticsView = keyof typeof VIEWS;

export const viewsOf = (kind: MeterKind): StatisticsView[] =>
  hasSolar(kind)
    ? ['consumption', 'solar', 'import', 'export']
    : ['consumption', 'import', 'export'];
