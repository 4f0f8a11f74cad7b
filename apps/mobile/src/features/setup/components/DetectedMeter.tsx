import type { MeterKind } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/shared/components/Icon';
import { ChoiceCard } from './ChoiceCard';

/** A kind is known only once the meter has proved who it is. */
export function DetectedMeter({ serial, kind }: { serial: string; kind?: MeterKind }) {
  const { t } = useTranslation('setup');
  return (
    <ChoiceCard
      icon={kind === 'solar_6ch' ? 'sunny' : 'speedometer'}
      title={serial}
      subtitle={kind && t(`kinds.${kind}`)}
      detail={kind && <Icon name="shield-checkmark" color="exportText" />}
    />
  );
}
