import type { Bill } from '@smart-meter/core/api/bills';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { moneyText, savingsColor } from '@/lib/figures';
import { radius, space, themedStyles } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import { FigureLine } from '@/shared/components/FigureLine';
import { NoteLine } from '@/shared/components/NoteLine';
import { cycleText, daysOf } from '../cycles';
import { billedKWhText, coveredText } from '../lines';
import { BillLines } from './BillLines';

/** One whole bill, beside what it would have been without solar. */
export function BillStatement({ bill }: { bill: Bill }) {
  const { t } = useTranslation('bills');
  const styles = useStyles();
  const { currency, opening, running, savings, withoutSolar, linesWithoutSolar } = bill;
  const covered = coveredText(bill);
  const carried = [
    ['bank', opening.bankedKWh, bill.bankedKWh, billedKWhText] as const,
    [
      'credit',
      opening.credit,
      bill.credit,
      (amount: string) => moneyText(amount, currency),
    ] as const,
  ].filter(([, before, after]) => Number(before) + Number(after) > 0);

  return (
    <>
      <Card
        large
        testID="bill-statement"
        title={cycleText(bill)}
        action={
          <Badge
            tone={running ? 'info' : 'neutral'}
            label={running ? t('soFar') : t('days', { count: daysOf(bill) })}
          />
        }
      >
        <Columns>
          <Figure
            size="heading"
            mark="import"
            label={t('import')}
            value={billedKWhText(bill.importKWh)}
          />
          {Number(bill.exportKWh) > 0 && (
            <Figure
              size="heading"
              mark="export"
              label={t('export')}
              value={billedKWhText(bill.exportKWh)}
            />
          )}
        </Columns>
        {!!covered && <NoteLine icon="swap-horizontal-outline" text={covered} />}
        <Divider />
        <BillLines
          lines={bill.lines}
          total={bill.total}
          currency={currency}
          totalTestID="bill-total"
          withoutSolar={
            withoutSolar !== null && linesWithoutSolar
              ? { lines: linesWithoutSolar, total: withoutSolar }
              : undefined
          }
        />
        {savings !== null && (
          <View style={styles.savings}>
            <FigureLine
              strong
              testID="statement-savings"
              color={savingsColor(savings)}
              label={t('savings')}
              value={moneyText(savings, currency)}
            />
          </View>
        )}
        {running && <Explanation>{t('runningNote')}</Explanation>}
        <CoverageNote coverage={bill.coverage} />
        {bill.notes.map((note) => (
          <NoteLine key={note} icon="information-circle-outline" text={t(`notes.${note}`)} />
        ))}
      </Card>
      {carried.map(([kind, before, after, textOf]) => (
        <Card key={kind} title={t(`carried.${kind}`)}>
          <FigureLine label={t('carried.before')} value={textOf(before)} />
          <FigureLine label={t(running ? 'carried.now' : 'carried.after')} value={textOf(after)} />
        </Card>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  savings: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.exportTint },
}));
