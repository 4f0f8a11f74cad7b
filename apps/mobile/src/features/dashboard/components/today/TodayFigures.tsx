import type { Summary } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { isAboutExport } from '@smart-meter/core/health/kinds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kWhText, moneyText, savingsColor } from '@/lib/figures';
import { space } from '@/lib/theme';
import { Figure } from '@/shared/components/Figure';
import { useRoom } from '@/shared/hooks/useRoom';

const MARKS = {
  solarWh: 'solar',
  consumedWh: 'home',
  importWh: 'import',
  exportWh: 'export',
} as const;

export type TodayFigure = keyof typeof MARKS | 'savings' | 'cost' | 'earnings';

interface Props {
  meter: Meter;
  today: Summary;
  names: readonly TodayFigure[];
  /** Equal columns, so that rows line up. */
  halves?: boolean;
}

/** In a row that wraps. Money is left out where there is none to show, as for an installer. */
export function TodayFigures({ meter, today, names, halves }: Props) {
  const { t } = useTranslation('dashboard');
  const column = useRoom().isStacked ? styles.whole : halves && styles.half;
  const isKnown = today.coverage !== 'none';
  const hasUnknownSource = meter.attention.some(isAboutExport);
  const consumption = meter.unmeteredSolar
    ? 'gridPartConsumed'
    : meter.battery
      ? 'consumedAndStored'
      : 'consumedWh';

  function figureOf(name: TodayFigure) {
    if (name === 'savings' || name === 'cost' || name === 'earnings') {
      if (today.currency === null) return null;
      const amount = isKnown ? today[name] : null;
      return {
        value: moneyText(amount, today.currency),
        color: name === 'savings' ? savingsColor(amount) : 'ink',
      } as const;
    }
    const isMissing =
      !isKnown || today.unknown?.includes(name) || (name === 'consumedWh' && hasUnknownSource);
    return { value: kWhText(isMissing ? null : today[name]), mark: MARKS[name] };
  }

  return (
    <View style={styles.row}>
      {names.map((name) => {
        const figure = figureOf(name);
        const label = t(`today.${name === 'consumedWh' ? consumption : name}`);
        return (
          figure && (
            <View key={name} style={[styles.cell, column]}>
              <Figure testID={`today-${name}`} size="compact" label={label} {...figure} />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
  half: { flexBasis: '45%' },
  whole: { flexBasis: '100%' },
});
