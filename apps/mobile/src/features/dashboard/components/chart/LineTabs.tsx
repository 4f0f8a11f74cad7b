import { View } from 'react-native';
import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses a chart's lines, more quietly than the range tabs above it. */
export function LineTabs<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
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
            <AppText variant="label" color={selected ? 'ink' : 'muted'}>
              {option.label}
            </AppText>
            <View style={[styles.underline, selected && styles.selected]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
  target: {
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  underline: { alignSelf: 'stretch', height: 2, borderRadius: radius.pill },
  selected: { backgroundColor: colors.ink },
}));
