import { MAX_TIERS } from '@smart-meter/core/tariff/terms';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { newTier, type DraftControl } from '../../form/draft';
import { AddButton } from './AddButton';
import { Panel } from './Panel';

interface Props {
  control: DraftControl;
  name: 'tiers' | 'exportTiers' | `windows.${number}.tiers`;
  addLabel: string;
  quiet?: boolean;
}

/** The tiers after the first, whose price is the one that the list belongs to. */
export function TierList({ control, name, addLabel, quiet }: Props) {
  const { t } = useTranslation('tariffs');
  const { fields, append, remove } = useFieldArray({ control, name });
  const [currency, tierRule] = useWatch({ control, name: ['currency', 'tierRule'] });
  const isExport = name === 'exportTiers';
  const limitLabel = t(isExport || tierRule === 'per_day' ? 'tiers.abovePerDay' : 'tiers.above');
  return (
    <>
      {fields.map(({ id }, index) => (
        <Panel
          key={id}
          title={t(isExport ? 'tiers.exportTier' : 'tiers.tier', { number: index + 2 })}
          onRemove={() => remove(index)}
        >
          <Columns minWidth={125}>
            <NumberField
              control={control}
              name={`${name}.${index}.aboveKWh`}
              kind="kWh"
              label={limitLabel}
            />
            <NumberField
              control={control}
              name={`${name}.${index}.price`}
              kind="price"
              currency={currency}
              label={t('tiers.price')}
            />
          </Columns>
        </Panel>
      ))}
      {fields.length < MAX_TIERS && (
        <AddButton quiet={quiet} label={addLabel} onPress={() => append(newTier())} />
      )}
    </>
  );
}
