import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetAsideEnergy } from '@smart-meter/core/api/corrections';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { otherZone, phoneClockFormat } from '@/lib/locale';
import { Badge } from '@/shared/components/Badge';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';
import { useCountSetAside } from '../hooks/useCorrections';
import { energyText } from '../wording';

export function SetAsideRow({ meter, step }: { meter: Meter; step: SetAsideEnergy }) {
  const { t } = useTranslation('corrections');
  // Fixed when the sheet opens, so that a change from another phone cannot turn the button round.
  const [asked, setAsked] = useState<'count' | 'uncount'>();
  const counting = useCountSetAside(meter.id, step.id);
  const { state } = step;
  const isFixed = state === 'waiting' || state === 'impossible';
  const timeZone = otherZone(meter.timezone);
  const moment = phoneClockFormat({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone,
  }).format(new Date(step.from));
  const energy = energyText(step);
  const close = () => setAsked(undefined);
  const ask = () => {
    counting.reset();
    setAsked(state === 'counted' ? 'uncount' : 'count');
  };
  return (
    <>
      <ListRow
        icon="flash-outline"
        title={energy}
        subtitle={isFixed ? `${moment}\n${t(`setAside.notes.${state}`)}` : moment}
        right={
          <Badge
            label={t(`setAside.states.${state}`)}
            tone={state === 'counted' ? 'good' : 'warning'}
          />
        }
        onPress={isFixed || !may(meter.role, 'manage') ? undefined : ask}
      />
      {asked && (
        <ConfirmSheet
          visible
          title={t(`setAside.${asked}.question`)}
          message={t(`setAside.${asked}.message`, { energy, moment })}
          confirmLabel={t(`setAside.${asked}.confirm`)}
          loading={counting.isPending}
          error={counting.error}
          onConfirm={() => counting.mutate(asked === 'count', { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
