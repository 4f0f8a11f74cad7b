import { useWindowDimensions } from 'react-native';
import { column, MAX_FONT_SCALE, space } from '@/lib/theme';

/** The width of a card, and whether text of the user's size still fits in columns across it. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = Math.min(width, column.maxWidth) - 2 * space.xl;
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const room = cardWidth / textScale;
  return { cardWidth, textScale, isTight: room < 320, isStacked: room < 260 };
}
