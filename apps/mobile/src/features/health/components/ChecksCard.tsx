import type { CheckResult } from '@smart-meter/core/api/health';
import type { Site } from '@smart-meter/core/api/site';
import { useTranslation } from 'react-i18next';
import { meterMomentText } from '@/lib/dates';
import { Card } from '@/shared/components/Card';
import { StatusRow } from '@/shared/components/StatusRow';
import { phasesText } from '../wording';

const TONES = { passed: 'good', failed: 'danger', not_yet_possible: 'neutral' } as const;

interface Props {
  site: Site & { timezone: string };
  checks: readonly CheckResult[];
  title?: string;
}

export function ChecksCard({ site, checks, title }: Props) {
  const { t } = useTranslation('health');
  const detailOf = ({ reason, phases, passedAt }: CheckResult) => {
    const isSome = phases.length > 0 && site.phasesInUse.length > 1;
    const where =
      isSome && t('checks.on', { count: phases.length, phases: phasesText(site, phases) });
    if (passedAt) return meterMomentText(passedAt, site);
    if (!reason) return where || undefined;
    const why = t(`checks.reasons.${reason}`);
    return where && phases.length < site.phasesInUse.length ? `${where}. ${why}` : why;
  };
  return (
    <Card title={title ?? t('checks.title')}>
      {checks.map((result) => (
        <StatusRow
          key={result.check}
          testID={`check-${result.check}`}
          tone={TONES[result.status]}
          title={t(`checks.names.${result.check}`)}
          status={t(`checks.statuses.${result.status}`)}
          detail={detailOf(result)}
        />
      ))}
    </Card>
  );
}
