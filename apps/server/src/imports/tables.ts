export interface ImportRow {
  id: string;
  meterId: string;
  name: string | null;
  /** Its dates and totals as JSON, once it is applied. */
  contents: string | null;
  progress: number | null;
  appliedAt: number | null;
  /** Until it is applied. */
  expiresAt: number | null;
}

export interface ImportTables {
  imports: ImportRow;
  /** The gzipped file in parts, kept only until it is applied. */
  importFiles: { importId: string; part: number; bytes: Buffer };
}
