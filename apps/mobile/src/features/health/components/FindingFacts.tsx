import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { costText, whatText } from '../wording';

/** What is wrong and what it costs, and while it is open, what to do. */
export function FindingFacts({ meter, finding }: { meter: Meter; finding: Finding }) {
  const { t } = useTranslation('health');
  const { kind, status, remedy } = finding;
  const mustMove = remedy === 'clamp_position' && !meter.features?.includes('gridClamps');
  const advice = t(mustMove ? 'remedy.moveClamps' : `kinds.${kind}.advice`);
  return (
    <>
      <AppText>{whatText(meter, finding)}</AppText>
      <Fact label={t('facts.cost')} text={costText(finding)} />
      {status === 'open' && remedy !== 'answer' && <Fact label={t('facts.advice')} text={advice} />}
    </>
  );
}

function Fact({ label, text }: { label: string; text: string }) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { gap: 2 } });
