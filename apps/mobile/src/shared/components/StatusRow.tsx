import { StyleSheet, View } from 'react-native';
import { space, tones, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  neutral: 'ellipse-outline',
  info: 'time-outline',
  warning: 'warning',
  danger: 'close-circle',
};

interface Props {
  tone: Tone;
  title: string;
  /** The result in a word, so that it never rests on a colour. */
  status: string;
  detail?: string;
  testID?: string;
}

/** One line of a checklist. */
export function StatusRow({ tone, title, status, detail, testID }: Props) {
  const color = tones[tone].text;
  return (
    <View accessible testID={testID} style={styles.row}>
      <Icon name={ICONS[tone]} size={22} color={color} />
      <View style={styles.texts}>
        <View style={styles.head}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="label" color={color}>
            {status}
          </AppText>
        </View>
        {!!detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 2 },
  texts: { flex: 1 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
