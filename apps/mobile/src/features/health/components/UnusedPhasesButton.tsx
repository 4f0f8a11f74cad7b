import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { DAY_MS } from '@smart-meter/core/clock';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WiringChangeSheet, type WiringChange } from '@/features/installation';
import { Button } from '@/shared/components/Button';
import { phasesText } from '../wording';

/** A phase that has been dead since the meter's first day may be one that the site lacks. */
export function UnusedPhasesButton({ meter, finding }: { meter: Meter; finding: Finding }) {
  const { t } = useTranslation('health');
  const [change, setChange] = useState<WiringChange>();
  const { phases, from } = finding;
  const phasesInUse = meter.phasesInUse.filter((phase) => !phases.includes(phase));
  const isFromStart = Date.parse(from) - Date.parse(meter.createdAt) < DAY_MS;
  if (!isFromStart || phasesInUse.length === 0 || !may(meter.role, 'install')) return null;
  const count = phases.length;
  return (
    <>
      <Button
        variant="secondary"
        label={t('remedy.unused', { count, phases: phasesText(meter, phases) })}
        onPress={() => setChange({ kind: 'unused', count, patch: { phasesInUse } })}
      />
      <WiringChangeSheet meter={meter} change={change} onClose={() => setChange(undefined)} />
    </>
  );
}
