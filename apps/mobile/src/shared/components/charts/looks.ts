import type { Coverage, Marks } from '@smart-meter/core/api/energy';
import type { ViewStyle } from 'react-native';
import type { ColorName, Palette } from '@/lib/theme';

/** How far a figure can be trusted. Bars, curves and legends all draw these alike. */
export type Look = 'measured' | 'estimated' | 'partial' | 'imported' | 'suspect';

export interface Qualified extends Pick<Marks, 'suspect' | 'imported'> {
  coverage: Coverage;
}

/** The gravest of what qualifies a bucket. */
export function lookOf({ coverage, suspect, imported }: Qualified): Look {
  if (suspect) return 'suspect';
  if (coverage === 'partial' || coverage === 'estimated') return coverage;
  return imported ? 'imported' : 'measured';
}

const FAINT = '1F';
const PALE = '66';

/** Solid, pale, hollow, pale under a solid cap, or an empty dashed outline. */
export function fillOf(look: Look, color: ColorName, colors: Palette): ViewStyle {
  const paint = colors[color];
  switch (look) {
    case 'measured':
      return { backgroundColor: paint };
    case 'estimated':
      return { backgroundColor: paint + PALE };
    case 'partial':
      return { backgroundColor: paint + FAINT, borderColor: paint, borderWidth: 1.5 };
    case 'imported':
      return { backgroundColor: paint + PALE, borderTopColor: paint, borderTopWidth: 3 };
    case 'suspect':
      return {
        backgroundColor: colors.warningTint,
        borderColor: colors.warningText,
        borderWidth: 1.5,
        borderStyle: 'dashed',
      };
  }
}

export const STROKES: Record<Look, { opacity: number; dashes?: string }> = {
  measured: { opacity: 1 },
  estimated: { opacity: 0.4 },
  partial: { opacity: 0.4 },
  imported: { opacity: 0.8, dashes: '0.1 4' },
  suspect: { opacity: 0.6, dashes: '4 5' },
};
