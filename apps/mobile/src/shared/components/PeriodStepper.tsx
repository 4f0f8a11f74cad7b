import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from './DatePicker';
import { dateText, shiftDate, startOf, type DateUnit } from '@/lib/dates';
import { radius, space, TAP_SIZE } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  unit: DateUnit;
  /** Any day of the period. */
  date: string;
  today: string;
  /** Where the history starts; nothing before it can be picked. */
  firstDate?: string | null;
  onChange: (date: string) => void;
}

export function PeriodStepper({ unit, date, today, firstDate, onChange }: Props) {
  const { t } = useTranslation();
  const next = shiftDate(date, unit, 1);
  const min = firstDate === undefined ? undefined : startOf(unit, firstDate ?? today);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t(`period.previous.${unit}`)}
        disabled={min !== undefined && startOf(unit, date) <= min}
        onPress={() => onChange(shiftDate(date, unit, -1))}
      />
      <DatePicker
        label={t('period.date')}
        value={date}
        min={min}
        max={today}
        onChange={onChange}
        style={styles.picker}
      >
        <Icon name="calendar-outline" size={18} color="muted" />
        <AppText testID="period" variant="strong" center style={styles.period}>
          {dateText(date, unit)}
        </AppText>
      </DatePicker>
      <IconButton
        icon="chevron-forward"
        label={t(`period.next.${unit}`)}
        disabled={next > today}
        onPress={() => onChange(next === startOf(unit, today) ? today : next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  picker: {
    flex: 1,
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  period: { flexShrink: 1 },
});
