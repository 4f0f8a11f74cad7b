import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dateText } from '@/lib/dates';
import { kWhText, moneyText, numberText } from '@/lib/figures';
import type { InsightProps } from '../types';
import { Co2Sheet } from './Co2Sheet';
import { Fact } from './Fact';

export function AlwaysOnFact({ meter, insights: { alwaysOn, currency } }: InsightProps) {
  const { t } = useTranslation('insights');
  const yearly =
    alwaysOn &&
    t(currency ? 'alwaysOn.yearlyCost' : 'alwaysOn.yearlyEnergy', {
      energy: kWhText(alwaysOn.yearlyWh),
      cost: moneyText(alwaysOn.yearlyCost, currency),
    });
  return (
    <Fact
      testID="always-on"
      icon="moon"
      tone="home"
      label={t('alwaysOn.title')}
      value={alwaysOn && t('alwaysOn.watts', { value: numberText(alwaysOn.loadW) })}
      explanation={yearly ?? undefined}
      how={t('alwaysOn.how', { count: alwaysOn?.days ?? 0 })}
      prompt={t(meter.battery ? 'alwaysOn.battery' : 'alwaysOn.empty')}
    />
  );
}

export function BestDayFact({ insights: { bestDay } }: InsightProps) {
  const { t } = useTranslation('insights');
  const how = bestDay?.coverage === 'estimated' ? 'bestDay.howEstimated' : 'bestDay.how';
  return (
    <Fact
      testID="best-day"
      icon="trophy"
      tone="solar"
      label={t('bestDay.title')}
      value={bestDay && kWhText(bestDay.solarWh)}
      explanation={bestDay ? t(how, { date: dateText(bestDay.date) }) : undefined}
      prompt={t('bestDay.empty')}
    />
  );
}

export function Co2Fact({ meter, insights: { co2AvoidedGrams, lifetime } }: InsightProps) {
  const { t } = useTranslation('insights');
  const [editing, setEditing] = useState(false);
  const isOwner = may(meter.role, 'manage');
  const massText = (grams: number) =>
    grams < 1e6
      ? t('co2.kilograms', { value: numberText(grams / 1000, 1) })
      : t('co2.tonnes', { value: numberText(grams / 1e6, 2) });
  return (
    <>
      <Fact
        testID="co2"
        icon="leaf"
        tone="export"
        label={t('co2.title')}
        value={co2AvoidedGrams === null ? null : massText(co2AvoidedGrams)}
        how={t('co2.how', {
          solar: kWhText(lifetime.solarWh),
          factor: numberText(meter.co2GramsPerKWh ?? 0),
        })}
        prompt={t(isOwner ? 'co2.prompt' : 'ownerEnters')}
        edit={isOwner ? { label: t('co2.edit'), onPress: () => setEditing(true) } : undefined}
      />
      {editing && <Co2Sheet meter={meter} onClose={() => setEditing(false)} />}
    </>
  );
}
