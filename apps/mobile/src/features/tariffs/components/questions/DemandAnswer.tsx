import { MAX_DEMAND_CHARGES } from '@smart-meter/core/tariff/terms';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { NumberField } from '@/shared/components/NumberField';
import { newDemand } from '../../form/draft';
import { AddButton } from '../fields/AddButton';
import { Choice } from '../fields/Choice';
import { CountField } from '../fields/CountField';
import { Panel } from '../fields/Panel';
import { TimesField } from '../fields/TimesField';
import type { AnswerProps } from './props';

export function DemandAnswer({ control, currency }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const { fields, append, remove } = useFieldArray({ control, name: 'demand' });
  return (
    <>
      <Explanation>{t('demand.intro')}</Explanation>
      {fields.map(({ id }, index) => (
        <Panel
          key={id}
          title={t('demand.charge', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <NumberField
            control={control}
            name={`demand.${index}.pricePerKW`}
            kind="demandPrice"
            currency={currency}
            label={t('demand.price')}
          />
          <Choice
            control={control}
            name={`demand.${index}.per`}
            label={t('demand.per')}
            values={['cycle', 'month', 'day'] as const}
            titleOf={(per) => t(`demand.periods.${per}`)}
          />
          <Choice
            control={control}
            name={`demand.${index}.minutes`}
            label={t('demand.minutes')}
            values={[15, 30, 60] as const}
            titleOf={(minutes) => t('demand.block', { minutes })}
          />
          <Controller
            control={control}
            name={`demand.${index}.peaks`}
            render={({ field }) => (
              <CountField
                label={t('demand.basis')}
                value={field.value}
                max={31}
                textOf={(count) => t('demand.peaks', { count })}
                onChange={field.onChange}
              />
            )}
          />
          <TimesField control={control} name={`demand.${index}.times`} />
        </Panel>
      ))}
      {fields.length < MAX_DEMAND_CHARGES && (
        <AddButton label={t('demand.add')} onPress={() => append(newDemand())} />
      )}
    </>
  );
}
