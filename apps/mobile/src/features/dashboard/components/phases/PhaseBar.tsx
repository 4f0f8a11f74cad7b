import type { Phase } from '@smart-meter/core/meter';
import { barPercent } from '@smart-meter/core/power/bars';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFigure, useSign } from '@/features/live/hooks/useFigure';
import { useIsLive, useLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { powerOf, wattsIn } from '@/features/live/shownFigures';
import { radius, themedStyles, useColors } from '@/lib/theme';
import type { MeterLive } from '@/stores/liveStore';
import { stemOf } from '../../quantities';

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
    ({ phases }) => quantity === 'gridW' || phases.some((row) => (powerOf(row, quantity) ?? 0) < 0),
  );
  const sign = useSign(meterId, quantity, phase);
  const { mark } = paintOf(quantity, sign, isLive);
  const width = ({ frame, barScaleW }: MeterLive) =>
    barPercent(wattsIn(frame, quantity, phase) ?? 0, barScaleW) / (twoWay ? 2 : 1);
  const side = twoWay && (sign === -1 ? styles.left : styles.right);
  return (
    <View style={styles.track}>
      <Fill
        testID={`${phase}-${stemOf(quantity)}-bar`}
        meterId={meterId}
        read={width}
        style={[styles.fill, side, { backgroundColor: colors[mark] }]}
      />
      {twoWay && <View style={styles.zero} />}
    </View>
  );
}

interface FillProps {
  meterId: string;
  /** Its width, in percent of the track's. */
  read: (live: MeterLive) => number;
  style: StyleProp<ViewStyle>;
  testID: string;
}

/** Apart from the track, which a frame need not redraw. */
function Fill({ meterId, read, style, testID }: FillProps) {
  return <View testID={testID} style={[style, { width: `${useLive(meterId, read)}%` }]} />;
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
