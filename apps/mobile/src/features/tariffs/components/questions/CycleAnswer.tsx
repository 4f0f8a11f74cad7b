import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { startOf } from '@/lib/dates';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { DateField } from '@/shared/components/DateField';
import { CountField } from '../fields/CountField';
import type { AnswerProps } from './props';

export function CycleAnswer({ control, today }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const { value: cycle, onChange } = useController({ control, name: 'cycle' }).field;
  const ownDates = cycle ?? { months: 1, from: startOf('month', today) };
  return (
    <>
      <ChoiceGroup
        label={t('questions.cycle')}
        options={(['calendar', 'own'] as const).map((value) => ({
          value,
          title: t(`cycle.${value}`),
          detail: t(`cycle.${value}Detail`),
        }))}
        value={cycle ? 'own' : 'calendar'}
        onChange={(choice) => onChange(choice === 'own' ? ownDates : null)}
      />
      {cycle && (
        <>
          <CountField
            label={t('cycle.length')}
            value={cycle.months}
            max={12}
            textOf={(count) => t('cycle.months', { count })}
            onChange={(months) => onChange({ ...cycle, months })}
          />
          <DateField
            label={t('cycle.from')}
            hint={t('cycle.fromHint')}
            value={cycle.from}
            onChange={(from) => onChange({ ...cycle, from })}
          />
        </>
      )}
    </>
  );
}
