import type { Phase } from '@smart-meter/core/meter';
import { barPercent } from '@smart-meter/core/power/bars';
import { View } from 'react-native';
import { LiveBar, type LiveBarProps } from '@/features/live/components/LiveLeaves';
import { useFigure } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { figuresIn } from '@/features/live/shownFigures';
import { radius, themedStyles, useColors } from '@/lib/theme';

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
  const lookOf: LiveBarProps['lookOf'] = (percent) => {
    const reach = twoWay ? percent / 2 : percent;
    return {
      left: `${twoWay ? 50 + Math.min(0, reach) : 0}%`,
      width: `${Math.abs(reach)}%`,
      backgroundColor: colors[paintOf(quantity, percent, isLive).mark],
    };
  };
  return (
    <View style={styles.track}>
      <LiveBar
        testID={`${phase}-${quantity.slice(0, -1)}-bar`}
        meterId={meterId}
        read={({ frame }) => (frame ? barPercent(figuresIn(frame), phase, quantity) : 0)}
        lookOf={lookOf}
        style={styles.fill}
      />
      {twoWay && <View style={styles.zero} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: THICKNESS, borderRadius: radius.pill, backgroundColor: colors.well },
  fill: { position: 'absolute', height: THICKNESS, borderRadius: 2 },
  zero: {
    position: 'absolute',
    left: '50%',
    top: -2,
    bottom: -2,
    width: 1,
    backgroundColor: colors.outline,
  },
}));
