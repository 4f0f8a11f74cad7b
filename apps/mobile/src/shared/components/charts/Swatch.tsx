import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '@/lib/theme';
import { fillOf, type Look } from './looks';

export interface SwatchProps {
  color: ColorName;
  look?: Look;
  /** For a tint that is too faint to see at this size. */
  outline?: ColorName;
}

export function Swatch({ color, look = 'measured', outline }: SwatchProps) {
  const colors = useColors();
  const border = outline && { borderWidth: 1, borderColor: colors[outline] };
  return <View style={[styles.swatch, fillOf(look, color, colors), border]} />;
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
