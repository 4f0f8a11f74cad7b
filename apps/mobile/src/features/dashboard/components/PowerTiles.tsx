import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { useRoom } from '@/shared/hooks/useRoom';
import { quantitiesOf } from '../quantities';
import { PowerTile } from './PowerTile';

interface Props {
  meter: Meter;
  /** The meter's totals without one. */
  phase?: Phase;
  /** A card's width by default. */
  width?: number;
}

/** The tiles in a row, or under large text in a column. */
export function PowerTiles({ meter, phase, width }: Props) {
  const { cardWidth, isStacked } = useRoom();
  const quantities = quantitiesOf(meter);
  const across = isStacked ? 1 : quantities.length;
  const tileWidth = ((width ?? cardWidth) + space.sm) / across - space.sm;
  return (
    <View style={[styles.tiles, !isStacked && styles.across]}>
      {quantities.map((quantity) => (
        <PowerTile
          key={quantity}
          meter={meter}
          phase={phase}
          quantity={quantity}
          width={tileWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { gap: space.sm }, across: { flexDirection: 'row' } });
