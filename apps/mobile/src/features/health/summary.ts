import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { i18n } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import type { IconName } from '@/shared/components/Icon';
import { findingTitle } from './wording';

const withOthers = (title: string, count: number) =>
  count > 0 ? i18n.t('health:line.andMore', { title, count }) : title;

/** A few words for a meter's card: its worst finding. Nothing when it has none. */
export function attentionText({ attention: [worst, ...others] }: Pick<Meter, 'attention'>) {
  return worst && withOthers(i18n.t(`health:kinds.${worst}.title`), others.length);
}

export interface HealthLineContent {
  text: string;
  tone: Tone;
  icon: IconName;
  /** Whether it should catch the eye. */
  isLoud: boolean;
}

/** `findings` are the open ones, worst first. They add the phases, and what has been dismissed. */
export function healthLineOf(
  meter: Meter,
  isLive: boolean,
  findings: readonly Finding[] = [],
): HealthLineContent {
  const { state, passedChecks, totalChecks } = meter.health;
  const quiet = (icon: IconName, text: string, tone: Tone = 'neutral') => ({
    icon,
    text,
    tone,
    isLoud: false,
  });

  const brief = attentionText(meter);
  if (brief) {
    // The two answers arrive apart, and the older one must not speak for the newer.
    const known = findings.filter(({ kind }) => meter.attention.includes(kind));
    const isComplete = meter.attention.every((kind) => known.some((open) => open.kind === kind));
    const loud = isComplete ? known.find(({ dismissed }) => !dismissed) : undefined;
    const named = isComplete ? (loud ?? known[0]) : undefined;
    const title = named ? withOthers(findingTitle(meter, named), known.length - 1) : brief;
    const text = named?.status === 'verifying' ? i18n.t('health:line.verifying', { title }) : title;
    return { icon: 'warning', tone: 'warning', text, isLoud: !named || !!loud };
  }
  if (!isLive) return quiet('pause-circle-outline', i18n.t('health:line.offline'));
  if (state === 'question') {
    return {
      icon: 'help-circle',
      tone: 'info',
      text: i18n.t('health:line.question'),
      isLoud: true,
    };
  }
  if (state === 'healthy') return quiet('checkmark-circle', i18n.t('health:line.healthy'), 'good');
  if (state !== 'partly_checked')
    return quiet('help-circle-outline', i18n.t('health:line.unchecked'));
  return quiet('time-outline', i18n.t('health:line.partly', { passedChecks, totalChecks }));
}
