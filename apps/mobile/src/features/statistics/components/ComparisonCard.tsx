import { useTranslation } from 'react-i18next';
import type { Buckets } from '@smart-meter/core/api/energy';
import { trendOf } from '@/features/energy/known';
import { dateText, type DateUnit } from '@/lib/dates';
import { kWhText, shareText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { compare } from '../comparison';
import { type StatisticsView, VIEWS } from '../views';

const ICONS = {
  more: 'trending-up',
  less: 'trending-down',
  same: 'remove',
  none: 'remove',
} as const;

interface Props {
  data: Buckets;
  before: Buckets;
  view: StatisticsView;
  unit: DateUnit;
  isInChart: boolean;
  onInChart: (isInChart: boolean) => void;
}

export function ComparisonCard({ data, before, view, unit, isInChart, onInChart }: Props) {
  const { t } = useTranslation('statistics');
  const compared = compare(data.buckets, before.buckets, VIEWS[view].energy);
  if (!compared) return null;
  const { change, count } = compared;
  const trend = change === null ? 'none' : trendOf(change);
  const period = dateText(before.from, unit);
  const figures = { energy: kWhText(compared.energyWh), before: kWhText(compared.beforeWh) };
  return (
    <Card testID="comparison">
      <ListRow
        icon={ICONS[trend]}
        title={t(`comparison.${trend}`, {
          share: shareText(Math.abs(change ?? 0)),
          period: count ? t(`comparison.part.${unit}`, { period, count }) : period,
        })}
        subtitle={
          count ? t(`comparison.${unit}`, { ...figures, count }) : t('comparison.whole', figures)
        }
      />
      <SwitchRow title={t('comparison.show')} value={isInChart} onChange={onInChart} />
    </Card>
  );
}
