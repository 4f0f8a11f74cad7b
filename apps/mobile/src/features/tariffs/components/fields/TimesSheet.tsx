import { findWindowProblems } from '@smart-meter/core/tariff/windows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { weekdayText } from '@/lib/dates';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { Columns } from '@/shared/components/Columns';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Sheet } from '@/shared/components/Sheet';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { isEveryDay, passesMidnight, timesProblemText, WEEKDAYS, type Times } from '../../times';
import { MonthDayField } from './MonthDayField';
import { TimeField } from './TimeField';

const SUMMER = { from: '06-01', to: '10-01' };

interface Props {
  title: string;
  value: Times;
  /** The times that these may not overlap. */
  others?: readonly Times[];
  onKeep: (times: Times) => void;
  onClose: () => void;
}

function problemWith(times: Times, others: readonly Times[]) {
  const all = [...others, times];
  const problem = findWindowProblems(all).find(({ index }) => index === others.length);
  return problem && timesProblemText(problem, all);
}

/** The days, hours and season of a window or a demand charge. */
export function TimesSheet({ title, value, others = [], onKeep, onClose }: Props) {
  const { t } = useTranslation('tariffs');
  // People mean a night that starts on the days they name. A stored window keeps its own meaning.
  const [initial] = useState<Times>({
    ...value,
    overnight: !passesMidnight(value) || value.overnight,
  });
  const [times, setTimes] = useState(initial);
  const [tried, setTried] = useState(false);
  const change = (part: Partial<Times>) => setTimes({ ...times, ...part });

  const { days, from, to, season } = times;
  const asksNight = passesMidnight(times) && !isEveryDay(days);
  const kept: Times = {
    ...{ days, from, to },
    ...(asksNight && times.overnight && { overnight: true }),
    ...(season && { season }),
  };
  const problem =
    season && season.from === season.to ? t('problems.season') : problemWith(kept, others);
  const toggle = (day: number) =>
    change({ days: WEEKDAYS.filter((each) => days.includes(each) !== (each === day)) });

  return (
    <Sheet visible title={title} dirty={times !== initial} onClose={onClose}>
      <FieldFrame label={t('times.days')}>
        <View role="group" aria-label={t('times.days')} style={styles.days}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              label={weekdayText(day, 'narrowWeekday')}
              accessibilityLabel={weekdayText(day, 'weekday')}
              selected={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
      </FieldFrame>
      <Columns>
        <TimeField
          label={t('times.from')}
          value={from}
          onChange={(time) => change({ from: time })}
        />
        <TimeField
          isEnd
          label={t('times.to')}
          value={to}
          onChange={(time) => change({ to: time })}
        />
      </Columns>
      {asksNight && (
        <ChoiceGroup
          label={t('times.night')}
          options={(['overnight', 'sameDay'] as const).map((meaning) => ({
            value: meaning,
            title: t(`times.${meaning}`),
            detail: t(`times.${meaning}Detail`, { from, to }),
          }))}
          value={times.overnight ? 'overnight' : 'sameDay'}
          onChange={(meaning) => change({ overnight: meaning === 'overnight' })}
        />
      )}
      <SwitchRow
        title={t('times.seasonal')}
        value={!!season}
        onChange={(on) => change({ season: on ? (value.season ?? SUMMER) : null })}
      />
      {season && (
        <Columns>
          <MonthDayField
            label={t('times.firstDay')}
            value={season.from}
            onChange={(day) => change({ season: { ...season, from: day } })}
          />
          <MonthDayField
            isEnd
            label={t('times.lastDay')}
            value={season.to}
            onChange={(day) => change({ season: { ...season, to: day } })}
          />
        </Columns>
      )}
      {tried && !!problem && <Banner tone="danger" message={problem} />}
      <Button label={t('times.keep')} onPress={() => (problem ? setTried(true) : onKeep(kept))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
