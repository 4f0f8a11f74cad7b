import type { ComponentProps } from 'react';
import { useRoom } from '@/shared/hooks/useRoom';
import { IconTile } from './IconTile';

/** The tile that leads a row of texts. It gives its room to large text, whose words would break. */
export function RowIcon(tile: ComponentProps<typeof IconTile>) {
  return useRoom().isStacked ? null : <IconTile {...tile} />;
}
