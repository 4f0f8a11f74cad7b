import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isBlank } from '@/lib/numberEntry';
import { Button } from '@/shared/components/Button';
import { Explanation } from '@/shared/components/Explanation';
import { NumberField } from '@/shared/components/NumberField';
import { canExport } from '../../form/draft';
import { TierList } from '../fields/TierList';
import type { AnswerProps } from './props';

/** Most windows have only an import price, so the rest waits behind a tap. */
export function WindowPrices({ control, meter, currency, index }: AnswerProps & { index: number }) {
  const { t } = useTranslation('tariffs');
  const name = `windows.${index}` as const;
  const [exportPrice, tiers, baseTiers] = useWatch({
    control,
    name: [`${name}.exportPrice`, `${name}.tiers`, 'tiers'],
  });
  const hasExportPrice = !!exportPrice && !isBlank(exportPrice);
  const hasTiers = !!tiers?.length;
  const [showsAll, setShowsAll] = useState(hasExportPrice || hasTiers);
  const price = { control, currency, kind: 'price' } as const;
  const exports = canExport(meter) || hasExportPrice;

  return (
    <>
      <NumberField {...price} name={`${name}.importPrice`} label={t('importPrice')} />
      {baseTiers.length > 0 && !hasTiers && <Explanation>{t('windows.noTiers')}</Explanation>}
      {showsAll && exports && (
        <NumberField
          {...price}
          name={`${name}.exportPrice`}
          label={t('exportPrice')}
          hint={t('windows.follows')}
        />
      )}
      {showsAll || !exports ? (
        <TierList quiet control={control} name={`${name}.tiers`} addLabel={t('windows.addTier')} />
      ) : (
        <Button
          compact
          variant="plain"
          label={t('windows.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
