import { hasSolar } from '@smart-meter/core/meter';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Divider } from '@/features/energy/components/Divider';
import { Explanation } from '@/features/energy/components/Explanation';
import { dateText, shiftDate } from '@/features/energy/dates';
import { kWhText, shareText } from '@/features/energy/figures';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import type { InsightProps } from '../types';
import { BarLines } from './BarLines';

type Direction = 'import' | 'export';

export function MonthComparisonCard({ meter, insights }: InsightProps) {
  const { t } = useTranslation('insights');
  const { span, lastMonthTotal } = insights.monthComparison;
  const thisMonth = dateText(insights.today, 'monthName');
  const lastMonth = dateText(shiftDate(insights.today, 'month', -1), 'monthName');
  const exports =
    hasSolar(meter.kind) || lastMonthTotal.exportWh + insights.monthToDate.exportWh > 0;
  const directions: Direction[] = exports ? ['import', 'export'] : ['import'];

  const wholeMonth = (direction: Direction) =>
    t(lastMonthTotal.coverage === 'partial' ? 'comparison.measuredOf' : 'comparison.allOf', {
      month: lastMonth,
      energy: kWhText(lastMonthTotal[`${direction}Wh`]),
    });

  return (
    <Card title={t('comparison.title')} testID="month-comparison">
      {directions.map((direction) => {
        const energy = `${direction}Wh` as const;
        const thisWh = (span?.thisMonth ?? insights.monthToDate)[energy];
        const lines = [{ label: thisMonth, amount: thisWh, color: direction } as const];
        const before = span
          ? [{ label: lastMonth, amount: span.lastMonth[energy], color: 'outline' } as const]
          : [];
        return (
          <Fragment key={direction}>
            <View style={styles.heading}>
              <AppText variant="strong" heading={3}>
                {t(`comparison.${direction}`)}
              </AppText>
              <ChangeBadge direction={direction} change={span?.[`${direction}Change`] ?? null} />
            </View>
            <BarLines
              lines={[...lines, ...before].map((line) => ({ ...line, text: kWhText(line.amount) }))}
            />
            {lastMonthTotal.coverage !== 'none' && (
              <Explanation>{wholeMonth(direction)}</Explanation>
            )}
            <Divider />
          </Fragment>
        );
      })}
      <Explanation>
        {span
          ? t(span.coverage === 'partial' ? 'comparison.howWithGaps' : 'comparison.how', {
              days: t('comparison.days', {
                count: span.lastDay - span.firstDay + 1,
                first: span.firstDay,
                last: span.lastDay,
              }),
            })
          : t('comparison.empty')}
      </Explanation>
      {span?.coverage === 'estimated' && <CoverageNote coverage="estimated" />}
    </Card>
  );
}

function ChangeBadge({ direction, change }: { direction: Direction; change: number | null }) {
  const { t } = useTranslation('insights');
  if (change === null) return null;
  const trend = Math.abs(change) < 0.005 ? 'same' : change > 0 ? 'more' : 'less';
  const isWelcome = trend === (direction === 'import' ? 'less' : 'more');
  return (
    <Badge
      testID={`${direction}-change`}
      tone={isWelcome ? 'good' : 'neutral'}
      label={t(`comparison.${trend}`, { share: shareText(Math.abs(change)) })}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
