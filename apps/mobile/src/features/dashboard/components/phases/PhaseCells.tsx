import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { StyleSheet, View } from 'react-native';
import { GridWord } from '@/features/live/components/GridWord';
import { LivePower } from '@/features/live/components/LivePower';
import { space } from '@/lib/theme';
import type { Quantity } from '@/features/live/powerColors';
import { AppText } from '@/shared/components/AppText';
import { useRoom } from '@/shared/hooks/useRoom';
import { quantitiesOf, quantityName, stemOf } from '../../quantities';
import { PhaseBar } from './PhaseBar';
import { columnOf, phaseColumns } from './phaseColumns';

/** The figures of one phase with their bars. */
export function PhaseCells({ meter, phase }: { meter: Meter; phase: Phase }) {
  const { isTight, isStacked } = useRoom();
  return (
    <View aria-hidden style={isStacked ? phaseColumns.stackedCells : phaseColumns.cells}>
      {quantitiesOf(meter).map((quantity) => (
        <Cell
          key={quantity}
          meterId={meter.id}
          kind={meter.kind}
          phase={phase}
          quantity={quantity}
          name={isStacked && quantityName(meter, quantity)}
          isTight={isTight}
        />
      ))}
    </View>
  );
}

interface CellProps {
  meterId: string;
  kind: Meter['kind'];
  phase: Phase;
  quantity: Quantity;
  /** Only stacked cells have one, since no column heads them. */
  name: string | false;
  isTight: boolean;
}

/** Takes plain values, so that other news of the meter does not redraw it. */
function Cell({ meterId, kind, phase, quantity, name, isTight }: CellProps) {
  const isStacked = name !== false;
  return (
    <View style={[styles.cell, !isStacked && columnOf(kind, quantity)]}>
      <View style={[styles.line, (isTight || isStacked) && styles.wrapping]}>
        {isStacked && (
          <AppText variant="caption" color="muted" style={styles.name}>
            {name}
          </AppText>
        )}
        <LivePower
          testID={`${phase}-${stemOf(quantity)}`}
          variant={isTight && !isStacked ? 'label' : 'strong'}
          meterId={meterId}
          phase={phase}
          quantity={quantity}
          style={styles.figure}
        />
        {quantity === 'gridW' && (
          <GridWord meterId={meterId} phase={phase} numberOfLines={1} style={styles.word} />
        )}
      </View>
      <PhaseBar meterId={meterId} phase={phase} quantity={quantity} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: space.xs, justifyContent: 'space-between' },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  name: { minWidth: '28%' },
  word: { flexShrink: 1, fontSize: 12 },
  figure: { flexShrink: 0 },
});
