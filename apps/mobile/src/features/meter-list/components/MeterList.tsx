import { FlashList } from '@shopify/flash-list';
import type { Meter } from '@smart-meter/core/api/meters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCell } from '@/shared/components/ListCell';
import { usePageContentStyle } from '@/shared/hooks/usePageContentStyle';
import { useMeterFilter } from '../hooks/useMeterFilter';
import { ListControls } from './ListControls';
import { MeterCard } from './MeterCard';

/** Fewer than these are taken in at a glance. */
const CONTROLS_FROM = 3;

const renderMeter = ({ item }: { item: Meter }) => <MeterCard meter={item} />;
const idOf = ({ id }: Meter) => id;
const fromTheTop = { disabled: true };

interface Props {
  meters: readonly Meter[];
  onRefresh: () => Promise<unknown>;
  /** Stands above the cards. */
  notice?: ReactElement;
}

export function MeterList({ meters, onRefresh, notice }: Props) {
  const { t } = useTranslation(['meterList', 'common']);
  const contentStyle = usePageContentStyle({ tab: true });
  const { shown, controls } = useMeterFilter(meters);
  const [refreshing, setRefreshing] = useState(false);
  const narrowed = controls.query !== '' || controls.filter !== 'all';
  return (
    <>
      {(meters.length >= CONTROLS_FROM || narrowed) && <ListControls {...controls} />}
      <FlashList
        testID="meter-list"
        data={shown}
        renderItem={renderMeter}
        keyExtractor={idOf}
        CellRendererComponent={ListCell}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={fromTheTop}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
        ListHeaderComponent={notice}
        ListEmptyComponent={
          controls.counts.all > 0 && controls.counts.offline === null ? (
            <EmptyState
              icon="cloud-offline-outline"
              title={t('unheard.title')}
              message={t('unheard.message')}
            />
          ) : controls.counts.all > 0 ? (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('allLive.title')}
              message={t('allLive.message')}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('common:noMatch.title')}
              message={t('common:noMatch.message')}
            />
          )
        }
      />
    </>
  );
}
