import { METER_FILTERS, METER_SORTS, type MeterPage } from '@smart-meter/core/api/fleet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { IconButton } from '@/shared/components/IconButton';
import { SearchField } from '@/shared/components/SearchField';
import { Segments } from '@/shared/components/Segments';
import { Sheet } from '@/shared/components/Sheet';
import type { ListControlsState } from '../hooks/useListView';

interface Props extends ListControlsState {
  counts: MeterPage['counts'] | undefined;
}

export function ListControls({ typed, setTyped, filter, setFilter, sort, setSort, counts }: Props) {
  const { t } = useTranslation('meterList');
  const [sorting, setSorting] = useState(false);
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField label={t('search')} value={typed} onChangeText={setTyped} />
        </View>
        <IconButton
          icon="swap-vertical"
          label={t('sort.button', { order: t(`sort.${sort}`) })}
          onPress={() => setSorting(true)}
        />
      </View>
      {/* With large text they scroll sideways, since three rows would leave no room for the cards. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.wide}
      >
        <Segments
          style={styles.segments}
          label={t('filter.label')}
          options={METER_FILTERS.map((value) => {
            const name = t(`filter.${value}`);
            return {
              value,
              label: counts ? t('filter.counted', { name, total: counts[value] }) : name,
            };
          })}
          value={filter}
          onChange={setFilter}
        />
      </ScrollView>
      <Sheet visible={sorting} title={t('sort.title')} onClose={() => setSorting(false)}>
        <ChoiceGroup
          label={t('sort.title')}
          options={METER_SORTS.map((value) => ({ value, title: t(`sort.${value}`) }))}
          value={sort}
          onChange={(chosen) => {
            setSort(chosen);
            setSorting(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flexGrow: 1 },
  segments: { flexGrow: 1, flexWrap: 'nowrap' },
  search: { flex: 1 },
});
