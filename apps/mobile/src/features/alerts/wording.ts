import { kwText } from '@/features/live/powerText';
import { alertSentence } from '@smart-meter/core/alert-sentence';
import type { AlertEvent, AlertKind, AlertRule } from '@smart-meter/core/api/alerts';
import { formatDecimal } from '@smart-meter/core/money/format';
import { i18n } from '@/lib/i18n';
import { phoneLocale } from '@/lib/locale';
import type { ColorName } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';

export const KIND_TILES: Record<AlertKind, { name: IconName; color: ColorName; tint: ColorName }> =
  {
    meter_offline: { name: 'cloud-offline', color: 'dangerText', tint: 'dangerTint' },
    meter_online: { name: 'cloud-done', color: 'home', tint: 'homeTint' },
    import_above: { name: 'arrow-down', color: 'importText', tint: 'importTint' },
    export_above: { name: 'arrow-up', color: 'exportText', tint: 'exportTint' },
    solar_below_expected: { name: 'partly-sunny', color: 'solarText', tint: 'solarTint' },
    new_finding: { name: 'warning', color: 'dangerText', tint: 'dangerTint' },
  };

export const formatWatts = (watts: number | null) => formatDecimal(watts ?? 0, phoneLocale(), 1);

export function describeRule({ kind, thresholdW }: AlertRule) {
  if (
    thresholdW === null ||
    kind === 'meter_offline' ||
    kind === 'meter_online' ||
    kind === 'new_finding'
  ) {
    return i18n.t(`alerts:kinds.${kind}.name`);
  }
  return i18n.t(`alerts:withThreshold.${kind}`, { threshold: formatWatts(thresholdW) });
}

export function describeEvent(event: AlertEvent) {
  const sentence = alertSentence(event, kwText);
  return event.kind === 'meter_offline' ? i18n.t('alerts:offlineAdvice', { sentence }) : sentence;
}
