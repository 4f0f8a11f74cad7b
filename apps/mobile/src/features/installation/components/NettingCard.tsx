import type { Meter } from '@smart-meter/core/api/meters';
import { nettingSchema } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { Card } from '@/shared/components/Card';
import { Explanation } from '@/shared/components/Explanation';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Segments } from '@/shared/components/Segments';

export function NettingCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('installation');
  const update = useUpdateMeter(meter.id);
  return (
    <Card title={t('netting.title')}>
      <Segments
        label={t('netting.title')}
        options={nettingSchema.options.map((value) => ({
          value,
          label: t(`netting.options.${value}`),
        }))}
        value={meter.netting}
        onChange={(netting) => update.mutate({ netting })}
      />
      <Explanation>{t(`netting.about.${meter.netting}`)}</Explanation>
      <FailureBanner error={update.error} />
    </Card>
  );
}
