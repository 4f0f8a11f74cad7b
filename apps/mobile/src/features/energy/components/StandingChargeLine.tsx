import { useTranslation } from 'react-i18next';
import { moneyText } from '@/lib/figures';
import { FigureLine } from '@/shared/components/FigureLine';

/** A line of its own, outside cost and savings. Nothing when the tariff has no such charge. */
export function StandingChargeLine({
  amount,
  currency,
}: {
  amount: string | null;
  currency: string | null;
}) {
  const { t } = useTranslation('energy');
  if (!Number(amount)) return null;
  return (
    <FigureLine
      testID="standing-charge"
      label={t('standingChargeOnTop')}
      value={moneyText(amount, currency)}
    />
  );
}
