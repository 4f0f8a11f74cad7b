import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { extrasText } from '../history';
import type { TariffForm } from '../hooks/useTariffForm';
import { decimalOf } from '@/lib/numberEntry';
import { NumberField } from '@/shared/components/NumberField';
import { WindowList } from './WindowList';

/** Time-of-use windows and the standing charge. Folded, it still says what is in force. */
export function MoreCard({ control }: { control: TariffForm['control'] }) {
  const { t } = useTranslation('tariffs');
  const [currency, windows, charge] = useWatch({
    control,
    name: ['currency', 'windows', 'standingCharge'],
  });
  const { errors } = useFormState({ control, name: 'standingCharge' });
  const [open, setOpen] = useState(false);
  // An error is never left folded away.
  if (errors.standingCharge && !open) setOpen(true);

  const extras = extrasText(
    windows.length,
    decimalOf(charge, 'dailyCharge', currency) ?? '0',
    currency,
  );
  return (
    <Card>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="heading">{t('more.title')}</AppText>
          <Explanation>{extras || t('more.nothing')}</Explanation>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {open && (
        <>
          <Divider />
          <WindowList control={control} />
          <Divider />
          <NumberField
            control={control}
            name="standingCharge"
            kind="dailyCharge"
            currency={currency}
            label={t('more.standingCharge')}
            hint={t('more.standingChargeHint')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
