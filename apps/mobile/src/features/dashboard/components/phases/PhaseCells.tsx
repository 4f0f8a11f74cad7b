import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { StyleSheet, View } from 'react-native';
import { GridWord } from '@/features/live/components/GridWord';
import { LivePower } from '@/features/live/components/LivePower';
import { space } from '@/lib/theme';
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
        <View key={quantity} style={[styles.cell, !isStacked && columnOf(meter.kind, quantity)]}>
          <View style={[styles.line, (isTight || isStacked) && styles.wrapping]}>
            {isStacked && (
              <AppText variant="caption" color="muted" style={styles.name}>
                {quantityName(meter, quantity)}
              </AppText>
            )}
            <LivePower
              testID={`${phase}-${stemOf(quantity)}`}
              variant={isTight && !isStacked ? 'label' : 'strong'}
              meterId={meter.id}
              phase={phase}
              quantity={quantity}
              style={styles.figure}
            />
            {quantity === 'gridW' && (
              <GridWord meterId={meter.id} phase={phase} numberOfLines={1} style={styles.word} />
            )}
          </View>
          <PhaseBar meterId={meter.id} phase={phase} quantity={quantity} />
        </View>
      ))}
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
