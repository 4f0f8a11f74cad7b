import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { useMarkFinding } from '../hooks/useHealth';

/** Lets the owner overrule a finding that keeps energy out of the savings, or claims a loss. */
export function MistakenButton({ meter, finding }: { meter: Meter; finding: Finding }) {
  const { t } = useTranslation('health');
  const [asking, setAsking] = useState(false);
  const mark = useMarkFinding(meter.id, finding.id);
  const isJudgement = finding.suspect || (finding.kind === 'solar_low' && finding.to === null);
  if (!isJudgement || !may(meter.role, 'manage')) return null;
  const close = () => setAsking(false);
  return (
    <>
      <Button
        compact
        variant="plain"
        label={t('mistaken.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('mistaken.question')}
        message={t(finding.suspect ? 'mistaken.suspect' : 'mistaken.loss')}
        confirmLabel={t('mistaken.confirm')}
        loading={mark.isPending}
        error={mark.error}
        onConfirm={() => mark.mutate({ mistaken: true }, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}
