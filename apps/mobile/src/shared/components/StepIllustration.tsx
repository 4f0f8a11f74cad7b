import { StyleSheet, View } from 'react-native';
import { space, tones, useColors, type Tone } from '@/lib/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** The picture of a step that has no list or form: an icon sending out rings. */
export function StepIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const ring = { borderColor: useColors()[tones[tone].tint] };
  return (
    <View aria-hidden style={[styles.ring, styles.outer, ring]}>
      <View style={[styles.ring, styles.inner, ring]}>
        <IconTile name={icon} size={84} color={tones[tone].text} tint={tones[tone].tint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: 14 },
  outer: { borderWidth: 1.5, borderRadius: 58, marginVertical: space.sm },
  inner: { borderWidth: 3, borderRadius: 43 },
});
