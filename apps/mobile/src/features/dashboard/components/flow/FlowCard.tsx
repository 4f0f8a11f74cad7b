import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveStatus } from '@/features/live/components/LiveStatus';
import { Card } from '@/shared/components/Card';
import { useRoom } from '@/shared/hooks/useRoom';
import { FlowChannel } from './FlowChannel';
import { flowLayout } from './flowLayout';
import { FlowNode } from './FlowNode';
import { FlowSentence } from './FlowSentence';

const CARD_PADDING = 18;

export function FlowCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const { cardWidth } = useRoom();
  const withSolar = hasSolar(meter.kind);
  const { width, height, nodes, channels } = flowLayout(cardWidth - 2 * CARD_PADDING, withSolar);
  const meterId = meter.id;
  return (
    <Card large testID="flow-card" style={styles.card}>
      <LiveStatus meter={meter} />
      <View aria-hidden style={[styles.diagram, { width, height }]}>
        <FlowChannel meterId={meterId} channel="gridToHome" route={channels.gridToHome} />
        {withSolar && (
          <>
            <FlowChannel meterId={meterId} channel="solarToGrid" route={channels.solarToGrid} />
            <FlowChannel meterId={meterId} channel="solarToHome" route={channels.solarToHome} />
            <FlowNode
              meterId={meterId}
              quantity="solarW"
              name={t('quantity.solarW')}
              at={nodes.solar}
            />
          </>
        )}
        <FlowNode meterId={meterId} quantity="gridW" name={t('quantity.gridW')} at={nodes.grid} />
        <FlowNode meterId={meterId} quantity="loadW" name={t('home')} at={nodes.home} />
      </View>
      <FlowSentence meter={meter} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, paddingBottom: 10 },
  diagram: { alignSelf: 'center' },
});
