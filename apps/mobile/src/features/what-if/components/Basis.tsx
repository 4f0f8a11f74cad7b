import type { WhatIf } from '@smart-meter/core/api/what-if';
import { useTranslation } from 'react-i18next';
import { cycleText } from '@/features/bills';
import { Banner } from '@/shared/components/Banner';
import { NoteLine } from '@/shared/components/NoteLine';

/** What the figures rest on. */
export function Basis({ result }: { result: WhatIf }) {
  const { t } = useTranslation('whatIf');
  return result.isWholeYear ? (
    <NoteLine icon="calendar-outline" text={t('basis.year', { period: cycleText(result) })} />
  ) : (
    <Banner
      tone="warning"
      title={t('basis.short', { count: result.days })}
      message={t('basis.shortMessage')}
    />
  );
}
