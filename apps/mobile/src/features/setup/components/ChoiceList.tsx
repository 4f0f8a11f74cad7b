import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';

export function ChoiceList({ children }: { children: ReactNode }) {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
