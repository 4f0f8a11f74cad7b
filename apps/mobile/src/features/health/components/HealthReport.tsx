import type { Health } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { hasEarlyFirmware } from '@/features/installation';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { ChecksCard } from './ChecksCard';
import { CorrectedNotice } from './CorrectedNotice';
import { FindingCard } from './FindingCard';
import { HealthLinks } from './HealthLinks';
import { PastFindings } from './PastFindings';
import { Question } from './Question';
import { VerdictCard } from './VerdictCard';

export function HealthReport({ meter, health }: { meter: Meter; health: Health }) {
  const { t } = useTranslation('health');
  const { findings, checks } = health;
  const questions = health.questions.filter(
    (question) => !findings.some((finding) => finding.question === question),
  );
  return (
    <>
      <VerdictCard meter={meter} health={health} />
      <CorrectedNotice meter={meter} />
      {findings.map((finding) => (
        <FindingCard key={finding.id} meter={meter} finding={finding} />
      ))}
      {questions.map((question) => (
        <Card key={question} testID="question">
          <Question meter={meter} question={question} />
        </Card>
      ))}
      <ChecksCard site={meter} checks={checks} />
      {hasEarlyFirmware(meter) && (
        <Banner tone="neutral" title={t('firmware.title')} message={t('firmware.message')} />
      )}
      <HealthLinks meter={meter} />
      <PastFindings meter={meter} />
    </>
  );
}
