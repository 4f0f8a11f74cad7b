import { StyleSheet } from 'react-native';
import { PHASE_LETTER_SIZE } from '@/features/live/components/PhaseLetter';
import { space } from '@/lib/theme';

export const CHEVRON_SIZE = 14;

/** The header, the phases and the total share these columns. */
export const phaseColumns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lead: { width: PHASE_LETTER_SIZE + space.xs },
  cells: { flex: 1, flexDirection: 'row', gap: space.md },
  stackedCells: { flex: 1, gap: space.sm },
  solarW: { flex: 1 },
  // It also holds "import" or "export", and its bar needs room both ways.
  gridW: { flex: 1.7 },
  loadW: { flex: 1 },
  tail: { width: CHEVRON_SIZE },
});
