import type { Meter } from '@smart-meter/core/api/meters';
import type { MeterFigures } from '@smart-meter/core/power/figures';
import { situationOf, solarSharePercent } from '@smart-meter/core/power/flows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFigure, useSpokenFigures } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { AppText } from '@/shared/components/AppText';
import { useFleetStore } from '@/stores/liveStore';

const shareOf = (figures: MeterFigures) =>
  situationOf(figures) === 'solarAndGrid' ? solarSharePercent(figures) : null;

/** Says in words what the diagram shows, or why it stands still. */
export function FlowSentence({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const isLive = useIsLive(meter.id);
  const situation = useFigure(meter.id, situationOf);
  const percent = useFigure(meter.id, shareOf);
  const spoken = useSpokenFigures(meter.id);
  // The meter is not to blame while the phone would not hear of its readings.
  const culprit = useFleetStore((fleet) => fleet.listening) ? 'meter' : 'phone';

  function sentenceOf(now: typeof situation, share: number | null) {
    if (!isLive || !now) return t(now ? `stale.${culprit}` : `stale.${culprit}Unheard`);
    const context = meter.unmeteredSolar ? 'unmetered' : meter.battery ? 'battery' : undefined;
    return t(`situation.${now}`, { context, percent: share ?? 0 });
  }

  return (
    <View
      accessible
      role="group"
      aria-label={sentenceOf(spoken && situationOf(spoken), spoken && shareOf(spoken))}
    >
      <AppText
        aria-hidden
        center
        testID="flow-sentence"
        variant={isLive ? 'strong' : 'body'}
        color={isLive ? 'ink' : 'muted'}
      >
        {sentenceOf(situation, percent)}
      </AppText>
    </View>
  );
}
