import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useColors, type ColorName } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { dayPatterns } from '../../dayPatterns';
import { daysText, hoursText, seasonText, type Times } from '../../times';

const HEIGHT = 40;
const MIN_HEIGHT = 8;

/** Dearer than the base price, cheaper, or the same. */
export function priceColor(price: number, basePrice: number): ColorName {
  if (price === basePrice) return 'import';
  return price > basePrice ? 'solar' : 'export';
}

interface Props {
  windows: readonly Times[];
  /** The windows' import prices. */
  prices: readonly number[];
  basePrice: number;
}

/** The import price from midnight to midnight, once for each set of days that are priced alike. */
export function DayPicture({ windows, prices, basePrice }: Props) {
  const { t } = useTranslation('tariffs');
  const colors = useColors();
  const highest = Math.max(basePrice, ...prices);
  return (
    <View testID="day-picture" style={styles.picture}>
      {dayPatterns(windows).map(({ days, seasons, stretches }) => {
        const when = [daysText(days), seasons.map(seasonText).join(', ')]
          .filter(Boolean)
          .join(' · ');
        const hours = new Set(
          stretches.flatMap(({ window }) => windows[window] ?? []).map(hoursText),
        );
        return (
          <View
            key={when}
            accessible
            role="img"
            aria-label={t('windows.picture', { when, hours: [...hours].join(', ') })}
            style={styles.day}
          >
            <AppText variant="label" color="muted">
              {when}
            </AppText>
            <View style={styles.strip}>
              {stretches.map(({ slots, window }, index) => {
                const price = prices[window] ?? basePrice;
                const height = Math.max(MIN_HEIGHT, (highest ? price / highest : 0.5) * HEIGHT);
                const backgroundColor = colors[window < 0 ? 'line' : priceColor(price, basePrice)];
                return (
                  <View key={index} style={{ flex: slots }}>
                    <View style={[styles.stretch, { height, backgroundColor }]} />
                  </View>
                );
              })}
            </View>
          </View>
        );
      })}
      <View aria-hidden style={styles.hours}>
        {['00', '06', '12', '18', '24'].map((hour) => (
          <AppText key={hour} variant="caption" color="muted">
            {hour}
          </AppText>
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {t('windows.otherTimes')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: space.sm },
  day: { gap: space.xs },
  strip: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: 6 },
  stretch: { marginHorizontal: 0.5, borderRadius: 4 },
  hours: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.xs },
});
