import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useColors } from '@/lib/theme';
import { AppText } from './AppText';

export function Waiting({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
});
