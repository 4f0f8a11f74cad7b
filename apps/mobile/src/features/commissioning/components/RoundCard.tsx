import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import type { Round } from '@smart-meter/core/commissioning/kettle-test';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LivePower } from '@/features/live/components/LivePower';
import { PhaseLetter } from '@/features/live/components/PhaseLetter';
import { numberText } from '@/lib/figures';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

const ILLUSTRATIONS = {
  settling: { icon: 'hourglass', tone: 'info' },
  switch_on: { icon: 'cafe', tone: 'warning' },
  switch_off: { icon: 'power', tone: 'good' },
} as const;

/** What to do this moment, large enough to read from the kettle, over what the clamps read. */
export function RoundCard({
  meter,
  round,
}: {
  meter: Meter;
  round: Exclude<Round, { stage: 'done' }>;
}) {
  const { t } = useTranslation('commissioning');
  const seen = round.stage === 'switch_off' && {
    phase: phaseNameOf(meter, round.on.phase),
    kW: numberText(round.on.sizeVA / 1000, 1),
  };
  const order = t(`round.${round.stage}.title`);
  useAnnouncement(order);
  return (
    <Card large>
      <StepIllustration {...ILLUSTRATIONS[round.stage]} />
      <View role="status" style={styles.order}>
        <AppText variant="figure" center>
          {order}
        </AppText>
        <AppText color="muted" center>
          {seen
            ? t('round.switch_off.message', seen)
            : t(round.stage === 'settling' ? 'round.settling.message' : 'round.switch_on.message')}
        </AppText>
      </View>
      <Columns minWidth={84}>
        {meter.phasesInUse.map((phase) => (
          <View key={phase} aria-hidden style={styles.phase}>
            <PhaseLetter phase={phase} name={phaseNameOf(meter, phase)} />
            <LivePower
              withUnit
              variant="strong"
              meterId={meter.id}
              phase={phase}
              quantity="gridW"
            />
          </View>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  order: { gap: space.xs, marginBottom: space.sm },
  phase: { alignItems: 'center', gap: space.xs },
});
