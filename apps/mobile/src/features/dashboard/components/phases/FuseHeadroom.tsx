import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { useLive } from '@/features/live/hooks/useLive';
import { numberText } from '@/lib/figures';
import { AppText } from '@/shared/components/AppText';

const TIGHT_FROM_SHARE = 0.9;

/** Needs the fuse's size, and the current that really passes it: clamps on the load side miss that. */
export function FuseHeadroom({ meter, phase }: { meter: Meter; phase: Phase }) {
  const { t } = useTranslation('dashboard');
  const fuse = meter.gridClamps === 'grid' ? meter.fuseAmps : null;
  const amps = useLive(meter.id, ({ frame, isLive }) => {
    const measured = isLive && fuse && frame?.phases.find((row) => row.phase === phase)?.amps;
    return typeof measured === 'number' ? Math.ceil(measured) : null;
  });
  if (!fuse || amps === null) return null;
  const values = { amps, fuse: numberText(fuse), spare: Math.floor(fuse - amps) };
  return (
    <AppText
      testID={`${phase}-headroom`}
      variant="caption"
      color={amps >= fuse * TIGHT_FROM_SHARE ? 'warningText' : 'muted'}
    >
      {t(amps >= fuse ? 'phases.overloaded' : 'phases.headroom', values)}
    </AppText>
  );
}
