import type { TariffPreview } from '@smart-meter/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { BillLines, cycleText } from '@/features/bills';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { balanceText, kWhText } from '@/lib/figures';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';
import { Well } from './Well';

/** The last whole bill at the new prices, to hold against the paper; until there is one, this month. */
export function BillPreview({ preview }: { preview: TariffPreview }) {
  const { t } = useTranslation('tariffs');
  const { lastBill, present, proposed, coverage } = preview;
  const asNow = (total: string | undefined) =>
    total !== undefined &&
    present &&
    t('preview.present', { total: balanceText(total, present.currency) });

  if (lastBill) {
    const bill = lastBill.atNewPrices;
    return (
      <Well testID="bill-preview" title={t('preview.lastBill', { cycle: cycleText(bill) })}>
        <BillLines
          lines={bill.lines}
          total={bill.total}
          currency={bill.currency}
          totalTestID="preview-total"
        />
        <Explanation>
          {[asNow(lastBill.present?.total), t('preview.compare')].filter(Boolean).join(' ')}
        </Explanation>
        <CoverageNote coverage={bill.coverage} />
      </Well>
    );
  }
  return (
    <Well testID="bill-preview" title={t('preview.month')}>
      {coverage === 'none' ? (
        <Explanation>{t('preview.noReadings')}</Explanation>
      ) : (
        <>
          <FigureLine
            strong
            testID="preview-total"
            label={t('preview.total')}
            value={balanceText(proposed.total, proposed.currency)}
          />
          <Explanation>
            {[
              t('preview.energy', {
                imported: kWhText(preview.importWh),
                exported: kWhText(preview.exportWh),
              }),
              asNow(present?.total),
              t('preview.noWholeBill'),
            ]
              .filter(Boolean)
              .join(' ')}
          </Explanation>
        </>
      )}
    </Well>
  );
}
