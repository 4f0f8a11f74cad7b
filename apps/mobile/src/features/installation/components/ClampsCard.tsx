import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { moveOf, type ClampRole } from '@smart-meter/core/commissioning/cure';
import { hasSolar } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { Segments } from '@/shared/components/Segments';
import { ClampRow } from './ClampRow';
import { Setting } from './Setting';
import { WiringChangeSheet, type WiringChange } from './WiringChangeSheet';

const PAIRS = [
  ['R', 'Y'],
  ['R', 'B'],
  ['Y', 'B'],
] as const;
const POSITIONS = ['grid', 'load'] as const;

export function ClampsCard({ meter, clamp }: { meter: Meter; clamp: ClampRole }) {
  const { t } = useTranslation('installation');
  const [change, setChange] = useState<WiringChange>();
  const isThreePhase = meter.kind !== 'single_phase';
  const canSwap = isThreePhase && meter.features?.includes('phaseOf');
  const canMove =
    clamp === 'grid' && hasSolar(meter.kind) && meter.features?.includes('gridClamps');
  return (
    <Card title={t(`clamps.titles.${clamp}`, { count: meter.phasesInUse.length })}>
      {clamp === 'grid' && <Explanation>{t('clamps.about')}</Explanation>}
      {meter.phasesInUse.map((phase) => (
        <ClampRow key={phase} meter={meter} clamp={clamp} phase={phase} onChange={setChange} />
      ))}
      {(canSwap || canMove) && <Divider />}
      {canSwap && (
        <Setting title={t('swap.title')} about={clamp === 'grid' ? t('swap.about') : undefined}>
          <Columns minWidth={72}>
            {PAIRS.map(([one, other]) => {
              const names = { one: phaseNameOf(meter, one), other: phaseNameOf(meter, other) };
              const patch = { clamps: moveOf(meter, clamp, one, other) };
              return (
                <Button
                  key={one + other}
                  compact
                  variant="secondary"
                  label={t('swap.pair', names)}
                  onPress={() =>
                    setChange({ kind: 'swap', subject: t(`swap.${clamp}`, names), patch })
                  }
                />
              );
            })}
          </Columns>
        </Setting>
      )}
      {canMove && (
        <Setting title={t('position.title')} about={t(`position.about.${meter.gridClamps}`)}>
          <Segments
            label={t('position.title')}
            options={POSITIONS.map((value) => ({ value, label: t(`position.options.${value}`) }))}
            value={meter.gridClamps}
            onChange={(gridClamps) =>
              gridClamps !== meter.gridClamps &&
              setChange({
                kind: gridClamps === 'load' ? 'atLoad' : 'atGrid',
                patch: { gridClamps },
              })
            }
          />
        </Setting>
      )}
      <WiringChangeSheet meter={meter} change={change} onClose={() => setChange(undefined)} />
    </Card>
  );
}
