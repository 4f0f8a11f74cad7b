import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { searchOptions, type PickerOption } from '@/lib/searchOptions';
import { space } from '@/lib/theme';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListCell } from './ListCell';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';

export interface OptionListProps<Value extends string> {
  searchLabel: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string>({
  searchLabel,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <FlashList
        CellRendererComponent={ListCell}
        data={searchOptions(options, query, value)}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              title={item.label}
              subtitle={item.detail}
              right={item.value === value && <Icon name="checkmark" color="exportText" />}
              onPress={() => onSelect(item.value)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });
