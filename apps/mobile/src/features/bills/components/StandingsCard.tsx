import type { Bill } from '@smart-meter/core/api/bills';
import { useTranslation } from 'react-i18next';
import { dateText } from '@/lib/dates';
import { moneyText, unitPriceText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { billedKWhText, kWText } from '../lines';

/** What the user can still do something about in this cycle: the tier, the peak, a bank or credit. */
export function StandingsCard({ bill }: { bill: Bill }) {
  const { t } = useTranslation('bills');
  const { running, opening, bankedKWh, credit, currency } = bill;
  const { tier, peak } = running ?? {};
  const price = (amount: string) => unitPriceText(amount, currency);
  const afterBank = (prices: string) =>
    Number(bankedKWh) > 0 ? t('standings.afterBank', { prices }) : prices;
  const hasBank = Number(bankedKWh) + Number(opening.bankedKWh) > 0;
  const hasCredit = Number(credit) + Number(opening.credit) > 0;
  if (!tier && !peak && !hasBank && !hasCredit) return null;

  return (
    <Card testID="standings">
      {tier && (
        <ListRow
          icon="stats-chart-outline"
          title={
            tier.next
              ? t('standings.nextTier', { energy: billedKWhText(tier.next.inKWh) })
              : t('standings.lastTier')
          }
          subtitle={afterBank(
            t(tier.next ? 'standings.tierThen' : 'standings.tier', {
              tier: tier.number,
              price: price(tier.price),
              next: price(tier.next?.price ?? tier.price),
            }),
          )}
        />
      )}
      {peak && (
        <ListRow
          icon="speedometer-outline"
          title={t('standings.peak', { power: kWText(peak.kW) })}
          subtitle={t('standings.peakDetail', { date: dateText(peak.date, 'dayAndMonth') })}
        />
      )}
      {hasBank && (
        <ListRow
          look="chosen"
          icon="layers-outline"
          title={t('standings.bank', { energy: billedKWhText(bankedKWh) })}
          subtitle={t('standings.began', { opening: billedKWhText(opening.bankedKWh) })}
        />
      )}
      {hasCredit && (
        <ListRow
          look="chosen"
          icon="wallet-outline"
          title={t('standings.credit', { amount: moneyText(credit, currency) })}
          subtitle={t('standings.began', { opening: moneyText(opening.credit, currency) })}
        />
      )}
    </Card>
  );
}
