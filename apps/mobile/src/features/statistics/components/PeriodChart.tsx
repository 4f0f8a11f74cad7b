import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Bucket, Buckets } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { coverageLegend, coverageText } from '@/features/energy/coverage';
import { knownMoney, knownWh } from '@/features/energy/known';
import { priceShading, reasonTexts, useDayPrices } from '@/features/prices';
import { dateText, type DateUnit } from '@/lib/dates';
import { kWhText, moneyText } from '@/lib/figures';
import { space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { bucketTicks, bucketTitle } from '@/shared/components/charts/bucketLabels';
import { ChartLegend, type LegendEntry } from '@/shared/components/charts/ChartLegend';
import type { TooltipContent } from '@/shared/components/charts/ChartTooltip';
import { type EnergyBar, EnergyBars } from '@/shared/components/charts/EnergyBars';
import { counterpartOf } from '../comparison';
import { splitOf, type StatisticsView, VIEWS } from '../views';

export interface PeriodChartProps {
  meter: Meter;
  data: Buckets;
  /** The period before, if it is to stand beside this one. */
  before: Buckets | undefined;
  view: StatisticsView;
  unit: DateUnit;
  hasSolar: boolean;
  onOpen: (date: string) => void;
}

const NO_BAR = { energyWh: 0, coverage: 'none', color: 'outline' } as const;

export function PeriodChart(props: PeriodChartProps & { energyLabel: string }) {
  const { meter, data, before, view, unit, hasSolar, energyLabel, onOpen } = props;
  const { t } = useTranslation(['statistics', 'energy']);
  const styles = useStyles();
  const { buckets, currency } = data;
  const { energy, money, color, gridPart } = VIEWS[view];
  const prices = useDayPrices(meter, data.from);
  const shading = priceShading(unit === 'day' && money === 'cost' ? prices : undefined, buckets);

  /** A day's total says nothing about its hours. */
  const shownWh = (bucket: Bucket) =>
    unit === 'day' && bucket.coarse ? null : knownWh(bucket, energy);
  const partsOf = (bucket: Bucket) => (hasSolar ? splitOf(view, bucket) : undefined);
  function barOf(bucket: Bucket): EnergyBar {
    const [energyWh, parts] = [shownWh(bucket), partsOf(bucket)];
    if (energyWh === null) return NO_BAR;
    if (!parts) return { ...bucket, energyWh, color };
    const base = { energyWh: parts.solarUsedWh, color: 'solar' } as const;
    return { ...bucket, energyWh, color: parts.gridPart, base };
  }
  const earlierOf = (bucket: Bucket) => before && counterpartOf(bucket, before.buckets);
  const groups = buckets.map((bucket) => {
    const earlier = earlierOf(bucket);
    const grey = earlier
      ? ({ ...barOf(earlier), color: 'outline', base: undefined } as const)
      : NO_BAR;
    return before ? [grey, barOf(bucket)] : [barOf(bucket)];
  });

  function describe(slot: number): TooltipContent | null {
    const bucket = buckets[slot];
    if (!bucket) return null;
    const [energyWh, parts, earlier] = [shownWh(bucket), partsOf(bucket), earlierOf(bucket)];
    const rows: (TooltipContent['rows'][number] | undefined | false)[] = [
      { label: energyLabel, value: kWhText(energyWh) },
      parts && { label: t('energy:solarUsed'), value: kWhText(parts.solarUsedWh), color: 'solar' },
      parts && {
        label: t(`views.${parts.gridPart}`),
        value: kWhText(parts.gridWh),
        color: parts.gridPart,
      },
      !!currency && {
        label: t(`money.${money}`),
        value: moneyText(knownMoney(bucket, money), currency),
      },
    ];
    const beside =
      earlier && before
        ? [{ label: dateText(before.from, unit), value: kWhText(shownWh(earlier)) }]
        : [];
    return {
      title: bucketTitle(bucket, unit),
      rows: [...(energyWh === null ? [] : rows.flatMap((row) => row || [])), ...beside],
      note: [coverageText(bucket), ...reasonTexts([bucket])].filter(Boolean).join(' ') || undefined,
    };
  }

  const isBlank = buckets.every((bucket) => shownWh(bucket) === null);
  const blankText = data.unknown?.includes(energy) ? t('notInFile') : t('onlyTotal');
  const totals = hasSolar && !isBlank && splitOf(view, { ...data, ...data.totals });
  const isSplit = gridPart && buckets.some((bucket) => shownWh(bucket) !== null && partsOf(bucket));
  const part = (label: string, energyWh: number | undefined) =>
    energyWh === undefined ? label : `${label} ${kWhText(energyWh)}`;
  const legend: LegendEntry[] = isSplit
    ? [
        {
          label: part(t('energy:solarUsed'), totals ? totals.solarUsedWh : undefined),
          color: 'solar',
        },
        {
          label: part(t(`views.${gridPart}`), totals ? totals.gridWh : undefined),
          color: gridPart,
        },
      ]
    : [];
  if (before) legend.push({ label: dateText(before.from, unit), color: 'outline' });

  const open = (slot: number) => {
    const bucket = buckets[slot];
    if (bucket && bucket.coverage !== 'none') onOpen(bucket.date);
  };
  return (
    <>
      <View>
        <EnergyBars
          label={t('chart', { view: t(`views.${view}`) })}
          height={260}
          groups={groups}
          spans={shading.spans}
          ticks={bucketTicks(buckets, unit)}
          describe={describe}
          onOpen={unit === 'day' ? undefined : open}
        />
        {isBlank && (
          <View style={styles.empty}>
            <AppText variant="strong" color="muted" center style={styles.emptyText}>
              {data.coverage === 'none' ? t('energy:noReadings') : blankText}
            </AppText>
          </View>
        )}
      </View>
      <ChartLegend
        entries={[
          ...legend,
          ...shading.legend,
          ...coverageLegend(buckets.map(barOf), isSplit ? gridPart : color),
        ]}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.xxxl,
    paddingBottom: space.lg,
    pointerEvents: 'none',
  },
  emptyText: { padding: space.sm, backgroundColor: colors.card },
}));
