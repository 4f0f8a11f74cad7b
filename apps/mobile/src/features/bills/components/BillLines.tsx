import type { BillLine } from '@smart-meter/core/api/bills';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { isCredit, moneyText, sizeOf } from '@/lib/figures';
import { space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { useRoom } from '@/shared/hooks/useRoom';
import { nameOf, quantityOf, sectionsOf, termsOf } from '../lines';

interface Column {
  lines: readonly BillLine[];
  total: string;
}

interface Props extends Column {
  currency: string;
  withoutSolar?: Column;
  totalTestID?: string;
}

/** A bill as it is printed: charges under their headings, a rule, and the total. */
export function BillLines({ currency, withoutSolar, totalTestID, ...bill }: Props) {
  const { t } = useTranslation('bills');
  const styles = useStyles();
  const columns = withoutSolar ? [bill, withoutSolar] : [bill];
  const colorOf = (column: number) => (column === 0 ? 'ink' : 'muted');
  const titleOf = (column: number) => t(column === 0 ? 'columns.own' : 'columns.withoutSolar');

  return (
    <View style={styles.bill}>
      {withoutSolar && (
        <Row
          cells={columns.map((_, column) => (
            <AppText key={column} variant="label" color={colorOf(column)} style={styles.number}>
              {titleOf(column)}
            </AppText>
          ))}
        />
      )}
      {sectionsOf(columns.map(({ lines }) => lines)).map(({ section, rows }) => (
        <View key={section} style={styles.section}>
          <AppText variant="label" color="muted" style={styles.heading}>
            {t(`sections.${section}`)}
          </AppText>
          {rows.map(({ key, line, cells }) => (
            <Row
              key={key}
              testID="bill-line"
              title={nameOf(
                line,
                rows.map((row) => row.line),
              )}
              detail={termsOf(line, currency)}
              cells={cells.map((cell, column) => (
                <Amount
                  key={column}
                  color={colorOf(column)}
                  amount={moneyText(cell?.amount ?? '0', currency)}
                  detail={cell && quantityOf(cell)}
                  spokenAfter={column > 0 ? titleOf(column) : undefined}
                />
              ))}
            />
          ))}
        </View>
      ))}
      <View style={styles.total}>
        <Row
          isTotal
          title={t('total')}
          cells={columns.map(({ total }, column) => (
            <Amount
              key={column}
              isTotal
              testID={column === 0 ? totalTestID : 'total-without-solar'}
              color={isCredit(total) ? 'exportText' : colorOf(column)}
              amount={moneyText(sizeOf(total), currency)}
              detail={isCredit(total) ? t('inCredit') : undefined}
              spokenAfter={column > 0 ? titleOf(column) : undefined}
            />
          ))}
        />
      </View>
    </View>
  );
}

interface RowProps {
  title?: string;
  detail?: string;
  isTotal?: boolean;
  cells: ReactNode[];
  testID?: string;
}

function Row({ title, detail, isTotal, cells, testID }: RowProps) {
  const styles = useStyles();
  const { isStacked } = useRoom();
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={isStacked ? styles.wholeLine : styles.name}>
        {!!title && <AppText variant={isTotal ? 'heading' : 'body'}>{title}</AppText>}
        {!!detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {cells.map((cell, column) => (
        <View key={column} style={isStacked ? styles.stackedCell : styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
}

interface AmountProps {
  amount: string;
  detail?: string;
  color: 'ink' | 'muted' | 'exportText';
  isTotal?: boolean;
  /** The column's title, which a screen reader cannot see above it. */
  spokenAfter?: string;
  testID?: string;
}

function Amount({ amount, detail, color, isTotal, spokenAfter, testID }: AmountProps) {
  const styles = useStyles();
  return (
    <>
      <AppText
        testID={testID}
        {...(spokenAfter && Platform.OS !== 'web' && { 'aria-label': `${spokenAfter}: ${amount}` })}
        variant={isTotal ? 'heading' : 'strong'}
        color={color}
        style={styles.number}
      >
        {amount}
      </AppText>
      {!!detail && (
        <AppText variant="caption" color={isTotal ? color : 'muted'} style={styles.number}>
          {detail}
        </AppText>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bill: { gap: space.md },
  section: { gap: space.sm },
  heading: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  name: { flex: 1 },
  wholeLine: { width: '100%' },
  cell: { minWidth: 88 },
  // An amount too long for its half takes a line of its own, and is never broken.
  stackedCell: { flexGrow: 1, minWidth: '48%' },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  total: { paddingTop: space.md, borderTopWidth: 2, borderColor: colors.ink },
}));
