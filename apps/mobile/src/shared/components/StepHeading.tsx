import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { space, themedStyles } from '@/lib/theme';
import { AppText } from './AppText';

/** Any larger, and "Connecting" breaks in two on a small phone. */
const TITLE_SCALE = 1.5;

interface Props {
  number: number;
  count: number;
  title: string;
  message?: string;
}

/** Opens each step of a wizard. */
export function StepHeading({ number, count, title, message }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Steps change with no navigation for a screen reader to notice.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.bar}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.segment, index < number && styles.reached]} />
        ))}
      </View>
      <AppText variant="label" color="exportText" style={styles.label}>
        {t('stepOf', { number, count })}
      </AppText>
      <AppText variant="title" heading={2} maxFontSizeMultiplier={TITLE_SCALE}>
        {title}
      </AppText>
      {!!message && <AppText color="muted">{message}</AppText>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { gap: space.xs, marginBottom: space.xs },
  bar: { flexDirection: 'row', gap: space.xs, marginBottom: space.lg },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
  label: { fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
}));
