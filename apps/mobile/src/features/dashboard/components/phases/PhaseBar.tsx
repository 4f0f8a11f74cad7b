import type { Phase } from '@smart-meter/core/meter';
import { barPercent } from '@smart-meter/core/power/bars';
import { View } from 'react-native';
import { useFigure } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { radius, themedStyles, useColors } from '@/lib/theme';
import { BarFill } from './BarFill';

const THICKNESS = 6;

interface Props {
  meterId: string;
  phase: Phase;
  quantity: Quantity;
}

/** Grows from a zero mark: to the right for a positive power, to the left for a negative one. */
export function PhaseBar({ meterId, phase, quantity }: Props) {
  const styles = useStyles();
  const isLive = useIsLive(meterId);
  const twoWay = useFigure(
    meterId,
    ({ phases }) => quantity === 'gridW' || phases.some((row) => (row[quantity] ?? 0) < 0),
  );
  return (
    <View style={styles.track}>
      <Length meterId={meterId} phase={phase} quantity={quantity} isLive={isLive} twoWay={twoWay} />
      {twoWay && <View style={styles.zero} />}
    </View>
  );
}

function Length(props: Props & { isLive: boolean; twoWay: boolean | null }) {
  const { meterId, phase, quantity, isLive, twoWay } = props;
  const colors = useColors();
  const percent = useFigure(meterId, (figures) => barPercent(figures, phase, quantity)) ?? 0;
  const reach = twoWay ? percent / 2 : percent;
  return (
    <BarFill
      style={{
        position: 'absolute',
        left: `${twoWay ? 50 + Math.min(0, reach) : 0}%`,
        width: `${Math.abs(reach)}%`,
        height: THICKNESS,
        borderRadius: 2,
        backgroundColor: colors[paintOf(quantity, percent, isLive).mark],
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: THICKNESS, borderRadius: radius.pill, backgroundColor: colors.well },
  zero: {
    position: 'absolute',
    left: '50%',
    top: -2,
    bottom: -2,
    width: 1,
    backgroundColor: colors.outline,
  },
}));
