import { View, type DimensionValue } from 'react-native';
import { radius as radii, useColors } from '@/lib/theme';

interface Props {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** Holds the place of what is loading. It stays still: only power moves in this app. */
export function Skeleton({ height, width, radius = radii.sm }: Props) {
  const colors = useColors();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.well }} />;
}
