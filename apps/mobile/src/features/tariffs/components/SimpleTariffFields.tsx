import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Explanation } from '@/shared/components/Explanation';
import { space } from '@/lib/theme';
import type { TariffForm } from '../hooks/useTariffForm';
import { CurrencyField } from '@/shared/components/CurrencyField';
import { NumberField } from '@/shared/components/NumberField';

interface Props {
  control: TariffForm['control'];
  /** Where a new currency, which replaces the whole price history, cannot be confirmed. */
  currencyLocked?: boolean;
}

export function SimpleTariffFields({ control, currencyLocked }: Props) {
  const { t } = useTranslation('tariffs');
  const { field, fieldState } = useController({ control, name: 'currency' });
  const price = { control, kind: 'price', currency: field.value } as const;
  return (
    <View style={styles.fields}>
      <Explanation>{t('taxIncluded')}</Explanation>
      <CurrencyField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        disabled={currencyLocked}
      />
      <NumberField {...price} name="importPrice" label={t('importPrice')} hint={t('importHint')} />
      <NumberField {...price} name="exportPrice" label={t('exportPrice')} hint={t('exportHint')} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
