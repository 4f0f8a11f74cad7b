import type { WhatIf } from '@smart-meter/core/api/what-if';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { numberText } from '@/lib/figures';
import { space } from '@/lib/theme';
import { AmountBar } from '@/shared/components/AmountBar';
import { AppText } from '@/shared/components/AppText';
import { FigureLine } from '@/shared/components/FigureLine';
import { outcomeOf } from '../outcome';

interface Props {
  battery: WhatIf['batteries'][number];
  result: WhatIf;
  isQuickest: boolean;
}

export function BatteryRow({ battery, result, isQuickest }: Props) {
  const { t } = useTranslation('whatIf');
  const outcome = outcomeOf(battery, result);
  const largest = Math.max(...result.batteries.map((each) => outcomeOf(each, result).size));
  return (
    <View testID="battery" style={styles.row}>
      <FigureLine
        label={t('battery.size', { size: numberText(battery.capacityKWh) })}
        value={t(outcome.costsMore ? 'battery.costs' : 'battery.saves', outcome)}
      />
      {largest > 0 && <AmountBar fraction={outcome.size / largest} color="export" />}
      {battery.paybackYears !== null && (
        <AppText variant={isQuickest ? 'label' : 'caption'} color={isQuickest ? 'ink' : 'muted'}>
          {t('battery.payback', { years: numberText(battery.paybackYears, 1) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs } });
