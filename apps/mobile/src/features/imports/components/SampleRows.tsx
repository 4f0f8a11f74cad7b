import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

/** The file's header and first rows, as they are written. */
export function SampleRows({ rows }: { rows: string[][] }) {
  const { t } = useTranslation('imports');
  const [headers] = rows;
  if (!headers) return null;
  return (
    <Card title={t('questions.rows')}>
      <ScrollView
        horizontal
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={styles.table}
      >
        {headers.map((header, column) => (
          <View key={column} style={styles.column}>
            <AppText variant="label">{header || `#${column + 1}`}</AppText>
            {rows.slice(1).map((cells, row) => (
              <AppText key={row} variant="caption" color="muted" numberOfLines={1}>
                {cells[column] || '\u00a0'}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ table: { gap: space.lg }, column: { gap: space.xs } });
