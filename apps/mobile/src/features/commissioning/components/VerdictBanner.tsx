import type { ClampOutcome } from '@smart-meter/core/api/commissioning';
import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import type { Verdict } from '@smart-meter/core/commissioning/kettle-test';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';

interface Props {
  meter: Meter;
  verdict: Verdict;
  /** Of the clamp that saw the kettle. */
  outcome?: ClampOutcome;
  isCurable: boolean;
}

export function VerdictBanner({ meter, verdict, outcome, isCurable }: Props) {
  const { t } = useTranslation('commissioning');
  if (verdict.kind === 'doubt') {
    return (
      <Banner tone="warning" title={t('verdict.doubt')} message={t(`doubts.${verdict.doubt}`)} />
    );
  }
  const phases = verdict.kind === 'seen' ? [verdict.phase] : verdict.phases;
  const phase = phases.map((each) => phaseNameOf(meter, each)).join(', ');
  if (outcome === 'passed' || outcome === 'corrected') {
    return (
      <Banner tone="good" title={t(`verdict.${outcome}`, { phase })} message={t('verdict.right')} />
    );
  }
  const fault = outcome === 'reversed' || outcome === 'wrong_phase' ? outcome : 'unplugged';
  const advice =
    fault === 'wrong_phase' && !isCurable
      ? 'verdict.moveByHand'
      : (`verdict.${fault}.message` as const);
  return (
    <Banner tone="danger" title={t(`verdict.${fault}.title`, { phase })} message={t(advice)} />
  );
}
