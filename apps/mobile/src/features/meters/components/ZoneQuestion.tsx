import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/lib/failure';
import { phoneTimeZone, timeZoneLabel, timeZoneOptions } from '@/lib/timeZones';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { PickerSheet } from '@/shared/components/PickerSheet';
import { useUpdateMeter } from '../hooks/useUpdateMeter';

/** Shown until the owner has said where a meter without a zone stands. */
export function ZoneQuestion({ meter }: { meter: Meter }) {
  return meter.timezoneAssumed && may(meter.role, 'manage') ? <Question meter={meter} /> : null;
}

function Question({ meter }: { meter: Meter }) {
  const { t } = useTranslation(['meters', 'common']);
  const update = useUpdateMeter(meter.id);
  const [picking, setPicking] = useState(false);
  const save = (timezone: string) => update.mutate({ timezone });
  const phoneZone = phoneTimeZone();
  return (
    <Banner
      testID="zone-question"
      tone="warning"
      icon="globe-outline"
      title={t('zone.title')}
      message={update.error ? describeFailure(update.error) : t('zone.message')}
    >
      {phoneZone && (
        <Button
          compact
          label={t('zone.use', { zone: timeZoneLabel(phoneZone) })}
          loading={update.isPending}
          onPress={() => save(phoneZone)}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t('zone.choose')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          visible
          title={t('common:timeZone')}
          options={timeZoneOptions()}
          onSelect={save}
          onClose={() => setPicking(false)}
        />
      )}
    </Banner>
  );
}
