/** More different values than this are notes, and not names that tell rows apart. */
const MAX_LABELS = 32;

/** A column of a few names that come again and again, such as a register's or a unit. */
export class TextColumn {
  readonly labels: string[] = [];
  /** For each row, its place in `labels`. */
  readonly codes: Uint8Array;
  private length = 0;

  constructor(
    readonly header: string,
    readonly place: number,
    maxRows: number,
  ) {
    this.codes = new Uint8Array(maxRows);
  }

  get isFreeText() {
    return this.labels.length > MAX_LABELS;
  }

  add(cell: string) {
    if (this.isFreeText) return;
    const known = this.labels.indexOf(cell);
    this.codes[this.length++] = known < 0 ? this.labels.push(cell) - 1 : known;
  }
}
