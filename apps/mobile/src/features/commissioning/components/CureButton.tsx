import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WiringChangeSheet, type WiringChange } from '@/features/installation';
import { Button } from '@/shared/components/Button';
import { withCure, type Cure, type Progress } from '../progress';

interface Props {
  meter: Meter;
  progress: Progress;
  /** Any number of flips, or one move. With none, it keeps only an open confirmation. */
  cures: Cure[];
  onCured: (progress: Progress) => void;
}

export function CureButton({ meter, progress, cures, onCured }: Props) {
  const { t } = useTranslation(['commissioning', 'installation']);
  // Worked out at the tap: by the time that it is saved, the meter's settings have changed.
  const [asked, setAsked] = useState<{ change: WiringChange; after: Progress }>();
  const isMove = cures.some(({ phase, to }) => phase !== to);
  const nameOf = ({ clamp, phase, to }: Cure) => {
    const name = t(`installation:clamps.${clamp}`, { phase: phaseNameOf(meter, phase) });
    return phase === to ? name : t('cure.moves', { name, to: phaseNameOf(meter, to) });
  };
  const ask = () =>
    setAsked({
      change: {
        kind: isMove ? 'swap' : 'flip',
        count: cures.length,
        subject: cures.map(nameOf).join(', '),
        patch: { clamps: cures.flatMap(({ changes }) => changes) },
      },
      after: cures.reduce((before, cure) => withCure(before, meter, cure), progress),
    });
  return (
    <>
      {cures.length > 0 && (
        <Button
          label={isMove ? t('cure.move') : t('cure.flip', { count: cures.length })}
          onPress={ask}
        />
      )}
      <WiringChangeSheet
        meter={meter}
        change={asked?.change}
        onSaved={() => asked && onCured(asked.after)}
        onClose={() => setAsked(undefined)}
      />
    </>
  );
}
