import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GridWord } from '@/features/live/components/GridWord';
import { LivePower } from '@/features/live/components/LivePower';
import { useFigure, useSpokenFigures } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import type { Quantity } from '@/features/live/powerColors';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useRoom } from '@/shared/hooks/useRoom';
import { quantitiesOf, quantityName, spokenFigures } from '../quantities';

const LARGEST_FONT = 32;
/** The widths of "−99.99" and "−999.99" in heavy tabular digits, as multiples of the font size. */
const FIGURE_EMS = { usual: 3.4, large: 4.05 };
const LARGE_FROM_W = 100_000;

interface Props {
  meter: Meter;
  /** The meter's totals without one. */
  phase?: Phase;
}

export function PowerTiles({ meter, phase }: Props) {
  const { cardWidth, textScale, isStacked } = useRoom();
  const quantities = quantitiesOf(meter);
  // One size for all the tiles, which does not follow the digits from second to second.
  const isLarge = useFigure(meter.id, (figures) =>
    quantities.some((quantity) => Math.abs(figures[quantity] ?? 0) >= LARGE_FROM_W),
  );
  const across = isStacked ? 1 : quantities.length;
  const figureWidth = (cardWidth + space.sm) / across - space.sm - 2 * space.md;
  const fitting = figureWidth / FIGURE_EMS[isLarge ? 'large' : 'usual'] / textScale;
  const fontSize = Math.min(LARGEST_FONT, Math.floor(fitting));
  return (
    <View style={[styles.tiles, !isStacked && styles.across]}>
      {quantities.map((quantity) => (
        <Tile key={quantity} meter={meter} phase={phase} quantity={quantity} fontSize={fontSize} />
      ))}
    </View>
  );
}

function Tile({
  meter,
  phase,
  quantity,
  fontSize,
}: Props & { quantity: Quantity; fontSize: number }) {
  const { t } = useTranslation('live');
  const { isStacked } = useRoom();
  const isLive = useIsLive(meter.id);
  const spoken = useSpokenFigures(meter.id);
  const figures = spoken?.phases.find((row) => row.phase === phase) ?? spoken;
  const name = quantity.slice(0, -1);
  return (
    <Card
      accessible
      role="group"
      aria-label={spokenFigures(meter, [quantity], figures, isLive)}
      testID={`${name}-tile`}
      style={[styles.tile, !isStacked && styles.share]}
    >
      <View aria-hidden style={styles.texts}>
        <AppText variant="label" color="muted" style={styles.name}>
          {quantityName(meter, quantity)}
        </AppText>
        <LivePower
          testID={`${name}-power`}
          variant="figure"
          meterId={meter.id}
          phase={phase}
          quantity={quantity}
          style={{ fontSize }}
        />
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {t('unit')}{' '}
          {quantity === 'gridW' && <GridWord variant="label" meterId={meter.id} phase={phase} />}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  across: { flexDirection: 'row' },
  tile: { paddingHorizontal: space.md, paddingVertical: space.md },
  share: { flex: 1 },
  texts: { flexGrow: 1 },
  name: { flexGrow: 1 },
});
