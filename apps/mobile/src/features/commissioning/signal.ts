import { WEAK_SIGNAL_DBM } from '@smart-meter/core/health/limits';
import { i18n } from '@/lib/i18n';

export function signalOf(rssi: number | null) {
  if (rssi === null) return { level: 'unknown', tone: 'neutral', strength: undefined } as const;
  const strength = i18n.t('commissioning:signal.dBm', { value: Math.abs(Math.round(rssi)) });
  return rssi < WEAK_SIGNAL_DBM
    ? ({ level: 'weak', tone: 'warning', strength } as const)
    : ({ level: 'good', tone: 'good', strength } as const);
}
