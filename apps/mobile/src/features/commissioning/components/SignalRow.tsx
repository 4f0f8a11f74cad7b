import { useTranslation } from 'react-i18next';
import { StatusRow } from '@/shared/components/StatusRow';
import { signalOf } from '../signal';

export function SignalRow({ rssi }: { rssi: number | null }) {
  const { t } = useTranslation('commissioning');
  const { level, tone, strength } = signalOf(rssi);
  return (
    <StatusRow
      tone={tone}
      title={t('signal.title')}
      status={t(`signal.${level}.word`)}
      detail={strength}
    />
  );
}
