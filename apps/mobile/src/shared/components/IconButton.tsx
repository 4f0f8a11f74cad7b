import { cardShadow, radius, TAP_SIZE, themedStyles } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  filled?: boolean;
  /** Without a surface of its own, for use inside a field, banner or sheet. */
  bare?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, onPress, filled, bare, disabled, testID }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !bare && styles.raised, filled && styles.filled]}
    >
      <Icon name={icon} size={filled ? 24 : 20} color={filled ? 'onPrimary' : 'ink'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { ...cardShadow, backgroundColor: colors.card },
  filled: { backgroundColor: colors.primary },
}));
