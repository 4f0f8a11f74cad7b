import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { useTariffMutation } from '../hooks/useTariffMutation';
import { tariffService } from '../services/tariff.service';

interface Props {
  entry: Tariff;
  history: readonly Tariff[];
  onRemoved: () => void;
}

export function RemoveTariffButton({ entry, history, onRemoved }: Props) {
  const { t } = useTranslation('tariffs');
  const [asking, setAsking] = useState(false);
  const removal = useTariffMutation(entry.meterId, tariffService.remove, t('history.removed'));
  const place = history.length === 1 ? 'Only' : entry === history[0] ? 'Oldest' : 'Later';
  const finish = () => {
    setAsking(false);
    onRemoved();
  };
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('history.remove')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          visible
          danger
          title={t('history.removeTitle')}
          message={t(`history.remove${place}`)}
          confirmLabel={t('history.removeConfirm')}
          loading={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(entry.effectiveFrom, { onSuccess: finish })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
