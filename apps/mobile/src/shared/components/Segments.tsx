import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Underlined words, for a choice that ranks below another one. */
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  quiet,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, quiet ? styles.words : styles.track, style]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, quiet ? styles.word : styles.slot]}
          >
            {quiet ? (
              <>
                <AppText variant="label" color={selected ? 'ink' : 'muted'}>
                  {option.label}
                </AppText>
                <View style={[styles.underline, selected && styles.selected]} />
              </>
            ) : (
              <View style={[styles.segment, selected && styles.selected]}>
                <AppText variant="label" color={selected ? 'onInk' : 'muted'} center>
                  {option.label}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Large text wraps the segments onto a second row.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { backgroundColor: colors.well, borderRadius: TAP_SIZE / 2 },
  words: { flexShrink: 1, columnGap: space.sm },
  target: { minHeight: TAP_SIZE, minWidth: TAP_SIZE },
  slot: { flexGrow: 1, padding: 3 },
  word: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  underline: { alignSelf: 'stretch', height: 2, borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: TAP_SIZE / 2,
  },
  selected: { backgroundColor: colors.ink },
}));
