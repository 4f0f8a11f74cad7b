import type { Energy, Marks } from '@smart-meter/core/api/energy';
import type { MoneyField } from '@/features/energy/known';
import type { ColorName } from '@/lib/theme';

interface ViewDefinition {
  energy: keyof Energy;
  money: MoneyField;
  color: ColorName;
  /** With solar, the view is this much of grid energy on top of the solar that was used. */
  gridPart?: 'import' | 'export';
}

export type StatisticsView = 'consumption' | 'solar' | 'import' | 'export';

export const VIEWS: Record<StatisticsView, ViewDefinition> = {
  consumption: { energy: 'consumedWh', money: 'cost', color: 'home', gridPart: 'import' },
  solar: { energy: 'solarWh', money: 'savings', color: 'solar', gridPart: 'export' },
  import: { energy: 'importWh', money: 'cost', color: 'import' },
  export: { energy: 'exportWh', money: 'earnings', color: 'export' },
};

export const viewsOf = (hasSolar: boolean): StatisticsView[] =>
  hasSolar ? ['consumption', 'solar', 'import', 'export'] : ['consumption', 'import', 'export'];

/** Undefined for a view of one thing, and where either part is not known. */
export function splitOf(view: StatisticsView, period: Energy & Marks) {
  const { energy, gridPart } = VIEWS[view];
  if (!gridPart || period.unknown || period.partlyUnknown) return undefined;
  const gridWh = Math.min(period[energy], period[`${gridPart}Wh`]);
  return { gridPart, gridWh, solarUsedWh: period[energy] - gridWh };
}
