import type { Meter } from '@smart-meter/core/api/meters';
import type { SolarPerformance } from '@smart-meter/core/api/solar';
import { useTranslation } from 'react-i18next';
import { shareText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { StatusHeading } from '@/shared/components/StatusHeading';
import { useHealth } from '../hooks/useHealth';
import { ClearDayCard } from './ClearDayCard';
import { FindingCard } from './FindingCard';
import { YieldCard } from './YieldCard';

const LOOKS = {
  normal: { icon: 'checkmark', tone: 'good' },
  low: { icon: 'partly-sunny', tone: 'warning' },
  stopped: { icon: 'warning', tone: 'warning' },
  unknown: { icon: 'time', tone: 'neutral' },
} as const;

export function SolarReport({ meter, solar }: { meter: Meter; solar: SolarPerformance }) {
  const { t } = useTranslation('health');
  const { status, ratio, daysNeeded, findingId } = solar.verdict;
  const health = useHealth(meter.id, { enabled: findingId !== null });
  const finding = health.data?.findings.find(({ id }) => id === findingId);

  const unknownWhy =
    daysNeeded > 0 ? t('solar.daysNeeded', { count: daysNeeded }) : t('solar.cannotJudge');
  const against = ratio === null ? undefined : t('solar.ratio', { share: shareText(ratio) });
  return (
    <>
      {finding ? (
        <FindingCard meter={meter} finding={finding} />
      ) : (
        <Card large testID="solar-verdict">
          <StatusHeading
            {...LOOKS[status]}
            title={t(`solar.verdict.${status}`)}
            subtitle={status === 'unknown' ? unknownWhy : against}
          />
        </Card>
      )}
      <ClearDayCard solar={solar} />
      <YieldCard meter={meter} solar={solar} />
    </>
  );
}
