import type { Phase } from '@smart-meter/core/meter';
import { barPercent } from '@smart-meter/core/power/bars';
import { View } from 'react-native';
import { useFigure } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import { radius, themedStyles, useColors } from '@/lib/theme';

const THICKNESS = 6;

interface Props {
  meterId: string;
  phase: Phase;
  quantity: Quantity;
}

/** Grows from a zero mark: to the right for a positive power, to the left for a negative one. */
export function PhaseBar(props: Props) {
  const { meterId, quantity } = props;
  const styles = useStyles();
  const twoWay = useFigure(
    meterId,
    ({ phases }) => quantity === 'gridW' || phases.some((row) => (row[quantity] ?? 0) < 0),
  );
  return (
    <View style={styles.track}>
      <Fill {...props} zeroAt={twoWay ? 50 : 0} />
      {twoWay && <View style={styles.zero} />}
    </View>
  );
}

function Fill({ meterId, phase, quantity, zeroAt }: Props & { zeroAt: number }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = useFigure(meterId, (figures) => barPercent(figures, phase, quantity)) ?? 0;
  const { mark } = paintOf(quantity, percent, useIsLive(meterId));
  const length = (Math.abs(percent) * (100 - zeroAt)) / 100;
  return (
    <View
      testID={`bar-${phase}-${quantity}`}
      style={[
        styles.fill,
        {
          left: `${percent < 0 ? zeroAt - length : zeroAt}%`,
          width: `${length}%`,
          backgroundColor: colors[mark],
        },
      ]}
    />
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
