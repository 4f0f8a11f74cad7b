import type { Bill } from '@smart-meter/core/api/bills';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { balanceText, isCredit, moneyText } from '@/lib/figures';
import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { Explanation } from '@/shared/components/Explanation';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { cycleText } from '../cycles';

const FIRST_SHOWN = 4;

interface Props {
  /** Oldest first. */
  bills: readonly Bill[];
  onOpen: (bill: Bill) => void;
  /** Offered once all of `bills` are in view. */
  earlier: ReactNode;
}

/** Each bill as a bar: what was paid, and on top of it what solar took off. */
export function PastBillsCard({ bills, onOpen, earlier }: Props) {
  const { t } = useTranslation('bills');
  const [showsAll, setShowsAll] = useState(false);
  const shown = [...bills].reverse().slice(0, showsAll ? undefined : FIRST_SHOWN);
  const longest = Math.max(
    ...bills.flatMap((bill) => [
      Number(bill.total),
      Number(bill.savings),
      Number(bill.withoutSolar),
    ]),
  );
  return (
    <Card title={t('past.title')} testID="past-bills">
      {bills.length === 0 && <Explanation>{t('past.none')}</Explanation>}
      {bills.some(({ savings }) => savings !== null) && (
        <ChartLegend
          entries={[
            { label: t('past.toPay'), color: 'import' },
            { label: t('savings'), color: 'export' },
          ]}
        />
      )}
      {shown.map((bill) => (
        <PastBillRow key={bill.from} bill={bill} longest={longest} onPress={() => onOpen(bill)} />
      ))}
      {shown.length < bills.length ? (
        <Button
          compact
          variant="plain"
          label={t('past.all', { count: bills.length })}
          onPress={() => setShowsAll(true)}
        />
      ) : (
        earlier
      )}
    </Card>
  );
}

function PastBillRow({
  bill,
  longest,
  onPress,
}: {
  bill: Bill;
  longest: number;
  onPress: () => void;
}) {
  const { t } = useTranslation('bills');
  const styles = useStyles();
  const { total, savings, currency, coverage } = bill;
  const part = (amount: string | null, style: object) =>
    Number(amount) > 0 && (
      <View style={[styles.part, style, { width: `${(Number(amount) / longest) * 100}%` }]} />
    );
  const details = [
    savings !== null && t('past.saved', { amount: moneyText(savings, currency) }),
    coverage !== 'measured' && t(`past.coverage.${coverage}`),
  ].filter(Boolean);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="strong">{cycleText(bill)}</AppText>
          <AppText
            variant="strong"
            color={isCredit(total) ? 'exportText' : 'ink'}
            style={styles.amount}
          >
            {balanceText(total, currency)}
          </AppText>
        </View>
        <View style={styles.bar}>
          {part(total, styles.paid)}
          {part(savings, styles.saved)}
        </View>
        {details.length > 0 && <Explanation>{details.join(' · ')}</Explanation>}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  amount: { fontVariant: ['tabular-nums'] },
  bar: { height: 8, flexDirection: 'row', gap: 2 },
  part: { flexShrink: 1, minWidth: 4, borderRadius: radius.pill },
  paid: { backgroundColor: colors.import },
  saved: { backgroundColor: colors.export },
}));
