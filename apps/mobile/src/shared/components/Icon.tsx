import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors, type ColorName } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
