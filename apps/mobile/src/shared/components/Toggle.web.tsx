import { View } from 'react-native';
import { radius, TAP_SIZE, themedStyles } from '@/lib/theme';
import type { ToggleProps } from './Toggle';
import { Touchable } from './Touchable';

/** The web's own switch is 20 pt high, too small for a thumb. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { height: TAP_SIZE, justifyContent: 'center' },
  track: { width: 51, padding: 2, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  knob: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.knob },
}));
