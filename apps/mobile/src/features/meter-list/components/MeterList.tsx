import { FlashList } from '@shopify/flash-list';
import type { ListedMeter } from '@smart-meter/core/api/fleet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsOf } from '@/shared/components/AsOf';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { ListCell } from '@/shared/components/ListCell';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { usePageContentStyle } from '@/shared/hooks/usePageContentStyle';
import { useListView } from '../hooks/useListView';
import { useMeterPages } from '../hooks/useMeterPages';
import { ListControls } from './ListControls';
import { MeterCard } from './MeterCard';

const renderMeter = ({ item }: { item: ListedMeter }) => <MeterCard meter={item} />;
const idOf = ({ id }: ListedMeter) => id;
const fromTheTop = { disabled: true };

interface Props {
  /** Stands above the cards. */
  header?: ReactElement;
}

export function MeterList({ header }: Props) {
  const { t } = useTranslation(['meterList', 'common']);
  const contentStyle = usePageContentStyle({ tab: true });
  const { view, controls } = useListView();
  const { query, meters, counts, isFleet, readMore } = useMeterPages(view);
  const [refreshing, setRefreshing] = useState(false);
  const narrowed = controls.typed !== '' || Object.keys(view).length > 0 || query.isPlaceholderData;
  // The last view's cards stay while the next one loads, but its "nothing here" would mislead.
  const isKnown = counts && !query.isPlaceholderData;
  const askedView = JSON.stringify(view);
  const [shownView, setShownView] = useState(askedView);
  if (shownView !== askedView && !query.isPlaceholderData) setShownView(askedView);

  function renderEnd() {
    if (query.isError && (!counts || query.hasNextPage)) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (query.hasNextPage || (!isKnown && meters.length === 0)) return <LoadingCards count={1} />;
    if (meters.length > 0) return null;
    if (view.filter && counts?.all) {
      const empty = view.filter === 'offline' ? 'noneOffline' : 'noneNeedAttention';
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t(`${empty}.title`)}
          message={t(`${empty}.message`)}
        />
      );
    }
    return (
      <EmptyState
        icon="search"
        title={t('common:noMatch.title')}
        message={t('common:noMatch.message')}
      />
    );
  }

  return (
    <>
      {(narrowed || isFleet) && <ListControls {...controls} counts={counts} />}
      <FlashList
        // Another view starts at its top, and with new cells: recycled ones are read out of order.
        key={shownView}
        testID="meter-list"
        data={meters}
        renderItem={renderMeter}
        keyExtractor={idOf}
        CellRendererComponent={ListCell}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={fromTheTop}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={readMore}
        onEndReachedThreshold={2}
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void query.refetch().finally(() => setRefreshing(false));
        }}
        ListHeaderComponent={
          <>
            {header}
            {!query.isPlaceholderData && <AsOf query={query} />}
          </>
        }
        ListFooterComponent={renderEnd()}
      />
    </>
  );
}
