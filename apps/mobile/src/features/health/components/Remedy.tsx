import { useNavigation } from '@react-navigation/native';
import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { flipOf } from '@smart-meter/core/commissioning/cure';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WiringChangeSheet, type WiringChange } from '@/features/installation';
import { Button } from '@/shared/components/Button';
import { NoteLine } from '@/shared/components/NoteLine';
import { phasesText } from '../wording';
import { Question } from './Question';
import { UnusedPhasesButton } from './UnusedPhasesButton';

/** The cure that the server names for a finding, as far as this user may apply it. */
export function Remedy({ meter, finding }: { meter: Meter; finding: Finding }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const [change, setChange] = useState<WiringChange>();
  const { remedy, question, clamp, phases } = finding;
  const params = { meterId: meter.id };

  if (finding.kind === 'no_voltage') return <UnusedPhasesButton meter={meter} finding={finding} />;
  if (remedy === 'advice') return null;
  if (remedy === 'supply_report') {
    const open = () => navigation.navigate('Supply', params);
    return <Button variant="secondary" label={t('remedy.supplyReport')} onPress={open} />;
  }
  if (remedy === 'answer') return question && <Question meter={meter} question={question} />;
  if (!may(meter.role, 'install')) {
    return <NoteLine icon="lock-closed-outline" text={t('remedy.notYours')} />;
  }
  if (remedy === 'guided_test') {
    const start = () =>
      navigation.navigate('Commissioning', {
        ...params,
        step: clamp === 'solar' ? 'solar' : 'clamps',
      });
    return <Button label={t('remedy.guidedTest')} onPress={start} />;
  }
  if (remedy === 'clamp_position' && !meter.features?.includes('gridClamps')) return null;

  const isFlip = remedy === 'flip';
  const [role, count] = [clamp ?? 'grid', phases.length] as const;
  const cure: WiringChange = isFlip
    ? {
        kind: 'flip',
        count,
        subject: t(`remedy.clamps.${role}`, { count, phases: phasesText(meter, phases) }),
        patch: { clamps: phases.map((phase) => flipOf(meter, role, phase)) },
      }
    : { kind: 'atLoad', patch: { gridClamps: 'load' } };
  return (
    <>
      <Button
        label={isFlip ? t('remedy.flip', { count }) : t('remedy.atLoad')}
        onPress={() => setChange(cure)}
      />
      <WiringChangeSheet meter={meter} change={change} onClose={() => setChange(undefined)} />
    </>
  );
}
