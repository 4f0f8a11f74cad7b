import { StyleSheet, View } from 'react-native';
import { TAP_SIZE, useColors, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  color?: ColorName;
  tint?: ColorName;
  size?: number;
}

export function IconTile({ name, color = 'ink', tint = 'well', size = TAP_SIZE }: Props) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[tint] }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
