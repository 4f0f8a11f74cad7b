import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveStatus } from '@/features/live/components/LiveStatus';
import type { Quantity } from '@/features/live/powerColors';
import { space } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { useRoom } from '@/shared/hooks/useRoom';
import { loadOf } from '../../quantities';
import { AdviceLine } from '../AdviceLine';
import { PowerTile } from '../PowerTile';
import { PowerTiles } from '../PowerTiles';
import { FlowChannel } from './FlowChannel';
import { flowLayout } from './flowLayout';
import { FlowSentence } from './FlowSentence';

/** Larger text does not fit the diagram, and gets the tiles alone. */
const LARGEST_TEXT_SCALE = 1.2;

export function FlowCard({ meter }: { meter: Meter }) {
  const { cardWidth, textScale } = useRoom();
  const width = cardWidth - 2 * space.lg;
  return (
    <Card large testID="flow-card" style={styles.card}>
      <LiveStatus meter={meter} />
      {textScale > LARGEST_TEXT_SCALE ? (
        <PowerTiles meter={meter} width={width} />
      ) : (
        <FlowDiagram meter={meter} room={width} />
      )}
      <FlowSentence meter={meter} />
      <AdviceLine meter={meter} />
    </Card>
  );
}

function FlowDiagram({ meter, room }: { meter: Meter; room: number }) {
  const { textScale } = useRoom();
  const withSolar = hasSolar(meter.kind);
  const { width, height, tiles, channels } = useMemo(
    () => flowLayout(room, withSolar, textScale),
    [room, withSolar, textScale],
  );
  const channel = (name: keyof typeof channels) => (
    <FlowChannel meterId={meter.id} channel={name} route={channels[name]} />
  );
  const tile = (quantity: Quantity, place: typeof tiles.grid) => (
    <PowerTile meter={meter} quantity={quantity} width={place.width} style={[styles.tile, place]} />
  );
  return (
    <View style={[styles.diagram, { width, height }]}>
      {channel('gridToHome')}
      {withSolar && channel('solarToGrid')}
      {withSolar && channel('solarToHome')}
      {withSolar && tile('solarW', tiles.solar)}
      {tile('gridW', tiles.grid)}
      {tile(loadOf(meter), tiles.load)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: 10 },
  diagram: { alignSelf: 'center' },
  tile: { position: 'absolute' },
});
