import { useTranslation } from 'react-i18next';
import type { Erasure } from '@smart-meter/core/api/corrections';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { formatMoment } from '@/lib/locale';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { ListRow } from '@/shared/components/ListRow';
import { useUndoErasure } from '../hooks/useCorrections';
import { periodText } from '../wording';

export function ErasureRow({ meter, erasure }: { meter: Meter; erasure: Erasure }) {
  const { t } = useTranslation('corrections');
  const undo = useUndoErasure(meter.id, erasure.id);
  return (
    <>
      <ListRow
        icon="calendar-clear-outline"
        title={periodText(erasure)}
        subtitle={t('undo.hint', { moment: formatMoment(erasure.undoUntil) })}
        right={
          may(meter.role, 'manage') && (
            <Button
              compact
              variant="secondary"
              label={t('undo.action')}
              loading={undo.isPending || undo.isSuccess}
              onPress={undo.mutate}
            />
          )
        }
      />
      <FailureBanner error={undo.error} />
    </>
  );
}
