import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { useLeaveMeter } from '../hooks/useMembers';

export function LeaveRow({ meter, onLeft }: { meter: Meter; onLeft: () => void }) {
  const { t } = useTranslation('sharing');
  return (
    <ConfirmRow
      danger
      icon="exit-outline"
      title={t('leave.title')}
      question={t('leave.question', { name: meter.name })}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      action={useLeaveMeter(meter, onLeft)}
    />
  );
}
