import type { Meter } from '@smart-meter/core/api/meters';
import type { SupplyReport } from '@smart-meter/core/api/phases';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { useTranslation } from 'react-i18next';
import { durationText, voltsText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { Explanation } from '@/shared/components/Explanation';
import { StatusRow } from '@/shared/components/StatusRow';

export function PhaseVoltageCard({ meter, report }: { meter: Meter; report: SupplyReport }) {
  const { t } = useTranslation('health');
  const { lowV, highV, nominalVolts } = report;
  return (
    <Card title={t('supply.voltage')}>
      {report.phases.map(
        ({ phase, measuredMinutes, lowMinutes, highMinutes, minV, meanV, maxV }) => {
          const title = t('supply.phase', { phase: phaseNameOf(meter, phase) });
          if (measuredMinutes === 0) {
            return (
              <StatusRow
                key={phase}
                tone="neutral"
                title={title}
                status={t('supply.notMeasured')}
              />
            );
          }
          const outside = [
            lowMinutes > 0 && t('supply.low', { time: durationText(lowMinutes * MINUTE_MS) }),
            highMinutes > 0 && t('supply.high', { time: durationText(highMinutes * MINUTE_MS) }),
          ].filter(Boolean);
          return (
            <StatusRow
              key={phase}
              testID={`supply-${phase}`}
              tone={outside.length > 0 ? 'warning' : 'good'}
              title={title}
              status={outside.join(', ') || t('supply.within')}
              detail={t('supply.extremes', {
                min: voltsText(minV),
                mean: voltsText(meanV),
                max: voltsText(maxV),
              })}
            />
          );
        },
      )}
      <Explanation>
        {t('supply.limits', {
          low: voltsText(lowV),
          high: voltsText(highV),
          nominal: voltsText(nominalVolts),
        })}
      </Explanation>
    </Card>
  );
}
