import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@smart-meter/core/api/imports';
import { dateText } from '@/lib/dates';
import { kWhText } from '@/lib/figures';
import { EnergyBars } from '@/shared/components/charts/EnergyBars';
import { QUANTITIES } from '../wording';

const TICK_STYLE = { day: 'dayAndMonth', month: 'shortMonthAndYear', year: 'year' } as const;

export function FileChart({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const { step, bars } = preview.chart;
  const brought = QUANTITIES.filter(({ key }) => preview.totals[key] !== null);
  return (
    <EnergyBars
      label={t('review.chart')}
      height={140}
      groups={bars.map((bar) =>
        brought.map(({ key, name }) => ({
          energyWh: bar[key] ?? 0,
          color: name,
          coverage: bar[key] === null ? 'none' : 'measured',
        })),
      )}
      ticks={bars.map(({ date }, slot) => ({ slot, label: dateText(date, TICK_STYLE[step]) }))}
      describe={(slot) => ({
        title: bars[slot] ? dateText(bars[slot].date, step) : '',
        rows: brought.map(({ key, name }) => ({
          label: t(`answers.${name}`),
          value: kWhText(bars[slot]?.[key] ?? null),
          color: name,
        })),
      })}
    />
  );
}
