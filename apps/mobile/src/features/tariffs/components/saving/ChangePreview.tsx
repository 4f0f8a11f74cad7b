import type { TariffPreview } from '@smart-meter/core/api/tariffs';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateText } from '@/lib/dates';
import { space } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Explanation } from '@/shared/components/Explanation';
import { Skeleton } from '@/shared/components/Skeleton';
import { BillPreview } from './BillPreview';
import { RepricedPeriods, ResultingHistory } from './ResultingHistory';

interface Props {
  preview: UseQueryResult<TariffPreview>;
  showsHistory: boolean;
}

/** What saving would do: to the price history, to past periods and to a whole bill. */
export function ChangePreview({
  preview: { data, isError, isPlaceholderData },
  showsHistory,
}: Props) {
  const { t } = useTranslation('tariffs');
  if (!data)
    return isError ? <Explanation>{t('preview.failed')}</Explanation> : <Skeleton height={160} />;

  const dates = data.replaced.filter((date) => date !== 'start').map((date) => dateText(date));
  return (
    <View
      testID="change-preview"
      aria-busy={isPlaceholderData}
      style={[styles.parts, isPlaceholderData && styles.stale]}
    >
      {showsHistory && dates.length > 0 && (
        <Banner
          tone="warning"
          message={t('saving.replaces', { count: dates.length, date: dates[0] ?? '' })}
        />
      )}
      {showsHistory && <ResultingHistory preview={data} />}
      {showsHistory && <RepricedPeriods preview={data} />}
      <BillPreview preview={data} />
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm }, stale: { opacity: 0.5 } });
