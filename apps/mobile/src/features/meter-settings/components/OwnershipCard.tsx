import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { useDeleteMeter } from '@/features/meters/hooks/useDeleteMeter';
import { HandOverRow, LeaveRow, SharingRow } from '@/features/sharing';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';

export function OwnershipCard({ meter, onDeleted }: { meter: Meter; onDeleted: () => void }) {
  const { t } = useTranslation('meterSettings');
  const remove = useDeleteMeter(meter.id, onDeleted);
  if (meter.role !== 'owner') {
    return (
      <Card>
        <SharingRow meter={meter} />
        <LeaveRow meter={meter} onLeft={onDeleted} />
      </Card>
    );
  }
  return (
    <Card>
      <SharingRow meter={meter} />
      <HandOverRow meter={meter} />
      <ConfirmRow
        danger
        icon="trash-outline"
        title={t('remove.title')}
        question={t('remove.question', { name: meter.name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        action={remove}
      />
    </Card>
  );
}
