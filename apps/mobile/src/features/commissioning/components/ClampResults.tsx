import { isFault, isProven, type ClampResult } from '@smart-meter/core/api/commissioning';
import { phaseNameOf, type Site } from '@smart-meter/core/api/site';
import { useTranslation } from 'react-i18next';
import { numberText } from '@/lib/figures';
import { StatusRow } from '@/shared/components/StatusRow';

export function ClampResults({ site, results }: { site: Site; results: readonly ClampResult[] }) {
  const { t } = useTranslation(['commissioning', 'installation']);
  return results.map(({ clamp, phase, outcome, testW }) => (
    <StatusRow
      key={clamp + phase}
      testID={`clamp-${clamp}-${phase}`}
      tone={isProven(outcome) ? 'good' : isFault(outcome) ? 'danger' : 'neutral'}
      title={t(`installation:clamps.${clamp}`, { phase: phaseNameOf(site, phase) })}
      status={t(`outcomes.${outcome}`)}
      detail={
        testW && isProven(outcome)
          ? t(`testedWith.${clamp}`, { kW: numberText(testW / 1000, 1) })
          : undefined
      }
    />
  ));
}
