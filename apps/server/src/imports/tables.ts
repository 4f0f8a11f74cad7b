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
  /** Gzipped and in parts, kept only until it is applied. */
  importDrafts: { importId: string; part: number; bytes: Buffer };
}
