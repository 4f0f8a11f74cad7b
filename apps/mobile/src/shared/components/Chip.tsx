import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({ label, selected, onPress, role = 'checkbox', accessibilityLabel }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText variant="label" color={selected ? 'onInk' : 'ink'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
