import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from '@/shared/components/DatePicker';
import { dateText, shiftDate, startOf, type DateUnit } from '@/lib/dates';
import { radius, space, TAP_SIZE } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';

interface Props {
  unit: DateUnit;
  /** Any day of the period. */
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function PeriodStepper({ unit, date, today, onChange }: Props) {
  const { t } = useTranslation('statistics');
  const next = shiftDate(date, unit, 1);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t(`previous.${unit}`)}
        onPress={() => onChange(shiftDate(date, unit, -1))}
      />
      <DatePicker
        label={t('date')}
        value={date}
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
        label={t(`next.${unit}`)}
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
