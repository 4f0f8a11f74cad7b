import type { Energy } from '@smart-meter/core/api/energy';
import type { MonthComparison } from '@smart-meter/core/api/insights';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { trendOf } from '@/features/energy/known';
import { dateText, shiftDate } from '@/lib/dates';
import { kWhText, shareText } from '@/lib/figures';
import { space, type ColorName } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import type { InsightProps } from '../types';
import { BarLines } from './BarLines';
import { HowButton } from './HowButton';

type Span = NonNullable<MonthComparison['span']>;
type Direction = 'import' | 'export';

export function MonthComparisonCard({ insights }: InsightProps) {
  const { t } = useTranslation('insights');
  const { span, lastMonthTotal } = insights.monthComparison;
  const thisMonth = dateText(insights.today, 'monthName');
  const lastMonth = dateText(shiftDate(insights.today, 'month', -1), 'monthName');
  const exports = insights.hasSolar || lastMonthTotal.exportWh + insights.monthToDate.exportWh > 0;
  const directions: Direction[] = exports ? ['import', 'export'] : ['import'];

  const bars = (compared: Span, direction: Direction) => {
    const { firstDay: first, lastDay: last } = compared;
    const line = (month: string, energy: Energy, color: ColorName) => ({
      label: t('comparison.days', { month, first, last, count: last - first + 1 }),
      amount: energy[`${direction}Wh`],
      text: kWhText(energy[`${direction}Wh`]),
      color,
    });
    return [
      line(thisMonth, compared.thisMonth, direction),
      line(lastMonth, compared.lastMonth, 'outline'),
    ];
  };
  const wholeMonth = (direction: Direction) =>
    t(lastMonthTotal.coverage === 'partial' ? 'comparison.measuredOf' : 'comparison.allOf', {
      month: lastMonth,
      energy: kWhText(lastMonthTotal[`${direction}Wh`]),
    });
  const how = span?.coverage === 'partial' ? 'comparison.howWithGaps' : 'comparison.how';

  return (
    <Card
      title={t('comparison.title')}
      testID="month-comparison"
      action={span && <HowButton subject={t('comparison.title')} paragraphs={[t(how)]} />}
    >
      {!span && <Explanation>{t('comparison.empty')}</Explanation>}
      {lastMonthTotal.coverage !== 'none' &&
        directions.map((direction) => (
          <Fragment key={direction}>
            <Divider />
            <View style={styles.heading}>
              <AppText variant="strong" heading={3}>
                {t(`comparison.${direction}`)}
              </AppText>
              <ChangeBadge direction={direction} change={span?.[`${direction}Change`] ?? null} />
            </View>
            {span && <BarLines lines={bars(span, direction)} />}
            <Explanation>{wholeMonth(direction)}</Explanation>
          </Fragment>
        ))}
      {span?.coverage === 'estimated' && <CoverageNote coverage="estimated" />}
    </Card>
  );
}

function ChangeBadge({ direction, change }: { direction: Direction; change: number | null }) {
  const { t } = useTranslation('insights');
  if (change === null) return null;
  const trend = trendOf(change);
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
