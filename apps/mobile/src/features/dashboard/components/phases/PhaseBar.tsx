import type { Phase } from '@smart-meter/core/meter';
import { barPercent } from '@smart-meter/core/power/bars';
import type { ReactNode } from 'react';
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
  const { meterId, phase, quantity } = props;
  const colors = useColors();
  const styles = useStyles();
  const twoWay = useFigure(
    meterId,
    ({ phases }) => quantity === 'gridW' || phases.some((row) => (row[quantity] ?? 0) < 0),
  );
  const sign = useFigure(meterId, (figures) => Math.sign(barPercent(figures, phase, quantity)));
  const { mark } = paintOf(quantity, sign, useIsLive(meterId));
  const side = twoWay && (sign === -1 ? styles.left : styles.right);
  return (
    <View style={styles.track}>
      <View style={[styles.side, side]}>
        <Length {...props}>
          <View style={[styles.fill, { backgroundColor: colors[mark] }]} />
        </Length>
      </View>
      {twoWay && <View style={styles.zero} />}
    </View>
  );
}

/** Has no other style than its width, which keeps a frame's work small. */
function Length({ meterId, phase, quantity, children }: Props & { children: ReactNode }) {
  const percent = useFigure(meterId, (figures) => barPercent(figures, phase, quantity)) ?? 0;
  return <View style={{ width: `${Math.abs(percent)}%` }}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  track: { height: THICKNESS, borderRadius: radius.pill, backgroundColor: colors.well },
  side: { position: 'absolute', left: 0, right: 0 },
  left: { right: '50%', alignItems: 'flex-end' },
  right: { left: '50%' },
  fill: { height: THICKNESS, borderRadius: 2 },
  zero: {
    position: 'absolute',
    left: '50%',
    top: -2,
    bottom: -2,
    width: 1,
    backgroundColor: colors.outline,
  },
}));
