import { View, type StyleProp, type ViewStyle } from 'react-native';
import { space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <AppText variant="label" color={selected ? 'onInk' : 'muted'} center>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Large text wraps the segments onto a second row.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.well,
    borderRadius: TAP_SIZE / 2,
  },
  target: { flexGrow: 1, minHeight: TAP_SIZE, minWidth: TAP_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: TAP_SIZE / 2,
  },
  selected: { backgroundColor: colors.ink },
}));
