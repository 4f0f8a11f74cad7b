import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { Choice } from '../fields/Choice';
import { TierList } from '../fields/TierList';
import type { AnswerProps } from './props';

export function TiersAnswer({ control }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const [tiers, windows] = useWatch({ control, name: ['tiers', 'windows'] });
  const hasTiers = tiers.length > 0 || windows.some((window) => window.tiers.length > 0);
  return (
    <>
      <Explanation>{t('tiers.intro')}</Explanation>
      <TierList control={control} name="tiers" addLabel={t('tiers.add')} />
      {hasTiers && (
        <Choice
          control={control}
          name="tierRule"
          label={t('tiers.rule')}
          values={['per_cycle', 'per_day', 'whole'] as const}
          titleOf={(rule) => t(`tiers.rules.${rule}`)}
          detailOf={(rule) => t(`tiers.rules.${rule}Detail`)}
        />
      )}
    </>
  );
}
