import type { TariffPreview } from '@smart-meter/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cycleText } from '@/features/bills';
import { balanceText } from '@/lib/figures';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';
import { periodText, pricePairText } from '../../history';
import { Well } from './Well';

/** Of a long history, the entries around the new one. */
const NEIGHBOURS = 2;

export function ResultingHistory({ preview: { history, proposed } }: { preview: TariffPreview }) {
  const { t } = useTranslation('tariffs');
  const place = history.findIndex(({ isNew }) => isNew);
  const shown = history.slice(Math.max(0, place - NEIGHBOURS), place + NEIGHBOURS + 1);
  return (
    <Well testID="resulting-history" title={t('preview.history')}>
      {shown.map((entry) => (
        <View key={entry.effectiveFrom} testID="resulting-entry" style={styles.entry}>
          <View style={styles.texts}>
            <AppText variant="strong">{periodText(entry, entry === history[0])}</AppText>
            <Explanation>{pricePairText(entry, proposed.currency)}</Explanation>
          </View>
          {entry.isNew && <Badge tone="good" label={t('preview.new')} />}
        </View>
      ))}
      {shown.length < history.length && (
        <Explanation>
          {t('preview.otherEntries', { count: history.length - shown.length })}
        </Explanation>
      )}
    </Well>
  );
}

export function RepricedPeriods({ preview: { changes, proposed } }: { preview: TariffPreview }) {
  const { t } = useTranslation('tariffs');
  const money = (amount: string) => balanceText(amount, proposed.currency);
  const changeText = (before: string | null | undefined, after: string) =>
    before ? `${money(before)} → ${money(after)}` : money(after);
  return (
    <Well testID="repriced-periods" title={t('preview.repriced')}>
      {changes.length === 0 && <Explanation>{t('preview.nothingRepriced')}</Explanation>}
      {changes.map(({ before, after, ...period }) => (
        <View key={period.from}>
          <FigureLine label={cycleText(period)} value={changeText(before?.total, after.total)} />
          {after.savings !== null && (
            <Explanation>
              {t('preview.savings', { change: changeText(before?.savings, after.savings) })}
            </Explanation>
          )}
        </View>
      ))}
    </Well>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
});
