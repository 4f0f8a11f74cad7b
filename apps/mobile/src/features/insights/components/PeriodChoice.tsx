import { useTranslation } from 'react-i18next';
import type { Insights } from '@smart-meter/core/api/insights';
import { DateSpanFields } from '@/shared/components/DateSpanFields';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { Segments } from '@/shared/components/Segments';
import { daysOf, type Period, PERIOD_KINDS, unitOf } from '../period';

interface Props {
  insights: Insights;
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChoice({ insights, period, onChange }: Props) {
  const { t } = useTranslation('insights');
  const { today, firstDate } = insights;
  const unit = unitOf(period);
  return (
    <>
      <Segments
        label={t('period.label')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`period.names.${value}`) }))}
        value={period.kind}
        onChange={(kind) => onChange({ ...period, kind })}
      />
      {unit && (
        <PeriodStepper
          unit={unit}
          date={period.date ?? today}
          today={today}
          firstDate={firstDate}
          onChange={(date) =>
            onChange({ ...period, date: firstDate && date < firstDate ? firstDate : date })
          }
        />
      )}
      {period.kind === 'dates' && (
        <DateSpanFields
          value={daysOf(period, insights)}
          today={today}
          onChange={(dates) => onChange({ ...period, dates })}
        />
      )}
    </>
  );
}
