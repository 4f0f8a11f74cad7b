import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEarlyFirmware } from '@/features/installation';
import { GRANULARITY_OF } from '@/shared/components/charts/bucketLabels';
import { shiftDate, startOf, type DateUnit } from '@/lib/dates';
import { AsOf } from '@/shared/components/AsOf';
import { BelowTheFold } from '@/shared/components/BelowTheFold';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { usePhaseHistory } from '../hooks/usePhaseHistory';
import { phaseViewOf } from '../phaseView';
import { CurrentCard } from './CurrentCard';
import { LoadShareCard } from './LoadShareCard';
import { PhaseEnergyCard } from './PhaseEnergyCard';
import { VoltageCard } from './VoltageCard';

export function PhaseHistoryBrowser({
  meter,
  phase,
  unit,
}: {
  meter: Meter;
  phase: Phase;
  unit: DateUnit;
}) {
  const { t } = useTranslation(['phaseHistory', 'energy']);
  const [picked, setPicked] = useState<string>();
  // The running day, which tells the meter's date.
  const today = usePhaseHistory(meter.id, { granularity: 'hour' }).data?.from;
  const from = picked && startOf(unit, picked);
  const isPast = !!from && !!today && from < startOf(unit, today);
  const query = usePhaseHistory(meter.id, {
    granularity: GRANULARITY_OF[unit],
    from: isPast ? from : undefined,
  });

  const view = query.data && phaseViewOf(query.data, phase, unit);
  const { importWh = null, meanV = null, maxA = null } = view?.total ?? {};
  const isEmpty = view && importWh === null && meanV === null;
  // The day before in UTC, which is early enough in every zone.
  const firstDate = shiftDate(meter.createdAt.slice(0, 10), 'day', -1);
  const isEarly = hasEarlyFirmware(meter);
  return (
    <>
      {today && (
        <PeriodStepper
          unit={unit}
          date={picked ?? today}
          today={today}
          firstDate={firstDate}
          onChange={setPicked}
        />
      )}
      <AsOf query={query} />
      {!view &&
        (query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingCards count={2} height={260} />
        ))}
      {isEmpty && (
        <EmptyState
          icon="analytics-outline"
          title={t(isEarly ? 'earlyFirmware.title' : 'energy:noReadings')}
          message={t(isEarly ? 'earlyFirmware.message' : 'logged')}
        />
      )}
      {view && meter.phasesInUse.length > 1 && <LoadShareCard meter={meter} view={view} />}
      {view && importWh !== null && <PhaseEnergyCard view={view} asOfMs={query.dataUpdatedAt} />}
      <BelowTheFold>
        {view && meanV !== null && <VoltageCard view={view} />}
        {view && maxA !== null && <CurrentCard meter={meter} view={view} maxA={maxA} />}
      </BelowTheFold>
    </>
  );
}
