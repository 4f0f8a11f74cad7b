import type { Payback } from '@smart-meter/core/api/insights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';
import { may } from '@smart-meter/core/roles';
import { dateText } from '@/lib/dates';
import { moneyText, shareText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import type { InsightProps } from '../types';
import { AmountBar } from '@/shared/components/AmountBar';
import { Fact } from './Fact';
import { PaybackSheet } from './PaybackSheet';

export function PaybackCard({ meter, insights: { payback, currency } }: InsightProps) {
  const { t } = useTranslation('insights');
  const [editing, setEditing] = useState(false);
  const isOwner = may(meter.role, 'manage');
  if (!currency || (!payback && !isOwner)) return null;
  // Rounded down, so that 100 % is only said of a system that has paid for itself.
  const progressText = ({ progress }: Payback) =>
    progress > 0 && progress < 0.01
      ? t('payback.under', { share: shareText(0.01) })
      : shareText(Math.floor(progress * 100 + 1e-9) / 100);
  return (
    <Card testID="payback">
      <Fact
        icon="trending-up"
        tone="export"
        label={t(payback ? 'payback.paidBack' : 'payback.title')}
        value={payback && progressText(payback)}
        prompt={t('payback.prompt')}
        edit={isOwner ? { label: t('payback.edit'), onPress: () => setEditing(true) } : undefined}
      />
      {payback && <PaybackProgress payback={payback} currency={currency} />}
      {editing && (
        <PaybackSheet meter={meter} currency={currency} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}

function PaybackProgress({ payback, currency }: { payback: Payback; currency: string }) {
  const { t } = useTranslation('insights');
  const money = (amount: string | null) => moneyText(amount, currency);
  const recovered = t(
    Number(payback.savedBefore) > 0 ? 'payback.recoveredWithEarlier' : 'payback.recovered',
    {
      recovered: money(payback.recovered),
      cost: money(payback.systemCost),
      earlier: money(payback.savedBefore),
    },
  );
  const outlook = t(`payback.outlook.${payback.status}`, {
    count: payback.monthsMissing,
    yearly: money(payback.yearlySavings),
  });
  return (
    <>
      <AmountBar fraction={payback.progress} color="export" />
      {payback.projectedDate && (
        <FigureLine
          label={t('payback.projected')}
          value={dateText(payback.projectedDate, 'month')}
        />
      )}
      <Explanation>{`${recovered} ${outlook}`}</Explanation>
    </>
  );
}
