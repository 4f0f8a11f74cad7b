import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { Banner } from '@/shared/components/Banner';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { useDismissedFaults } from '../hooks/useDismissedFaults';
import { useFlipClamps } from '../hooks/useFlipClamps';
import { useWiringFaults } from '../hooks/useWiringFaults';
import { FaultBanner } from './FaultBanner';

/** A banner for each fault that persists, with its fix. Nothing while the wiring looks right. */
export function WiringWarnings({ meter, onSeeClamps }: { meter: Meter; onSeeClamps?: () => void }) {
  const { t } = useTranslation('wiring');
  const { isDismissed, dismiss } = useDismissedFaults(meter.id);
  const faults = (useWiringFaults(meter) ?? []).filter((fault) => !isDismissed(fault));
  const flipping = useFlipClamps(meter);
  const answering = useUpdateMeter(meter.id);
  return (
    <>
      {faults.map((fault) => (
        <FaultBanner
          key={fault.kind}
          fault={fault}
          busy={flipping.isPending || answering.isPending}
          onFlip={flipping.flip}
          onAnswer={(unmeteredSolar) => answering.mutate({ unmeteredSolar })}
          onSeeClamps={onSeeClamps}
          onDismiss={() => dismiss(fault)}
        />
      ))}
      {faults.length > 0 && <FailureBanner error={flipping.error ?? answering.error} />}
      {flipping.isSuccess && (
        <Banner
          tone="good"
          title={t('flipped.title')}
          message={t('flipped.message')}
          onDismiss={flipping.reset}
        />
      )}
    </>
  );
}
