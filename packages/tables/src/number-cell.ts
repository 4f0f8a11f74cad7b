export type DecimalMark = '.' | ',';

export interface NumberCell {
  /** With its last mark read as the decimal mark, unless that mark comes twice. */
  value: number;
  /** The decimal mark that this cell has, or implies by its grouping. */
  mark?: DecimalMark;
  /** As in `1.234`, which is a thousand times as much where the decimal mark is the other one. */
  mayBeGrouped?: boolean;
  /** What is written beside the digits, such as `kWh` or `€`. */
  unit?: string;
}

const MAX_LENGTH = 48;
const PLAIN = /^-?\d+(?:[.,]\d+)?$/;
const ONE_GROUP = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const WRITTEN_WITH = {
  '.': /^[+-]?(?=.*\d)(\d{1,3}(,\d{2,3})*,\d{3}|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=.*\d)(\d{1,3}(\.\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};
const UNIT = /[km]?wh?$|[%€$£₹]/i;
const NO_VALUE = /^(|-+|–|—|#?n\/?a|n\/e|nan|null|none|unknown|unavailable)$/i;

export const isNoValue = (cell: string) => NO_VALUE.test(cell);

/** Reads `1234.5`, `1 234,5`, `1,234.5 W`, and the negative `−310`, `(310)` and `310-`. */
export function readNumberCell(cell: string): NumberCell | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  if (PLAIN.test(cell)) {
    const mark = cell.includes('.') ? '.' : cell.includes(',') ? ',' : undefined;
    const value = Number(mark === ',' ? cell.replace(',', '.') : cell);
    return { value, mark, mayBeGrouped: mark && ONE_GROUP.test(cell) };
  }

  const digits = cell
    .replace(UNIT, '')
    .replace(/^="(.*)"$/, '$1')
    .replace(/[\s'’]/g, '')
    .replace('−', '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  const mayBeGrouped = ONE_GROUP.test(digits);
  const marks: DecimalMark[] = mayBeGrouped && digits.includes(',') ? [','] : ['.', ','];
  const mark = marks.find((each) => WRITTEN_WITH[each].test(digits));
  if (!mark) return undefined;
  return {
    value: Number(digits.replaceAll(mark === ',' ? '.' : ',', '').replace(',', '.')),
    mark: /[.,]/.test(digits) ? mark : undefined,
    mayBeGrouped,
    unit: UNIT.exec(cell)?.[0],
  };
}
