import { granularitySchema, type Granularity } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Segments } from '@/shared/components/Segments';
import { Sheet } from '@/shared/components/Sheet';
import type { DateSpan } from '@/lib/dates';
import { useCsvExport } from '../hooks/useCsvExport';
import { DateSpanFields } from '@/shared/components/DateSpanFields';
import { Explanation } from '@/shared/components/Explanation';

export interface ExportProps {
  meter: Meter;
  today: string;
  span: DateSpan;
  granularity: Granularity;
}

export function ExportSheet({
  meter,
  today,
  onClose,
  ...initial
}: ExportProps & { onClose: () => void }) {
  const { t } = useTranslation('energy');
  const [span, setSpan] = useState(initial.span);
  const [granularity, setGranularity] = useState(initial.granularity);
  const csv = useCsvExport(meter);
  return (
    <Sheet visible title={t('csv.title')} onClose={onClose}>
      <DateSpanFields
        value={span}
        today={today}
        onChange={(days) => {
          csv.reset();
          setSpan(days);
        }}
      />
      <FieldFrame label={t('csv.rows')}>
        <Segments
          label={t('csv.rows')}
          options={granularitySchema.options.map((value) => ({
            value,
            label: t(`csv.steps.${value}`),
          }))}
          value={granularity}
          onChange={setGranularity}
        />
      </FieldFrame>
      <Explanation>{t('csv.about', { timezone: meter.timezone })}</Explanation>
      <FailureBanner error={csv.error} />
      {csv.data === false && <Banner tone="warning" message={t('csv.empty')} />}
      <Button
        icon="share-outline"
        label={t('csv.action')}
        loading={csv.isPending}
        onPress={() =>
          csv.mutate({ span, granularity }, { onSuccess: (shared) => shared && onClose() })
        }
      />
    </Sheet>
  );
}
