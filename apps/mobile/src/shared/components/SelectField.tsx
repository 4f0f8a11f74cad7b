import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldTexts } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends FieldTexts {
  value: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A field whose value is chosen in a picker. */
export function SelectField({ value, onPress, disabled, ...texts }: Props) {
  const field = useFieldStyles();
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}: ${value}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[field.box, field.trailing, !!texts.error && field.invalid]}
      >
        <AppText style={styles.value}>{value}</AppText>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16, paddingVertical: space.md } });
