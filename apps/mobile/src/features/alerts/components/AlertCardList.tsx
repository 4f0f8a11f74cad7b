import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { ErrorState } from '@/shared/components/ErrorState';
import { ListCell } from '@/shared/components/ListCell';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { usePageContentStyle } from '@/shared/hooks/usePageContentStyle';

interface Props<Item> {
  query: UseQueryResult<Item[]>;
  header?: ReactNode;
  empty: ReactElement;
  renderCard: (item: Item) => ReactNode;
}

/** The rules' and the history's list, with its loading, error and empty states. */
export function AlertCardList<Item extends { id: string }>({
  query,
  header,
  empty,
  renderCard,
}: Props<Item>) {
  const { t } = useTranslation('alerts');
  const content = usePageContentStyle({ tab: true });
  const [refreshing, setRefreshing] = useState(false);
  const { data, error, refetch } = query;
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LoadingCards height={76} />
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.spaced}>{renderCard(item)}</View>}
      contentContainerStyle={content}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void refetch().then(() => setRefreshing(false));
      }}
      ListHeaderComponent={header ? <View style={styles.spaced}>{header}</View> : null}
      ListEmptyComponent={data ? empty : placeholder}
      ListFooterComponent={
        <AppText variant="caption" color="muted" center style={styles.note}>
          {t('late')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.md },
  note: { padding: space.md },
});
