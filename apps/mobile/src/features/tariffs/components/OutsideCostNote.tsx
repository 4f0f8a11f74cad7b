import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { chargesOutsideCost } from '../history';
import { usePriceHistory } from '../hooks/usePriceHistory';

interface Props {
  meterId: string;
  period: { from: string; to: string };
}

/** Why a period's cost is less than its bill. Nothing when the tariff has no such charges. */
export function OutsideCostNote({ meterId, period }: Props) {
  const { t } = useTranslation('tariffs');
  const names = chargesOutsideCost(usePriceHistory(meterId).data ?? [], period).map((charge) =>
    t(`outsideCost.${charge}`),
  );
  const last = names.at(-1);
  if (!last) return null;
  return (
    <Explanation>
      {t('outsideCost.note', { count: names.length, others: names.slice(0, -1).join(', '), last })}
    </Explanation>
  );
}
