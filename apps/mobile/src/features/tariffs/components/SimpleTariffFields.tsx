import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Explanation } from '@/shared/components/Explanation';
import { space } from '@/lib/theme';
import type { TariffForm } from '../hooks/useTariffForm';
import { CurrencyField } from '@/shared/components/CurrencyField';
import { NumberField } from '@/shared/components/NumberField';

interface Props extends Pick<TariffForm, 'control' | 'setCurrency'> {
  /** Where a new currency, which replaces the whole price history, cannot be confirmed. */
  currencyLocked?: boolean;
}

export function SimpleTariffFields({ control, setCurrency, currencyLocked }: Props) {
  const { t } = useTranslation('tariffs');
  const { field, fieldState } = useController({ control, name: 'currency' });
  const [taxes, tiers, windows, followsMarket] = useWatch({
    control,
    name: ['taxes', 'tiers', 'windows', 'dynamic.on'],
  });
  const scopes = [
    followsMarket && t('scope.market'),
    !followsMarket && windows.length > 0 && t('scope.windows'),
    tiers.length > 0 && t('scope.tiers'),
  ].filter(Boolean);
  const price = { control, kind: 'price', currency: field.value } as const;
  return (
    <View style={styles.fields}>
      <Explanation>
        {[t(taxes.length > 0 ? 'taxAdded' : 'taxIncluded'), ...scopes].join(' ')}
      </Explanation>
      <CurrencyField
        value={field.value}
        onChange={setCurrency}
        error={fieldState.error?.message}
        disabled={currencyLocked}
      />
      <NumberField {...price} name="importPrice" label={t('importPrice')} hint={t('importHint')} />
      <NumberField {...price} name="exportPrice" label={t('exportPrice')} hint={t('exportHint')} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
