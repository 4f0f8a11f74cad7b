import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { may } from '@smart-meter/core/roles';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { knownMoney, knownWh, trendOf } from '@/features/energy/known';
import { DayReasons } from '@/features/prices';
import { dateText, shiftDate } from '@/lib/dates';
import { kWhText, moneyText, savingsColor, shareText } from '@/lib/figures';
import { type ColorName, space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Figure } from '@/shared/components/Figure';
import { Icon, type IconName } from '@/shared/components/Icon';
import type { ImportChange } from '../hooks/usePeriodSummary';
import type { PeriodProps } from '../types';

const TREND_ICONS = { more: 'trending-up', less: 'trending-down', same: 'remove' } as const;

interface Props extends PeriodProps {
  /** Such as "this month". */
  when: string;
  importChange: ImportChange | undefined;
}

/** The period's one figure, and what it means in a few sentences. */
export function ConclusionsCard({ meter, insights, summary, when, importChange }: Props) {
  const { t } = useTranslation('insights');
  const { currency, firstDate, hasSolar, payback } = insights;
  const { solarShare, selfConsumption, suspect } = summary;
  const savings = hasSolar ? knownMoney(summary, 'savings') : null;
  const cost = knownMoney(summary, 'cost');
  const energy = hasSolar && knownWh(summary, 'solarWh') !== null ? 'solar' : 'import';
  const trend = importChange && trendOf(importChange.change);

  return (
    <Card large testID="conclusions">
      {savings !== null ? (
        <Figure
          testID="savings"
          size="display"
          color={savingsColor(savings)}
          label={t('headline.savings', { when })}
          value={moneyText(savings, currency)}
        />
      ) : cost !== null ? (
        <Figure
          testID="cost"
          size="display"
          label={t('headline.cost', { when })}
          value={moneyText(cost, currency)}
        />
      ) : (
        <Figure
          size="display"
          label={t(`headline.${energy}`, { when })}
          value={kWhText(knownWh(summary, `${energy}Wh`))}
        />
      )}
      {hasSolar && !suspect && solarShare !== null && (
        <Conclusion
          icon="sunny"
          color="solarText"
          text={t('conclusions.solarShare', { share: shareText(solarShare) })}
        />
      )}
      {hasSolar && !suspect && selfConsumption !== null && (
        <Conclusion
          icon="home"
          color="home"
          text={t(summary.exportWh > 0 ? 'conclusions.selfConsumption' : 'conclusions.noExport', {
            share: shareText(selfConsumption),
          })}
        />
      )}
      {importChange && trend && (
        <Conclusion
          icon={TREND_ICONS[trend]}
          color="importText"
          text={t(`conclusions.import.${trend}`, {
            share: shareText(Math.abs(importChange.change)),
            against: importChange.against,
          })}
        />
      )}
      {payback?.projectedDate && (
        <Conclusion
          icon="flag"
          color="exportText"
          text={t('conclusions.payback', { date: dateText(payback.projectedDate, 'month') })}
        />
      )}
      {!!currency && summary.to === shiftDate(summary.from, 'day', 1) && (
        <DayReasons
          meterId={meter.id}
          date={summary.from === insights.today ? undefined : summary.from}
        />
      )}
      <CoverageNote {...summary} firstDate={firstDate} />
      {!currency && may(meter.role, 'manage') && (
        <>
          <AppText color="muted">{t('needsTariff')}</AppText>
          <SetTariffButton meterId={meter.id} variant="primary" />
        </>
      )}
    </Card>
  );
}

function Conclusion({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View style={styles.conclusion}>
      <Icon name={icon} size={20} color={color} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  conclusion: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
