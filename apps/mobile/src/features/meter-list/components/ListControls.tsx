import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN } from '@/lib/figures';
import { space } from '@/lib/theme';
import { SearchField } from '@/shared/components/SearchField';
import { Segments } from '@/shared/components/Segments';
import type { MeterFilter } from '../hooks/useMeterFilter';

interface Props {
  query: string;
  onQuery: (query: string) => void;
  filter: MeterFilter;
  onFilter: (filter: MeterFilter) => void;
  counts: Record<MeterFilter, number | null>;
}

export function ListControls({ query, onQuery, filter, onFilter, counts }: Props) {
  const { t } = useTranslation('meterList');
  return (
    <View style={styles.controls}>
      <SearchField label={t('search')} value={query} onChangeText={onQuery} />
      <Segments
        label={t('filter.label')}
        options={(['all', 'offline'] as const).map((value) => ({
          value,
          label: t(`filter.${value}`, { total: counts[value] ?? UNKNOWN }),
        }))}
        value={filter}
        onChange={onFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.sm },
});
