import type { ClampOutcome } from '@smart-meter/core/api/commissioning';
import { phaseNameOf, type Site } from '@smart-meter/core/api/site';
import type { Verdict } from '@smart-meter/core/commissioning/kettle-test';
import { i18n } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

/** `outcome` is that of the clamp that saw the kettle. */
export function verdictWording(
  site: Site,
  verdict: Verdict,
  { outcome, isCurable }: { outcome?: ClampOutcome; isCurable: boolean },
): { tone: Tone; title: string; message: string } {
  const t = i18n.getFixedT(null, 'commissioning');
  if (verdict.kind === 'doubt') {
    return { tone: 'warning', title: t('verdict.doubt'), message: t(`doubts.${verdict.doubt}`) };
  }
  const phases = verdict.kind === 'seen' ? [verdict.phase] : verdict.phases;
  const phase = phases.map((each) => phaseNameOf(site, each)).join('/');
  if (outcome === 'passed' || outcome === 'corrected') {
    return { tone: 'good', title: t(`verdict.${outcome}`, { phase }), message: t('verdict.right') };
  }
  const fault = outcome === 'reversed' || outcome === 'wrong_phase' ? outcome : 'unplugged';
  const mustMove = fault === 'wrong_phase' && !isCurable;
  return {
    tone: 'danger',
    title: t(`verdict.${fault}.title`, { phase }),
    message: t(mustMove ? 'verdict.moveByHand' : `verdict.${fault}.message`),
  };
}
