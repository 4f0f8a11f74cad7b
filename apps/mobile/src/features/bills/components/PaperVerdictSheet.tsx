import type { PaperBill, PaperComparison } from '@smart-meter/core/api/bills';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { balanceText, isCredit, moneyText } from '@/lib/figures';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';
import { Sheet } from '@/shared/components/Sheet';
import { cycleText } from '../cycles';
import { useRemovePaperBill } from '../hooks/usePaperBills';
import { billedKWhText } from '../lines';

interface Props {
  meterId: string;
  currency: string;
  paper: PaperBill;
  /** Missing for someone who may not change it. */
  onEdit?: () => void;
  onClose: () => void;
}

/** Whether a paper bill agrees with the meter's, and if not, where the difference lies. */
export function PaperVerdictSheet({ meterId, currency, paper, onEdit, onClose }: Props) {
  const { t } = useTranslation('bills');
  const removal = useRemovePaperBill(meterId, paper.from);
  const { comparison, bankedKWh, credit } = paper;
  const cause = comparison?.cause ?? 'notCompared';
  const [removing, setRemoving] = useState(false);

  if (removing) {
    return (
      <ConfirmSheet
        visible
        danger
        title={t('paper.removeTitle')}
        message={t('paper.removeMessage')}
        confirmLabel={t('paper.remove')}
        loading={removal.isPending}
        error={removal.failure}
        onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
        onClose={() => setRemoving(false)}
      />
    );
  }
  return (
    <Sheet visible title={cycleText(paper)} onClose={onClose}>
      <Banner
        testID="paper-verdict"
        tone={cause === 'none' ? 'good' : comparison ? 'warning' : 'neutral'}
        title={t(`verdict.${cause}`)}
        message={t(`verdict.${cause}Advice`)}
      />
      {comparison && <Difference paper={paper} comparison={comparison} currency={currency} />}
      {bankedKWh !== null && (
        <FigureLine label={t('paper.bank')} value={billedKWhText(bankedKWh)} />
      )}
      {credit !== null && (
        <FigureLine label={t('paper.credit')} value={moneyText(credit, currency)} />
      )}
      {onEdit && (
        <Columns>
          <Button variant="secondary" label={t('paper.edit')} onPress={onEdit} />
          <Button variant="danger" label={t('paper.remove')} onPress={() => setRemoving(true)} />
        </Columns>
      )}
    </Sheet>
  );
}

/** From the meter's bill to the paper's, step by step. */
function Difference({
  paper,
  comparison,
  currency,
}: Pick<Props, 'paper' | 'currency'> & { comparison: PaperComparison }) {
  const { t } = useTranslation('bills');
  const signed = (amount: string) =>
    `${isCredit(amount) || Number(amount) === 0 ? '' : '+'}${moneyText(amount, currency)}`;
  const ownCycle = { from: comparison.billFrom, to: comparison.billTo };
  const energy = (['import', 'export'] as const).flatMap((side) => {
    const printed = paper[`${side}KWh`];
    if (printed === null) return [];
    const measured = billedKWhText(comparison[`${side}KWh`]);
    return t('difference.energyDetail', {
      side: t(side),
      printed: billedKWhText(printed),
      measured,
    });
  });
  const sameDates = ownCycle.from === paper.from && ownCycle.to === paper.to;
  return (
    <>
      <FigureLine label={t('difference.own')} value={balanceText(comparison.billTotal, currency)} />
      <View>
        <FigureLine label={t('difference.dates')} value={signed(comparison.dates)} />
        <Explanation>
          {sameDates
            ? t('difference.sameDates')
            : t('difference.otherDates', { cycle: cycleText(ownCycle) })}
        </Explanation>
      </View>
      {energy.length > 0 && (
        <View>
          <FigureLine label={t('difference.energy')} value={signed(comparison.energy)} />
          <Explanation>{energy.join('\n')}</Explanation>
        </View>
      )}
      <FigureLine
        label={t(energy.length > 0 ? 'difference.prices' : 'difference.rest')}
        value={signed(comparison.prices)}
      />
      <Divider />
      <FigureLine strong label={t('paper.one')} value={balanceText(paper.total ?? '0', currency)} />
      <CoverageNote coverage={comparison.coverage} />
    </>
  );
}
