import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateText, shiftDate } from '@/lib/dates';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { DateField } from '@/shared/components/DateField';
import { ErrorState } from '@/shared/components/ErrorState';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Sheet } from '@/shared/components/Sheet';
import { choicesOf, datesOf, keyOf, nearestDate, type HolidayChoice } from '../../holidays';
import { useHolidays } from '../../hooks/useHolidays';
import { AddButton } from '../fields/AddButton';
import { PlaceFields, type Place } from './PlaceFields';

interface Props {
  stored: readonly string[];
  today: string;
  onKeep: (dates: string[]) => void;
  onClose: () => void;
}

/** A place's public holidays, less those that the plan ignores, and any dates of the user's own. */
export function HolidaysSheet({ stored, today, onKeep, onClose }: Props) {
  const { t } = useTranslation('tariffs');
  const [place, setPlace] = useState<Place>({ country: '', region: '' });
  const [added, setAdded] = useState<string[]>([]);
  const [dropped, setDropped] = useState<string[]>([]);
  const [ownDate, setOwnDate] = useState<string | null>(null);
  const calendar = useHolidays(place.country, place.region, Number(today.slice(0, 4)));

  const own = [...new Set([...(place.country ? [] : stored), ...added])];
  const choices = [...choicesOf(calendar.data ?? []), ...own.map((date) => ({ dates: [date] }))];
  const isKept = (choice: HolidayChoice) => !dropped.includes(keyOf(choice));
  const dateOf = (choice: HolidayChoice) => nearestDate(choice, today);
  // Twenty years of stored dates would bury the ones that matter now.
  const isShown = (choice: HolidayChoice) =>
    choice.name !== undefined ||
    added.includes(dateOf(choice)) ||
    (dateOf(choice) >= shiftDate(today, 'month', -1) &&
      dateOf(choice) < shiftDate(today, 'month', 12));
  const shown = choices
    .filter(isShown)
    .sort((one, other) => (dateOf(one) < dateOf(other) ? -1 : 1));
  const toggle = (key: string) =>
    setDropped(dropped.includes(key) ? dropped.filter((each) => each !== key) : [...dropped, key]);

  return (
    <Sheet
      visible
      title={t('holidays.label')}
      dirty={!!place.country || added.length + dropped.length > 0}
      onClose={onClose}
    >
      <PlaceFields value={place} onChange={setPlace} />
      {calendar.error && <ErrorState error={calendar.error} onRetry={calendar.refetch} />}
      {!!place.country && stored.length > 0 && (
        <Banner tone="info" message={t('holidays.replaces')} />
      )}
      {shown.length > 0 && (
        <FieldFrame
          label={t(place.country ? 'holidays.counted' : 'holidays.coming')}
          hint={t('holidays.leaveOut')}
        >
          <View style={styles.chips}>
            {shown.map((choice: HolidayChoice) => (
              <Chip
                key={keyOf(choice)}
                label={choice.name ?? dateText(dateOf(choice))}
                selected={isKept(choice)}
                onPress={() => toggle(keyOf(choice))}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {ownDate && <DateField label={t('holidays.ownDate')} value={ownDate} onChange={setOwnDate} />}
      <AddButton
        quiet={!ownDate}
        label={t(ownDate ? 'holidays.addThis' : 'holidays.add')}
        onPress={() => {
          if (ownDate) setAdded([...added, ownDate]);
          setOwnDate(ownDate ? null : today);
        }}
      />
      <Button
        label={t('holidays.keep')}
        loading={calendar.isLoading}
        disabled={calendar.isError}
        onPress={() => onKeep(datesOf(choices.filter(isKept), today))}
      />
      {stored.length > 0 && (
        <Button variant="danger" label={t('holidays.clear')} onPress={() => onKeep([])} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
