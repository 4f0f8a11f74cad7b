import type { Summary } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/shared/components/Figure';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { moneyText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useRoom } from '@/shared/hooks/useRoom';

/** What solar saved and the grid cost today; without a tariff, the way to set one. */
export function TodayMoney({ meter, today }: { meter: Meter; today: Summary }) {
  const { isStacked, isTight } = useRoom();
  const amounts = hasSolar(meter.kind) ? (['savings', 'cost'] as const) : (['cost'] as const);
  const hasTariff = today.currency !== null;
  return (
    <View style={styles.row}>
      {amounts.slice(0, hasTariff ? undefined : 1).map((name) => {
        const amount = today.coverage === 'none' ? null : today[name];
        return (
          <View key={name} style={isStacked ? styles.whole : styles.half}>
            <Figure
              testID={`today-${name}`}
              size={isTight ? 'heading' : 'figure'}
              color={name === 'savings' && amount !== null ? 'exportText' : 'ink'}
              label={i18n.t(`dashboard:today.${name}`)}
              value={moneyText(amount, today.currency)}
            />
          </View>
        );
      })}
      {!hasTariff && <SetTariffButton meterId={meter.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.md },
  half: { width: '50%', paddingRight: space.sm },
  whole: { width: '100%' },
});
