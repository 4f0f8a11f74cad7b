import type { Bill } from '@smart-meter/core/api/bills';
import { useTranslation } from 'react-i18next';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { balanceText, isCredit, moneyText, savingsColor } from '@/lib/figures';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Figure } from '@/shared/components/Figure';
import { cycleText } from '../cycles';
import { rangeText } from '../forecast';
import { ForecastBar } from './ForecastBar';

interface Props {
  bill: Bill;
  daysLeft: number;
  onOpen: () => void;
}

/** Where this cycle stands, and where it is likely to end. */
export function RunningBillCard({ bill, daysLeft, onOpen }: Props) {
  const { t } = useTranslation('bills');
  const { forecast, total, savings, currency } = bill;
  const headline = forecast?.likely ?? total;
  return (
    <Card
      large
      testID="running-bill"
      title={cycleText(bill)}
      action={<Badge tone="neutral" label={t('daysLeft', { count: daysLeft })} />}
    >
      <Figure
        size="display"
        testID={forecast ? 'likely-total' : 'total-so-far'}
        label={t(forecast ? 'likely' : 'soFar')}
        value={balanceText(headline, currency)}
        color={isCredit(headline) ? 'exportText' : 'ink'}
        explanation={forecast ? rangeText(forecast, currency) : t('noForecast')}
      />
      {forecast && <ForecastBar soFar={total} forecast={forecast} />}
      <Columns minWidth={130}>
        {forecast && (
          <Figure
            testID="total-so-far"
            mark={isCredit(total) ? 'export' : 'import'}
            label={t('soFar')}
            value={balanceText(total, currency)}
          />
        )}
        {savings !== null && (
          <Figure
            testID="bill-savings"
            label={t('savingsSoFar')}
            color={savingsColor(savings)}
            value={moneyText(savings, currency)}
          />
        )}
      </Columns>
      <CoverageNote coverage={bill.coverage} />
      <Button
        compact
        variant="secondary"
        icon="receipt-outline"
        label={t('lineByLine')}
        onPress={onOpen}
      />
    </Card>
  );
}
