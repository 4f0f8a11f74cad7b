import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SchemeContext, useColors } from '@/lib/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { dateText } from '@/lib/dates';
import type { DatePickerProps } from './DatePicker.types';

// The system's calendar works in the phone's zone, so a date goes in and out as that zone's noon.
const atLocalTime = (date: string, time = '12:00') => new Date(`${date}T${time}`);
const localDateOf = (moment: Date) =>
  new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()))
    .toISOString()
    .slice(0, 10);

export function DatePicker({ label, value, min, max, onChange, style, children }: DatePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = use(SchemeContext);
  const [draft, setDraft] = useState<string | null>(null);
  const close = () => setDraft(null);
  const choose = (date: string) => {
    close();
    onChange(date);
  };
  const calendar = {
    testID: 'calendar',
    value: atLocalTime(draft ?? value),
    minimumDate: min ? atLocalTime(min, '00:00') : undefined,
    maximumDate: max ? atLocalTime(max, '23:59') : undefined,
  };
  function open() {
    if (Platform.OS !== 'android') return setDraft(value);
    // As a component, the dialog would jump back to `value` whenever the page behind it renders.
    DateTimePickerAndroid.open({
      ...calendar,
      onValueChange: (_, moment) => onChange(localDateOf(moment)),
    });
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${dateText(value)}`} onPress={open} style={style}>
        {children}
      </Touchable>
      {draft !== null && (
        <Sheet visible title={label} onClose={close}>
          <DateTimePicker
            {...calendar}
            display="inline"
            accentColor={colors.primary}
            themeVariant={scheme}
            onValueChange={(_, moment) => setDraft(localDateOf(moment))}
            style={styles.calendar}
          />
          <Button label={t('done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
