import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '@/features/live/components/LiveText';
import { useIsLive, useLive } from '@/features/live/hooks/useLive';
import { fixedDigits } from '@/features/live/powerText';
import { i18n } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useRoom } from '@/shared/hooks/useRoom';
import type { MeterLive } from '@/stores/liveStore';

const DECIMALS = { volts: 1, amps: 2, pf: 2 };
type Measure = keyof typeof DECIMALS;

interface Props {
  meterId: string;
  phase: Phase;
}

/** Volts, amps and power factor, as far as the meter reports them. */
export function SupplyCard({ meterId, phase }: Props) {
  const { t } = useTranslation('dashboard');
  const { isStacked } = useRoom();
  const spoken = useLive(meterId, ({ spokenFrame }) => spokenFrame);
  const row = spoken?.phases.find((candidate) => candidate.phase === phase);
  const reported = (['volts', 'amps', 'pf'] as const).filter((name) => row?.[name] !== undefined);
  if (!row || reported.length === 0) return null;
  return (
    <Card title={t('supply.title')}>
      <View style={[styles.measures, !isStacked && styles.across]}>
        {reported.map((measure) => (
          <View
            key={measure}
            accessible
            role="group"
            aria-label={t('spoken', {
              name: t(`supply.${measure}.label`),
              value: measureText(measure, row[measure]),
            })}
            style={!isStacked && styles.share}
          >
            <Reading meterId={meterId} phase={phase} measure={measure} />
            <AppText aria-hidden variant="label" color="muted">
              {t(`supply.${measure}.label`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const measureText = (measure: Measure, value = 0) =>
  i18n.t(`dashboard:supply.${measure}.value`, { value: fixedDigits(value, DECIMALS[measure]) });

function Reading({ meterId, phase, measure }: Props & { measure: Measure }) {
  const { isTight } = useRoom();
  const isLive = useIsLive(meterId);
  const read = ({ frame }: MeterLive) =>
    frame?.phases.find((row) => row.phase === phase)?.[measure];
  return (
    <AppText
      aria-hidden
      testID={measure}
      variant="figure"
      color={isLive ? 'ink' : 'muted'}
      style={isTight && styles.small}
    >
      <LiveText meterId={meterId} read={read} format={(value) => measureText(measure, value)} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  measures: { gap: space.sm },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  small: { fontSize: 18 },
});
