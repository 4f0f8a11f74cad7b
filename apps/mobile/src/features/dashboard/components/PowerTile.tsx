import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GridWord } from '@/features/live/components/GridWord';
import { LivePower } from '@/features/live/components/LivePower';
import { useFigure, useSign, useSpokenFigures } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { space, themedStyles, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { useRoom } from '@/shared/hooks/useRoom';
import { quantityName, spokenFigures, stemOf } from '../quantities';

const ICONS: Record<Quantity, IconName> = {
  solarW: 'sunny',
  gridW: 'flash',
  loadW: 'home',
  loadAndBatteryW: 'battery-half',
};
const LARGEST_FONT = 28;
/** The widths of "−99.99" and "−999.99" in heavy tabular digits, as multiples of the font size. */
const FIGURE_EMS = { usual: 3.4, large: 4.05 };
const LARGE_FROM_W = 100_000;
const INSET = 6;

interface Props {
  meter: Meter;
  quantity: Quantity;
  /** The meter's total without one. */
  phase?: Phase;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** Solar, grid or load, outlined in the colour of its direction. */
export function PowerTile({ meter, quantity, phase, width, style }: Props) {
  const { t } = useTranslation('live');
  const colors = useColors();
  const styles = useStyles();
  const { textScale } = useRoom();
  const isLive = useIsLive(meter.id);
  const sign = useSign(meter.id, quantity, phase);
  const spoken = useSpokenFigures(meter.id);
  // One size for all the tiles, which does not follow the digits from second to second.
  const isLarge = useFigure(meter.id, ({ solarW, gridW, loadW }) =>
    [solarW, gridW, loadW ?? 0].some((watts) => Math.abs(watts) >= LARGE_FROM_W),
  );
  const fitting = (width - 2 * INSET) / FIGURE_EMS[isLarge ? 'large' : 'usual'] / textScale;
  const figures = spoken?.phases.find((row) => row.phase === phase) ?? spoken;
  const { mark } = paintOf(quantity, sign, isLive);
  return (
    <View
      accessible
      role="group"
      aria-label={spokenFigures(meter, [quantity], figures, isLive)}
      testID={`${stemOf(quantity)}-tile`}
      style={[styles.tile, { width, borderColor: colors[sign ? mark : 'line'] }, style]}
    >
      <AppText aria-hidden center variant="label" color="muted" style={styles.name}>
        {quantityName(meter, quantity)}
      </AppText>
      <LivePower
        aria-hidden
        testID={`${stemOf(quantity)}-power`}
        variant="figure"
        meterId={meter.id}
        phase={phase}
        quantity={quantity}
        style={{ fontSize: Math.min(LARGEST_FONT, Math.floor(fitting)) }}
      />
      <View aria-hidden style={styles.foot}>
        <Icon name={ICONS[quantity]} size={14} color={sign ? mark : 'outline'} />
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {t('unit')}{' '}
          {quantity === 'gridW' && <GridWord variant="label" meterId={meter.id} phase={phase} />}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: INSET,
    borderWidth: 2,
    borderRadius: 22,
    backgroundColor: colors.card,
  },
  name: { fontSize: 12, lineHeight: 16 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
