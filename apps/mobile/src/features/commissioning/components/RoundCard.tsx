import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { StyleSheet, View } from 'react-native';
import { LivePower } from '@/features/live/components/LivePower';
import { PhaseLetter } from '@/features/live/components/PhaseLetter';
import { space } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { StepIllustration } from '@/shared/components/StepIllustration';

const ILLUSTRATIONS = {
  settling: { icon: 'hourglass', tone: 'info' },
  switch_on: { icon: 'cafe', tone: 'warning' },
  switch_off: { icon: 'power', tone: 'good' },
} as const;

/** What to do this moment, as a picture, over what each grid clamp reads. */
export function RoundCard({ meter, stage }: { meter: Meter; stage: keyof typeof ILLUSTRATIONS }) {
  return (
    <Card large>
      <StepIllustration {...ILLUSTRATIONS[stage]} />
      <Columns minWidth={84}>
        {meter.phasesInUse.map((phase) => (
          <View key={phase} aria-hidden style={styles.phase}>
            <PhaseLetter phase={phase} name={phaseNameOf(meter, phase)} />
            <LivePower
              withUnit
              variant="heading"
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

const styles = StyleSheet.create({ phase: { alignItems: 'center', gap: space.xs } });
