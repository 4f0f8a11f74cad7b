import type { SolarPerformance } from '@smart-meter/core/api/solar';
import { useTranslation } from 'react-i18next';
import { kWhText, numberText, UNKNOWN } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { CurveChart } from '@/shared/components/charts/CurveChart';
import { Columns } from '@/shared/components/Columns';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';

const inKW = (watts: number | null) => (watts === null ? null : watts / 1000);

/** Today's curve over what this site makes on a clear day. */
export function ClearDayCard({ solar: { curve, today, clearDayWh } }: { solar: SolarPerformance }) {
  const { t } = useTranslation('health');
  const both = [
    {
      label: t('solar.clearDay'),
      color: 'outline',
      dashed: true,
      values: curve.map(({ clearW }) => inKW(clearW)),
    },
    {
      label: t('solar.today'),
      color: 'solar',
      fill: 'soft',
      values: curve.map(({ solarW }) => inKW(solarW)),
    },
  ] as const;
  const series = both.slice(clearDayWh === null ? 1 : 0);
  const kWText = (kW: number | null = null) =>
    kW === null ? UNKNOWN : t('solar.kW', { value: numberText(kW, 2) });
  return (
    <Card title={t('solar.curve')}>
      <Columns>
        <Figure label={t('solar.soFar')} value={kWhText(today.days > 0 ? today.solarWh : null)} />
        <Figure label={t('solar.clearDay')} value={kWhText(clearDayWh)} />
      </Columns>
      <CurveChart
        testID="clear-day-chart"
        label={t('solar.curve')}
        curves={series}
        smallestRange={1}
        formatValue={(kW) => numberText(kW)}
        ticks={curve.flatMap(({ label }, slot) =>
          /^(00|06|12|18):00/.test(label) ? { slot, label: label.slice(0, 5) } : [],
        )}
        describe={(slot) => ({
          title: curve[slot]?.label ?? '',
          rows: series.map(({ label, color, values }) => ({
            label,
            color,
            value: kWText(values[slot]),
          })),
        })}
      />
      <ChartLegend
        entries={series.map(({ label, color }) => ({ label: t('solar.inKW', { label }), color }))}
      />
      <Explanation>
        {t(clearDayWh === null ? 'solar.noClearDay' : 'solar.aboutClearDay')}
      </Explanation>
    </Card>
  );
}
