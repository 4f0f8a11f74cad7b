/** Power is shown in kW with two decimals. */
export const DISPLAY_STEP_W = 10;

/** Halves round away from zero, so a flipped clamp shows the same digits. Never gives −0. */
export const roundForDisplay = (watts: number) =>
  Math.sign(watts) * Math.round(Math.abs(watts) / DISPLAY_STEP_W) * DISPLAY_STEP_W || 0;

/** With a true minus sign, and never "−0.00". */
export function formatFixed(value: number, decimals: number, decimalMark = '.') {
  const digits = Math.abs(value).toFixed(decimals);
  return (value < 0 && Number(digits) > 0 ? '−' : '') + digits.replace('.', decimalMark);
}

export interface KwFormat {
  /** Puts a plus sign on positive values. Negative ones always have their minus sign. */
  signed?: boolean;
  decimalMark?: string;
}

/** The digits of a power in kW, without the unit; a dash for a power that is not known. */
export function formatKw(watts: number | null, { signed, decimalMark }: KwFormat = {}) {
  if (watts === null) return '—';
  const rounded = roundForDisplay(watts);
  return (signed && rounded > 0 ? '+' : '') + formatFixed(rounded / 1000, 2, decimalMark);
}

/**
 * Rounds each part up or down so that the parts add up to `totalW`, which is already rounded.
 * The parts that plain rounding moved furthest give way first.
 */
export function roundToTotal(partsW: readonly number[], totalW: number): number[] {
  const parts = partsW.map((exact) => ({ exact, shown: roundForDisplay(exact) }));
  const missingW = parts.reduce((rest, part) => rest - part.shown, totalW);
  const stepW = Math.sign(missingW) * DISPLAY_STEP_W;
  const shortfall = (part: (typeof parts)[number]) => (part.exact - part.shown) * stepW;
  [...parts]
    .sort((a, b) => shortfall(b) - shortfall(a))
    .slice(0, Math.abs(missingW) / DISPLAY_STEP_W)
    .forEach((part) => (part.shown += stepW));
  return parts.map((part) => part.shown);
}
