import type { Meter } from '@smart-meter/core/api/meters';
import type { SupplyReport } from '@smart-meter/core/api/phases';
import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEarlyFirmware } from '@/features/installation';
import { durationText, UNKNOWN } from '@/lib/figures';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Figure } from '@/shared/components/Figure';
import { ListRow } from '@/shared/components/ListRow';
import { NoteLine } from '@/shared/components/NoteLine';
import { findingTitle, spanText } from '../wording';
import { FINDING_ICONS } from './findingIcons';
import { PhaseVoltageCard } from './PhaseVoltageCard';

const EVENTS_PER_TAP = 10;

export function SupplyReportView({ meter, report }: { meter: Meter; report: SupplyReport }) {
  const { t } = useTranslation('health');
  const [shown, setShown] = useState(EVENTS_PER_TAP);
  const { powerCuts, powerCutMinutes, excursions, phases } = report;
  const measured = phases.filter(({ measuredMinutes }) => measuredMinutes > 0);
  // A meter that logs no voltage logs no cuts either, so its silence is not "none".
  const knowsCuts = measured.length > 0 || powerCuts.length > 0;
  const outMinutes = Math.max(0, ...measured.map((row) => row.lowMinutes + row.highMinutes));
  const knownMs =
    (Math.max(0, ...measured.map((row) => row.measuredMinutes)) + powerCutMinutes) * MINUTE_MS;
  // The period ends with today, part of which is still to come.
  const hasGaps = knownMs < Date.parse(report.to) - Date.parse(report.from) - DAY_MS;
  const events = [
    ...powerCuts.map((cut) => ({ ...cut, kind: 'power_cut' as const, phases: [] })),
    ...excursions,
  ].sort((a, b) => Date.parse(b.from) - Date.parse(a.from));
  const timeText = (minutes: number) =>
    minutes > 0 ? durationText(minutes * MINUTE_MS) : t('supply.none');

  return (
    <>
      <Card large testID="supply-summary">
        <Columns>
          <Figure
            label={t('supply.cuts')}
            value={knowsCuts ? String(powerCuts.length || t('supply.none')) : UNKNOWN}
            explanation={
              powerCuts.length > 0
                ? t('supply.inAll', { time: timeText(powerCutMinutes) })
                : undefined
            }
          />
          <Figure
            label={t('supply.outOfRange')}
            value={measured.length > 0 ? timeText(outMinutes) : UNKNOWN}
            explanation={outMinutes > 0 && phases.length > 1 ? t('supply.worstPhase') : undefined}
          />
        </Columns>
        {hasGaps && measured.length > 0 && (
          <NoteLine
            icon="information-circle-outline"
            text={t('supply.measuredFor', { time: durationText(knownMs) })}
          />
        )}
      </Card>
      {measured.length > 0 ? (
        <PhaseVoltageCard meter={meter} report={report} />
      ) : (
        <Banner
          tone="neutral"
          message={t(hasEarlyFirmware(meter) ? 'supply.earlyFirmware' : 'supply.noData')}
        />
      )}
      {events.length > 0 && (
        <Card title={t('supply.events')}>
          {events.slice(0, shown).map((event) => (
            <ListRow
              key={`${event.kind} ${event.from} ${event.phases}`}
              icon={FINDING_ICONS[event.kind]}
              title={findingTitle(meter, event)}
              subtitle={spanText(meter, event)}
            />
          ))}
          {shown < events.length && (
            <Button
              compact
              variant="plain"
              label={t('past.more')}
              onPress={() => setShown(shown + EVENTS_PER_TAP)}
            />
          )}
        </Card>
      )}
    </>
  );
}
