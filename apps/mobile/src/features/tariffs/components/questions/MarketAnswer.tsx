import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { NumberField } from '@/shared/components/NumberField';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { canExport } from '../../form/draft';
import { Choice } from '../fields/Choice';
import type { AnswerProps } from './props';
import { SeriesField } from './SeriesField';

export function MarketAnswer(props: AnswerProps) {
  const { control, meter } = props;
  const { t } = useTranslation('tariffs');
  const on = useController({ control, name: 'dynamic.on' }).field;
  const sells = useController({ control, name: 'dynamic.sells' }).field;
  return (
    <>
      <SwitchRow
        title={t('market.on')}
        subtitle={t('market.intro')}
        value={on.value}
        onChange={on.onChange}
      />
      {on.value && (
        <>
          <SeriesField {...props} />
          <Formula {...props} side="import" />
          {(canExport(meter) || sells.value) && (
            <SwitchRow title={t('market.sells')} value={sells.value} onChange={sells.onChange} />
          )}
          {sells.value && <Formula {...props} side="export" />}
          <Explanation>{t('market.gaps')}</Explanation>
        </>
      )}
    </>
  );
}

function Formula({ control, currency, side }: AnswerProps & { side: 'import' | 'export' }) {
  const { t } = useTranslation('tariffs');
  const name = `dynamic.${side}` as const;
  return (
    <>
      <NumberField
        control={control}
        name={`${name}.factor`}
        kind="factor"
        label={t(`market.${side}.factor`)}
      />
      <Choice
        control={control}
        name={`${name}.sign`}
        label={t(`market.${side}.sign`)}
        values={['plus', 'minus'] as const}
        titleOf={(sign) => t(`market.${sign}`)}
      />
      <NumberField
        control={control}
        name={`${name}.adder`}
        kind="price"
        currency={currency}
        label={t(`market.${side}.adder`)}
        hint={t('market.adderHint')}
      />
    </>
  );
}
