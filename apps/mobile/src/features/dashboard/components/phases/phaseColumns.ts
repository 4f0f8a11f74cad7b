import { hasSolar, type MeterKind } from '@smart-meter/core/meter';
import { StyleSheet } from 'react-native';
import { PHASE_LETTER_SIZE } from '@/features/live/components/PhaseLetter';
import type { Quantity } from '@/features/live/powerColors';
import { space } from '@/lib/theme';

export const CHEVRON_SIZE = 14;

/** The header and the phases share these columns. */
export const phaseColumns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lead: { width: PHASE_LETTER_SIZE + space.xs },
  cells: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  stackedCells: { gap: space.sm },
  narrow: { flex: 1 },
  wide: { flex: 1.7 },
  tail: { width: CHEVRON_SIZE },
});

/** The grid also holds "import" or "export", and its bar needs room both ways. */
export const columnOf = (kind: MeterKind, quantity: Quantity) =>
  hasSolar(kind) && quantity === 'gridW' ? phaseColumns.wide : phaseColumns.narrow;
