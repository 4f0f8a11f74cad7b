import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { usePastFindings } from '../hooks/useHealth';
import { findingTitle, spanText } from '../wording';
import { FindingFacts } from './FindingFacts';
import { FINDING_ICONS } from './findingIcons';
import { MistakenButton } from './MistakenButton';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export function PastFindings({ meter }: { meter: Meter }) {
  const { t } = useTranslation('health');
  const { data: findings, error } = usePastFindings(meter.id);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [openId, setOpenId] = useState<string>();
  if (!findings) return <FailureBanner error={error} />;

  const open = findings.find(({ id }) => id === openId);
  const summaryOf = (finding: Finding) =>
    finding.status === 'corrected' || finding.status === 'mistaken'
      ? t(`past.${finding.status}`, { span: spanText(meter, finding) })
      : spanText(meter, finding);
  return (
    <Card title={t('past.title')} testID="past-findings">
      {findings.length === 0 && <AppText color="muted">{t('past.none')}</AppText>}
      {findings.slice(0, shown).map((finding) => (
        <ListRow
          key={finding.id}
          icon={FINDING_ICONS[finding.kind]}
          title={findingTitle(meter, finding)}
          subtitle={summaryOf(finding)}
          onPress={() => setOpenId(finding.id)}
        />
      ))}
      {shown < findings.length && (
        <Button
          compact
          variant="plain"
          label={t('past.more')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
      {open && (
        <Sheet visible title={findingTitle(meter, open)} onClose={() => setOpenId(undefined)}>
          <AppText color="muted">{summaryOf(open)}</AppText>
          <FindingFacts meter={meter} finding={open} />
          <MistakenButton meter={meter} finding={open} />
        </Sheet>
      )}
    </Card>
  );
}
