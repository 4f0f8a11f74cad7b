import { FileError, quoted } from './file-error';
import { type DecimalMark, isNoValue, readNumberCell } from './number-cell';

interface Example {
  cell: string;
  line: number;
}

/** A column's numbers. What is wrong with it counts only if its values are asked for. */
export class NumberColumn {
  /** For each decimal mark, a cell that can be read only with it. */
  readonly proofs: Partial<Record<DecimalMark, Example>> = {};
  /** A cell such as `1.234`, which does not tell its decimal mark. */
  doubt: Example | undefined;
  isEmpty = true;
  private readonly read: number[] = [];
  private readonly doubtfulRows: Record<DecimalMark, number[]> = { '.': [], ',': [] };
  private fault: FileError | undefined;
  private cellUnit: string | undefined;

  constructor(
    readonly header: string,
    /** Among all the file's columns, from 0. */
    readonly place: number,
    private readonly unitRowCell: string,
  ) {}

  /** From a row of units under the header, or from the cells. Empty if only the header can tell. */
  get unit() {
    return this.cellUnit ?? this.unitRowCell;
  }

  add(cell: string, line: number) {
    const number = this.witness(cell, line);
    if (number) this.isEmpty = false;
    else if (!isNoValue(cell)) {
      this.fault ??= FileError.at(line, `${quoted(cell)} is not a number`);
    }
    if (number?.mark && number.mayBeGrouped) {
      this.doubt ??= { cell, line };
      this.doubtfulRows[number.mark].push(this.read.length);
    }
    if (number?.unit && number.unit !== (this.cellUnit ??= number.unit)) {
      this.fault ??= FileError.at(
        line,
        `${quoted(cell)} is not in ${this.cellUnit} as those above`,
      );
    }
    this.read.push(number?.value ?? NaN);
  }

  /** Learns the decimal mark from a cell. A row of totals can tell it too. */
  witness(cell: string, line: number) {
    const number = readNumberCell(cell);
    if (number?.mark && !number.mayBeGrouped) this.proofs[number.mark] ??= { cell, line };
    return number;
  }

  /** One for each row, NaN where it has none. `tableMark` serves if this column proves no mark. */
  values(tableMark: DecimalMark | undefined) {
    const { fault, doubt, proofs } = this;
    if (fault) throw fault;
    const values = Float64Array.from(this.read);
    if (!doubt) return values;

    const mark = onlyMarkOf([proofs]) ?? tableMark;
    if (!mark) {
      const advice = 'Save the file without grouping, or with one decimal';
      const message = `${quoted(doubt.cell)} could have thousands or decimals. ${advice}`;
      throw FileError.at(doubt.line, message);
    }
    for (const row of this.doubtfulRows[mark === '.' ? ',' : '.']) {
      values[row] = Math.round((values[row] ?? NaN) * 1000);
    }
    return values;
  }
}

export function onlyMarkOf(proofs: NumberColumn['proofs'][]) {
  const proven = (['.', ','] as const).filter((mark) => proofs.some((each) => each[mark]));
  return proven.length === 1 ? proven[0] : undefined;
}
