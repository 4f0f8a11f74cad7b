import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { dateText } from '@/lib/dates';
import { DatePicker } from './DatePicker';
import type { DatePickerProps } from './DatePicker.types';

type Props = Omit<DatePickerProps, 'style' | 'children'> & { hint?: string };

export function DateField({ hint, ...picker }: Props) {
  const field = useFieldStyles();
  return (
    <FieldFrame label={picker.label} hint={hint}>
      <DatePicker {...picker} style={[field.box, field.trailing]}>
        <AppText style={styles.value}>{dateText(picker.value)}</AppText>
        <Icon name="calendar-outline" size={18} color="muted" />
      </DatePicker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.md } });
