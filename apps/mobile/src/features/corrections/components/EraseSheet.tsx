import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Period, UNDO_DAYS } from '@smart-meter/core/api/corrections';
import { type DateSpan, shiftDate, toApiRange } from '@/lib/dates';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { DateSpanFields } from '@/shared/components/DateSpanFields';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Sheet } from '@/shared/components/Sheet';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useErasePeriod, useErasurePreview } from '../hooks/useCorrections';
import { energyText } from '../wording';
import { HourField } from './HourField';

interface Props {
  meterId: string;
  today: string;
  onClose: () => void;
}

interface Hours {
  from: string;
  to: string;
}

/** Undefined if it ends before it starts. */
function periodOf(days: DateSpan, hours: Hours | undefined): Period | undefined {
  const wholeDays = toApiRange(days);
  if (!hours) return wholeDays;
  const from = `${days.first}T${hours.from}`;
  const to = hours.to === '24:00' ? wholeDays.to : `${days.last}T${hours.to}`;
  return from < to ? { from, to } : undefined;
}

export function EraseSheet({ meterId, today, onClose }: Props) {
  const { t } = useTranslation('corrections');
  const yesterday = shiftDate(today, 'day', -1);
  const [days, setDays] = useState({ first: yesterday, last: yesterday });
  const [hours, setHours] = useState<Hours>();
  const period = periodOf(days, hours);
  const { data: found, error } = useErasurePreview(meterId, period);
  const erase = useErasePeriod(meterId);

  return (
    <Sheet visible title={t('erase.row')} busy={erase.isPending} onClose={onClose}>
      <DateSpanFields value={days} today={today} onChange={setDays} />
      <SwitchRow
        title={t('erase.wholeDays')}
        value={!hours}
        onChange={(isWhole) => setHours(isWhole ? undefined : { from: '00:00', to: '12:00' })}
      />
      {hours && (
        <Columns minWidth={140}>
          <HourField
            firstHour={0}
            label={t('erase.fromTime')}
            value={hours.from}
            onChange={(from) => setHours({ ...hours, from })}
          />
          <HourField
            firstHour={1}
            label={t('erase.toTime')}
            value={hours.to}
            onChange={(to) => setHours({ ...hours, to })}
          />
        </Columns>
      )}
      {!period && <Banner tone="warning" message={t('erase.reversed')} />}
      {period && !error && (
        <AppText variant="strong" aria-live="polite">
          {!found
            ? t('erase.counting')
            : found.hasData
              ? t('erase.takesOut', { energy: energyText(found) })
              : t('erase.empty')}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {t('erase.effect', { days: UNDO_DAYS })}
      </AppText>
      <FailureBanner error={erase.error ?? error} />
      <Button
        variant="danger"
        label={t('erase.confirm')}
        disabled={!found?.hasData && !erase.error}
        loading={erase.isPending}
        onPress={() => period && erase.mutate(period, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
