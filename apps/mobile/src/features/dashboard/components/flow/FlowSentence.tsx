import type { Meter } from '@smart-meter/core/api/meters';
import type { MeterFigures } from '@smart-meter/core/power/figures';
import { situationOf, solarSharePercent } from '@smart-meter/core/power/flows';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '@/features/live/components/LiveText';
import { useSpokenFigures } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { kwText } from '@/features/live/powerText';
import { figuresIn } from '@/features/live/shownFigures';
import { i18n } from '@/lib/i18n';
import { typography } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { useRoom } from '@/shared/hooks/useRoom';
import { useFleetStore } from '@/stores/liveStore';

function sentenceFor(meter: Meter, figures: MeterFigures) {
  const situation = situationOf(figures);
  const explained = situation === 'unexplainedExport' && meter.unmeteredSolar;
  return i18n.t(`dashboard:situation.${explained ? 'unmeteredExport' : situation}`, {
    grid: kwText(Math.abs(figures.gridW)),
    percent: solarSharePercent(figures) ?? 0,
  });
}

/** Says in words what the diagram shows, or why it stands still. */
export function FlowSentence({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const { textScale } = useRoom();
  const isLive = useIsLive(meter.id);
  const spoken = useSpokenFigures(meter.id);
  // The meter is not to blame until the server has had its say.
  const culprit = useFleetStore((fleet) => fleet.listening) ? 'meter' : 'phone';
  const staleText = t(spoken ? `stale.${culprit}` : `stale.${culprit}Unheard`);
  return (
    <View
      accessible
      role="group"
      aria-label={isLive && spoken ? sentenceFor(meter, spoken) : staleText}
      // Room for two lines, so that the page does not jump when the sentence changes.
      style={[styles.box, { minHeight: 2 * typography.strong.lineHeight * textScale }]}
    >
      <AppText
        aria-hidden
        center
        testID="flow-sentence"
        variant={isLive ? 'strong' : 'body'}
        color={isLive ? 'ink' : 'muted'}
        style={styles.sentence}
      >
        <LiveText
          meterId={meter.id}
          read={({ frame }) => (isLive && frame ? sentenceFor(meter, figuresIn(frame)) : staleText)}
        />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  sentence: { fontVariant: ['tabular-nums'] },
});
