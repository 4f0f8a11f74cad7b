import { View } from 'react-native';
import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ title, detail, selected, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={selected ? 'primary' : 'outline'}
      />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {!!detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.exportTint },
  texts: { flex: 1 },
}));
