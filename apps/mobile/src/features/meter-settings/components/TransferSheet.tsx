import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { useCreateTransfer } from '@/features/meters/hooks/useCreateTransfer';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Sheet } from '@/shared/components/Sheet';
import { TransferCode } from './TransferCode';

interface Props {
  meter: Meter;
  visible: boolean;
  onClose: () => void;
}

export function TransferSheet({ meter, visible, onClose }: Props) {
  const { t } = useTranslation('meterSettings');
  const { data: transfer, mutate, error, isPending } = useCreateTransfer(meter.id);
  return (
    <Sheet visible={visible} title={t('transfer.question')} onClose={onClose}>
      {transfer ? (
        <TransferCode meter={meter} transfer={transfer} />
      ) : (
        <>
          <AppText color="muted">{t('transfer.keeps')}</AppText>
          <Banner tone="info" icon="lock-closed" message={t('transfer.privacy')} />
        </>
      )}
      <FailureBanner error={error} />
      <Button
        variant={transfer ? 'plain' : 'primary'}
        label={t(transfer ? 'transfer.replace' : 'transfer.create')}
        loading={isPending}
        onPress={mutate}
      />
      <AppText variant="caption" color="muted" center>
        {t('transfer.voids')}
      </AppText>
    </Sheet>
  );
}
