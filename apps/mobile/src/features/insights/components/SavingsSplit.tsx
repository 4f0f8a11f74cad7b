import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/shared/components/Figure';
import { moneyText } from '@/lib/figures';
import { Columns } from '@/shared/components/Columns';

export function SavingsSplit({ summary, currency }: { summary: PeriodSummary; currency: string }) {
  const { t } = useTranslation('insights');
  return (
    <Columns>
      <Figure
        size="heading"
        mark="solar"
        label={t('solarUsed')}
        value={moneyText(summary.solarUsedSavings, currency)}
        explanation={t('lifetime.solarUsedHow')}
      />
      <Figure
        size="heading"
        mark="export"
        label={t('exportEarned')}
        value={moneyText(summary.earnings, currency)}
        explanation={t('lifetime.exportEarnedHow')}
      />
    </Columns>
  );
}
