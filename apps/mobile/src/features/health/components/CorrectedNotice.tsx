import type { Meter } from '@smart-meter/core/api/meters';
import { HOUR_MS } from '@smart-meter/core/clock';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { usePastFindings } from '../hooks/useHealth';
import { findingTitle } from '../wording';

/** Says that a cure has worked, for an hour after the server saw it in the readings. */
export function CorrectedNotice({ meter }: { meter: Meter }) {
  const { t } = useTranslation('health');
  const { data: past, dataUpdatedAt } = usePastFindings(meter.id);
  const corrected = past?.find(
    ({ status, kind, to }) =>
      status === 'corrected' &&
      !meter.attention.includes(kind) &&
      dataUpdatedAt - Date.parse(to ?? '') < HOUR_MS,
  );
  if (!corrected) return null;
  return (
    <Banner
      tone="good"
      title={t('corrected.title', { title: findingTitle(meter, corrected) })}
      message={t('corrected.message')}
    />
  );
}
