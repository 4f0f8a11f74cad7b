import { StyleSheet, View } from 'react-native';
import { space, tones, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { RowIcon } from './RowIcon';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

/** Opens a card that gives a verdict. */
export function StatusHeading({ icon, tone, title, subtitle }: Props) {
  return (
    <View style={styles.row}>
      <RowIcon name={icon} size={48} tint={tones[tone].tint} color={tones[tone].text} />
      <View style={styles.texts}>
        <AppText variant="heading" heading={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
