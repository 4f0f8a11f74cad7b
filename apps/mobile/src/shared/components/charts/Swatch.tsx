import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '@/lib/theme';
import { fillOf, type Look } from './looks';

export interface SwatchProps {
  color: ColorName;
  look?: Look;
}

export function Swatch({ color, look = 'measured' }: SwatchProps) {
  return <View style={[styles.swatch, fillOf(look, color, useColors())]} />;
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
