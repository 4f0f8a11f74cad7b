import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '@/lib/theme';

/** How strongly an estimated stretch is drawn. */
export const PALE_OPACITY = 0.4;

export interface SwatchProps {
  color: ColorName;
  /** Pale stands for estimated, and hollow for partly missing. */
  look?: 'solid' | 'pale' | 'hollow';
}

export function Swatch({ color, look = 'solid' }: SwatchProps) {
  const paint = useColors()[color];
  return (
    <View
      style={[
        styles.swatch,
        look === 'hollow' ? { borderColor: paint, borderWidth: 1.5 } : { backgroundColor: paint },
        look === 'pale' && styles.pale,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  pale: { opacity: PALE_OPACITY },
});
