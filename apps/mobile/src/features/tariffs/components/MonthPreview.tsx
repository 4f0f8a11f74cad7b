import type { Bill, TariffInput, TariffPreview } from '@smart-meter/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';
import { balanceText, isCredit, kWhText, moneyText, sizeOf } from '@/lib/figures';
import { radius, space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { useTariffPreview } from '../hooks/useTariffPreview';

/** What this month would cost if the change were saved. */
export function MonthPreview({ meterId, input }: { meterId: string; input: TariffInput }) {
  const { t } = useTranslation('tariffs');
  const styles = useStyles();
  const { data, isError, isPlaceholderData } = useTariffPreview(meterId, input);
  return (
    <View
      testID="month-preview"
      aria-live="polite"
      aria-busy={!data || isPlaceholderData}
      style={styles.preview}
    >
      <AppText variant="label" color="muted">
        {t('preview.title')}
      </AppText>
      {!data && <Explanation>{t(isError ? 'preview.failed' : 'preview.loading')}</Explanation>}
      {data?.coverage === 'none' && <Explanation>{t('preview.noReadings')}</Explanation>}
      {data && data.coverage !== 'none' && <BillLines preview={data} />}
    </View>
  );
}

function BillLines({ preview }: { preview: TariffPreview }) {
  const { t } = useTranslation(['tariffs', 'energy']);
  const { proposed, present, atNewPrices } = preview;
  const money = (amount: string) => moneyText(amount, proposed.currency);
  const total = (bill: Bill) => ({ total: balanceText(bill.total, bill.currency) });
  const comparisons = [
    present && t('preview.present', total(present)),
    atNewPrices.total !== proposed.total && t('preview.atNewPrices', total(atNewPrices)),
  ].filter(Boolean);
  return (
    <>
      <FigureLine
        label={t('preview.cost', { energy: kWhText(preview.importWh) })}
        value={money(proposed.cost)}
      />
      {Number(proposed.standingCharge) > 0 && (
        <FigureLine label={t('energy:standingCharge')} value={money(proposed.standingCharge)} />
      )}
      {preview.exportWh > 0 && (
        <FigureLine
          label={t('preview.earnings', { energy: kWhText(preview.exportWh) })}
          value={money(`-${proposed.earnings}`)}
        />
      )}
      <FigureLine
        strong
        testID="preview-total"
        label={t(isCredit(proposed.total) ? 'preview.credit' : 'preview.total')}
        value={money(sizeOf(proposed.total))}
      />
      {comparisons.length > 0 && <Explanation>{comparisons.join(' ')}</Explanation>}
      <CoverageNote coverage={preview.coverage} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));
