import type { WhatIf } from '@smart-meter/core/api/what-if';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { balanceText, isCredit, savingsColor } from '@/lib/figures';
import { space } from '@/lib/theme';
import { AmountBar } from '@/shared/components/AmountBar';
import { Figure } from '@/shared/components/Figure';
import { FigureLine } from '@/shared/components/FigureLine';
import { outcomeOf } from '../outcome';

/** What a change would save, and the bills with and without it. */
export function Comparison({ result, changed }: { result: WhatIf; changed: string }) {
  const { t } = useTranslation('whatIf');
  const { costsMore, money, size, within } = outcomeOf(result, result);
  const totals = [
    [t('actual'), result.actual],
    [changed, result.total],
  ] as const;
  const longest = Math.max(...totals.map(([, total]) => Math.abs(Number(total))));
  return (
    <>
      <Figure
        size="display"
        testID="what-if-saves"
        label={t(costsMore ? 'wouldCost' : 'wouldSave', { within })}
        color={costsMore ? 'warningText' : savingsColor(size)}
        value={money}
      />
      {totals.map(([label, total]) => (
        <View key={label} style={styles.total}>
          <FigureLine label={label} value={balanceText(total, result.currency)} />
          <AmountBar
            fraction={Math.abs(Number(total)) / longest}
            color={isCredit(total) ? 'export' : 'import'}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ total: { gap: space.xs } });
