import type { TariffWindow } from '@smart-meter/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useColors, type ColorName } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { dayPatterns, daysText, windowTimesText } from '../week';

const HEIGHT = 44;
const MIN_HEIGHT = 6;

/** Dearer than the base price, cheaper, or the same. */
export function priceColor(price: string, basePrice: string): ColorName {
  if (Number(price) === Number(basePrice)) return 'import';
  return Number(price) > Number(basePrice) ? 'solar' : 'export';
}

interface Props {
  windows: readonly TariffWindow[];
  basePrice: string;
}

/** The import price from midnight to midnight, once for each set of days that are priced alike. */
export function DayPicture({ windows, basePrice }: Props) {
  const { t } = useTranslation('tariffs');
  const colors = useColors();
  const highest =
    Math.max(Number(basePrice), ...windows.map(({ importPrice }) => Number(importPrice))) || 1;
  return (
    <View testID="day-picture" style={styles.picture}>
      {dayPatterns(windows).map(({ days, stretches }) => {
        const times = new Set(
          stretches.flatMap(({ window }) => (window ? [windowTimesText(window)] : [])),
        );
        const spoken = {
          days: daysText(days),
          windows: [...times].join(', ') || t('more.noWindows'),
        };
        return (
          <View
            key={days.join()}
            accessible
            role="img"
            aria-label={t('more.picture', spoken)}
            style={styles.day}
          >
            <AppText variant="label" color="muted">
              {spoken.days}
            </AppText>
            <View style={styles.strip}>
              {stretches.map(({ slots, window }, index) => {
                const price = window?.importPrice ?? basePrice;
                const height = Math.max(MIN_HEIGHT, (Number(price) / highest) * HEIGHT);
                const backgroundColor = colors[window ? priceColor(price, basePrice) : 'line'];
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
