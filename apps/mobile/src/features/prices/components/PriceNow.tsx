import type { Meter } from '@smart-meter/core/api/meters';
import type { DayPrices } from '@smart-meter/core/api/prices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftDate, dateText } from '@/lib/dates';
import { unitPriceText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { useDayPrices } from '../hooks/useDayPrices';

function changeText({ now, next, currency, date }: DayPrices) {
  if (!now || !next) return null;
  const day =
    next.date === date ? 'today' : next.date === shiftDate(date, 'day', 1) ? 'tomorrow' : 'later';
  const when = i18n.t(`prices:when.${day}`, {
    time: next.from,
    day: dateText(next.date, 'weekday'),
  });
  const side = Number(next.importPrice) === Number(now.importPrice) ? 'exportPrice' : 'importPrice';
  const way = Number(next[side]) > Number(now[side]) ? 'rises' : 'falls';
  return i18n.t(`prices:${side}.${way}`, { price: unitPriceText(next[side], currency), when });
}

/** What a kWh costs now, and when that next changes. Nothing where no price is known. */
export function PriceNow({ meter }: { meter: Meter }) {
  const { t } = useTranslation('prices');
  const prices = useDayPrices(meter);
  if (!prices?.now) return null;
  const { now, tier, currency, beforeTax, missingSeriesPrices } = prices;
  const details = [
    changeText(prices),
    tier !== null && t('tier', { tier }),
    beforeTax && t('beforeTax'),
    missingSeriesPrices && now.source !== 'series' && t('noMarketPrice'),
  ].filter(Boolean);
  return (
    <View accessible testID="price-now" style={styles.row}>
      <Icon name="pricetag-outline" size={18} color="muted" />
      <View style={styles.texts}>
        <AppText variant="strong">
          {t('now', { price: unitPriceText(now.importPrice, currency) })}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="muted">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      {now.level !== 'normal' && (
        <Badge label={t(`levels.${now.level}`)} tone={now.level === 'high' ? 'warning' : 'good'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
});
