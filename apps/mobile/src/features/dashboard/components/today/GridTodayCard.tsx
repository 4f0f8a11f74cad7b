import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { BillRow } from '@/features/bills';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { DayReasons, PriceNow } from '@/features/prices';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { TodayFigures, type TodayFigure } from './TodayFigures';

/** What has crossed the meter, at which price, and where the bill is heading. */
export function GridTodayCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const today = useSummary(meter.id).data;
  if (!today) return null;
  // Without solar, the Today card has said what was imported and what it cost.
  const rows: TodayFigure[][] = hasSolar(meter.kind)
    ? [
        ['importWh', 'cost'],
        ['exportWh', 'earnings'],
      ]
    : today.exportWh > 0
      ? [['exportWh', 'earnings']]
      : [];
  const hasPrices = today.currency !== null;
  if (rows.length === 0 && !hasPrices) return null;
  return (
    <Card testID="grid-today" title={t('today.gridTitle')}>
      {rows.map((names) => (
        <TodayFigures key={names[0]} halves meter={meter} today={today} names={names} />
      ))}
      {hasPrices && <DayReasons meterId={meter.id} />}
      {rows.length > 0 && hasPrices && <Divider />}
      {hasPrices && <PriceNow meter={meter} />}
      {hasPrices && <BillRow meter={meter} today={today.today} />}
    </Card>
  );
}
