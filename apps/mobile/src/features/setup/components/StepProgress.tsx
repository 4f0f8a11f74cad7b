import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';

const STEPS = [1, 2, 3, 4, 5, 6, 7] as const;
export type StepNumber = (typeof STEPS)[number];

export function StepProgress({ number }: { number: StepNumber }) {
  const { t } = useTranslation('setup');
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {STEPS.map((step) => (
          <View key={step} style={[styles.segment, step <= number && styles.reached]} />
        ))}
      </View>
      <AppText variant="label" color="exportText" style={styles.label}>
        {t('stepOf', { number, count: STEPS.length })}
      </AppText>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: space.xs, marginBottom: space.lg },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
  label: { fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
}));
