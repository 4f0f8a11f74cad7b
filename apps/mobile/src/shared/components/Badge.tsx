import { StyleSheet, View } from 'react-native';
import { radius, space, tones, useColors, type Tone } from '@/lib/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
  dot?: boolean;
  testID?: string;
}

export function Badge({ label, tone, dot, testID }: Props) {
  const colors = useColors();
  const { tint, text } = tones[tone];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {dot && (
        <View
          style={[styles.dot, { backgroundColor: colors[tone === 'good' ? 'accent' : text] }]}
        />
      )}
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
