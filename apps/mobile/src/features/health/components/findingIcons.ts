import type { FindingKind } from '@smart-meter/core/health/kinds';
import type { IconName } from '@/shared/components/Icon';

export const FINDING_ICONS: Record<FindingKind, IconName> = {
  no_voltage: 'flash-off',
  voltage_high: 'trending-up',
  voltage_low: 'trending-down',
  solar_stopped: 'sunny',
  clamp_wrong_phase: 'shuffle',
  clamp_reversed: 'swap-horizontal',
  clamps_on_load_side: 'git-branch',
  clamp_unplugged: 'unlink',
  solar_unmeasured: 'sunny',
  export_exceeds_solar: 'scale',
  solar_low: 'partly-sunny',
  unexplained_export: 'help',
  power_cut: 'power',
};
