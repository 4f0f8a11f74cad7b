import type { Phase } from '@smart-meter/core/meter';
import { barPercent } from '@smart-meter/core/power/bars';
import { View } from 'react-native';
import { LiveBar } from '@/features/live/components/LiveText';
import { useFigure, useSign } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { wattsIn } from '@/features/live/shownFigures';
import { radius, themedStyles, useColors } from '@/lib/theme';
import type { MeterLive } from '@/stores/liveStore';

const THICKNESS = 6;

interface Props {
  meterId: string;
  phase: Phase;
  quantity: Quantity;
}

/** Grows from a zero mark: to the right for a positive power, to the left for a negative one. */
export function PhaseBar({ meterId, phase, quantity }: Props) {
  const colors = useColors();
  const styles = useStyles();
  const isLive = useIsLive(meterId);
  const twoWay = useFigure(
    meterId,
    ({ phases }) => quantity === 'gridW' || phases.some((row) => (row[quantity] ?? 0) < 0),
  );
  const sign = useSign(meterId, quantity, phase);
  const { mark } = paintOf(quantity, sign, isLive);
  const width = ({ frame, barScaleW }: MeterLive) =>
    barPercent(wattsIn(frame, quantity, phase) ?? 0, barScaleW) / (twoWay ? 2 : 1);
  const side = twoWay && (sign === -1 ? styles.left : styles.right);
  return (
    <View style={styles.track}>
      <LiveBar
        testID={`${phase}-${quantity.slice(0, -1)}-bar`}
        meterId={meterId}
        read={width}
        style={[styles.fill, side, { backgroundColor: colors[mark] }]}
      />
      {twoWay && <View style={styles.zero} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: THICKNESS, borderRadius: radius.pill, backgroundColor: colors.well },
  fill: { position: 'absolute', height: THICKNESS, borderRadius: 2 },
  left: { right: '50%' },
  right: { left: '50%' },
  zero: {
    position: 'absolute',
    left: '50%',
    top: -2,
    bottom: -2,
    width: 1,
    backgroundColor: colors.outline,
  },
}));
