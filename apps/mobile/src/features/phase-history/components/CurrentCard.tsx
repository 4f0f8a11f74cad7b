import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { SiteNumberRow } from '@/features/installation';
import { meterMomentText } from '@/lib/dates';
import { ampsText, numberText, shareText } from '@/lib/figures';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { CurveChart } from '@/shared/components/charts/CurveChart';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import type { PhaseView } from '../phaseView';

/** From this share of its rating, a fuse runs warm. */
const NEAR_FUSE = 0.8;

export function CurrentCard({
  meter,
  view,
  maxA,
}: {
  meter: Meter;
  view: PhaseView;
  maxA: number;
}) {
  const { t } = useTranslation('phaseHistory');
  const { phase, total, ticks, titleOf, column } = view;
  const { fuseAmps } = meter;
  const peaks = column('maxA');
  const used = fuseAmps === null ? null : maxA / fuseAmps;
  return (
    <Card
      testID="peak-current"
      title={t('current.title')}
      action={
        used !== null && (
          <Badge
            tone={used >= NEAR_FUSE ? 'warning' : 'good'}
            label={t('current.ofFuse', { share: shareText(used) })}
          />
        )
      }
    >
      <Figure
        size="heading"
        label={
          total?.maxAAt
            ? t('current.highestAt', { moment: meterMomentText(total.maxAAt, meter) })
            : t('current.highest')
        }
        value={ampsText(maxA)}
      />
      <CurveChart
        label={t('current.title')}
        height={140}
        curves={[{ color: `phase${phase}`, fill: 'soft', values: peaks }]}
        limits={fuseAmps === null ? [] : [{ value: fuseAmps, color: 'dangerText' }]}
        formatValue={(amps) => numberText(amps)}
        ticks={ticks}
        describe={(slot) => ({
          title: titleOf(slot),
          rows: [{ label: t('current.highest'), value: ampsText(peaks[slot] ?? null) }],
        })}
      />
      <Explanation>
        {fuseAmps === null
          ? t('current.noFuse')
          : t(maxA > fuseAmps ? 'current.over' : 'current.headroom', {
              fuse: ampsText(fuseAmps),
              gap: ampsText(Math.abs(fuseAmps - maxA)),
            })}
      </Explanation>
      {fuseAmps === null && may(meter.role, 'install') && (
        <SiteNumberRow meter={meter} field="fuseAmps" />
      )}
    </Card>
  );
}
