import { FileError, quoted } from './file-error';
import { type DecimalMark, isNoValue, readNumberCell } from './number-cell';

/** A column's numbers. What is wrong with it counts only if its values are asked for. */
export class NumberColumn {
  /** Known once a cell can be read only with it. */
  mark: DecimalMark | undefined;
  /** A cell such as `1.234`, which does not tell its decimal mark. */
  doubt: { cell: string; line: number } | undefined;
  isEmpty = true;
  private readonly read: Float64Array;
  private length = 0;
  private doubtfulRows: Record<DecimalMark, number[]> = { '.': [], ',': [] };
  private fault: FileError | undefined;
  private cellUnit: string | undefined;

  constructor(
    readonly header: string,
    /** Among all the file's columns, from 0. */
    readonly place: number,
    private readonly unitRowCell: string,
    maxRows: number,
  ) {
    this.read = new Float64Array(maxRows);
  }

  /** From a row of units under the header, or from the cells. Empty if only the header can tell. */
  get unit() {
    return this.cellUnit ?? this.unitRowCell;
  }

  add(cell: string, line: number) {
    const number = this.witness(cell, line);
    if (number) this.isEmpty = false;
    else if (!isNoValue(cell)) this.fault ??= FileError.at(line, `${quoted(cell)} is not a number`);
    if (number?.mark && number.mayBeGrouped && number.mark !== this.mark) {
      this.doubt ??= { cell, line };
      this.doubtfulRows[number.mark].push(this.length);
    }
    if (number?.unit && number.unit !== (this.cellUnit ??= number.unit)) {
      this.fault ??= FileError.at(
        line,
        `${quoted(cell)} is not in ${this.cellUnit} as those above`,
      );
    }
    this.read[this.length++] = number?.value ?? NaN;
  }

  /** Learns the decimal mark from a cell. A row of totals can tell it too. */
  witness(cell: string, line: number) {
    const number = readNumberCell(cell);
    if (number?.mark && !number.mayBeGrouped && number.mark !== (this.mark ??= number.mark)) {
      this.fault ??= FileError.at(
        line,
        `${quoted(cell)} has another decimal mark than those above`,
      );
    }
    return number;
  }

  /** One for each row, NaN where it has none. `tableMark` serves if this column shows no mark. */
  values(tableMark: DecimalMark | undefined) {
    const { fault, doubt, read, mark = tableMark } = this;
    if (fault) throw fault;
    if (doubt && !mark) {
      const advice = 'Save the file without grouping, or with one decimal';
      const message = `${quoted(doubt.cell)} could have thousands or decimals. ${advice}`;
      throw FileError.at(doubt.line, message);
    }
    for (const row of this.doubtfulRows[mark === '.' ? ',' : '.']) {
      read[row] = Math.round((read[row] ?? NaN) * 1000);
    }
    this.doubtfulRows = { '.': [], ',': [] };
    return read.subarray(0, this.length);
  }
}
