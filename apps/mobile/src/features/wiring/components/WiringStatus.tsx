import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { sunShinesOn } from '@smart-meter/core/power/wiring';
import { useTranslation } from 'react-i18next';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { useIsLive, useLive } from '@/features/live/hooks/useLive';
import { Button } from '@/shared/components/Button';
import { NoteLine } from '@/shared/components/NoteLine';
import { useDismissedFaults } from '../hooks/useDismissedFaults';
import { useWiringFaults } from '../hooks/useWiringFaults';

const ALL_HISTORY = { from: '2000-01-01' };
/** More than a clamp's noise gathers in a night. */
const SUNSHINE_WH = 200;

/** One line with the wiring check's verdict. */
export function WiringStatus({ meter }: { meter: Meter }) {
  const { t } = useTranslation('wiring');
  const faults = useWiringFaults(meter);
  const isLive = useIsLive(meter.id);
  const sunny = useLive(meter.id, ({ trail }) => !!trail?.some((step) => sunShinesOn(step.phases)));
  const { isDismissed, showAll } = useDismissedFaults(meter.id);

  if (!faults) {
    return <NoteLine icon="time-outline" text={t(isLive ? 'status.checking' : 'status.offline')} />;
  }
  if (faults.length === 0) {
    return hasSolar(meter.kind) && !sunny ? <VerdictInTheDark meterId={meter.id} /> : <NoFault />;
  }
  const dismissed = faults.every(isDismissed);
  return (
    <NoteLine
      icon="warning"
      color="warningText"
      text={t(dismissed ? 'status.dismissed' : 'status.faults')}
    >
      {dismissed && (
        <Button compact variant="plain" label={t('status.showAgain')} onPress={showAll} />
      )}
    </NoteLine>
  );
}

function NoFault() {
  const { t } = useTranslation('wiring');
  return <NoteLine icon="checkmark-circle" iconColor="exportText" text={t('status.fine')} />;
}

function VerdictInTheDark({ meterId }: { meterId: string }) {
  const { t } = useTranslation('wiring');
  const { data: history, isPending } = useSummary(meterId, ALL_HISTORY);
  if (isPending) return <NoteLine icon="time-outline" text={t('status.checking')} />;
  if (history && history.solarWh >= SUNSHINE_WH) return <NoFault />;
  return <NoteLine icon="moon-outline" text={t('status.solarUnchecked')} />;
}
