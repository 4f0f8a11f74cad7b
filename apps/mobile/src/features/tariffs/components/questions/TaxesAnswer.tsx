import { MAX_TAXES } from '@smart-meter/core/tariff/terms';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/shared/components/Columns';
import { Explanation } from '@/shared/components/Explanation';
import { FormTextField } from '@/shared/components/FormTextField';
import { NumberField } from '@/shared/components/NumberField';
import { newTax } from '../../form/draft';
import { AddButton } from '../fields/AddButton';
import { Choice } from '../fields/Choice';
import { Panel } from '../fields/Panel';
import type { AnswerProps } from './props';

export function TaxesAnswer({ control }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const { fields, append, remove } = useFieldArray({ control, name: 'taxes' });
  return (
    <>
      <Explanation>{t('taxes.intro')}</Explanation>
      {fields.map(({ id }, index) => (
        <Panel
          key={id}
          title={t('taxes.tax', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <Columns minWidth={125}>
            <FormTextField control={control} name={`taxes.${index}.name`} label={t('taxes.name')} />
            <NumberField
              control={control}
              name={`taxes.${index}.percent`}
              kind="percent"
              label={t('taxes.rate')}
            />
          </Columns>
          <Choice
            control={control}
            name={`taxes.${index}.on`}
            label={t('taxes.on')}
            values={['energy', 'all', 'net'] as const}
            titleOf={(base) => t(`taxes.bases.${base}`)}
            detailOf={(base) => t(`taxes.bases.${base}Detail`)}
          />
        </Panel>
      ))}
      {fields.length < MAX_TAXES && (
        <AddButton label={t('taxes.add')} onPress={() => append(newTax('', 'all'))} />
      )}
    </>
  );
}
