import type { Meter, MeterPatch } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '@/features/live/hooks/useLive';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { NoteLine } from '@/shared/components/NoteLine';

export interface WiringChange {
  kind: 'flip' | 'swap' | 'atLoad' | 'atGrid' | 'unused';
  /** How many clamps or phases it is about. */
  count?: number;
  /** Which clamps it is about. */
  subject?: string;
  /** Sets values and toggles none, so that it means the same on a stale phone, and when sent twice. */
  patch: MeterPatch;
}

interface Props {
  meter: Meter;
  change: WiringChange | undefined;
  onSaved?: () => void;
  onClose: () => void;
}

/** A wrong change makes every later reading wrong, so each is confirmed first. */
export function WiringChangeSheet({ change, ...props }: Props) {
  return change ? <Confirmation change={change} {...props} /> : null;
}

function Confirmation({ meter, change, onSaved, onClose }: Props & { change: WiringChange }) {
  const { t } = useTranslation('installation');
  const update = useUpdateMeter(meter.id);
  const isLive = useIsLive(meter.id);
  const { kind, count = 1, subject, patch } = change;
  const onSuccess = () => {
    onSaved?.();
    onClose();
  };
  return (
    <ConfirmSheet
      visible
      title={t(`change.${kind}.question`, { count })}
      message={t(`change.${kind}.message`)}
      confirmLabel={t(`change.${kind}.confirm`)}
      loading={update.isPending}
      error={update.error}
      onConfirm={() => update.mutate(patch, { onSuccess })}
      onClose={onClose}
    >
      {!!subject && <NoteLine icon="magnet-outline" color="ink" text={subject} />}
      {!isLive && kind !== 'unused' && (
        <NoteLine icon="cloud-offline-outline" text={t('change.offline')} />
      )}
    </ConfirmSheet>
  );
}
