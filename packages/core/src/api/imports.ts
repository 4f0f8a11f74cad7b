import * as z from 'zod';
import { idSchema, instantSchema, lineSchema } from './fields';

export const MAX_IMPORT_BYTES = 50_000_000;
/** Of numbers. With a row for each quantity, each label counts as one. */
export const MAX_IMPORT_COLUMNS = 100;
export const MAX_FILE_NAME_LENGTH = 120;

/** What a column can hold. `net` is positive when buying, and `net_reversed` when selling. */
export const columnRoleSchema = z.enum([
  'import',
  'export',
  'solar',
  'consumption',
  'net',
  'net_reversed',
  'ignore',
]);
export type ColumnRole = z.infer<typeof columnRoleSchema>;

export const importUnitSchema = z.enum(['kWh', 'Wh', 'MWh', 'kW', 'W']);
export type ImportUnit = z.infer<typeof importUnitSchema>;

export const questionKindSchema = z.enum([
  'date_order',
  'decimal_mark',
  'clock',
  'column',
  'unit',
  'counting',
  'had_solar',
  'connection',
]);
export type QuestionKind = z.infer<typeof questionKindSchema>;

export const importQuestionSchema = z.object({
  /** The key under which to answer. */
  id: z.string(),
  kind: questionKindSchema,
  /** What it is about, in the file's own text: a header, or a cell. */
  subject: z.string(),
  /** In English, for scripts. */
  text: z.string(),
  /** The answer is one `value`. `means` is the subject when read that way, where that helps. */
  options: z.array(z.object({ value: z.string(), means: z.string().optional() })),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const QUESTION_IDS = [
  ...questionKindSchema.exclude(['column']).options,
  ...Array.from({ length: MAX_IMPORT_COLUMNS }, (_, index) => `column_${index + 1}`),
];

/** The body of `…/preview` and `…/apply`: for each question's `id`, the chosen `value`. */
export const importAnswersSchema = z.strictObject(
  Object.fromEntries(QUESTION_IDS.map((id) => [id, z.string().max(400).optional()])),
);
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

/** Null for what the file lacks. */
export const importTotalsSchema = z.object({
  importWh: z.int().nullable(),
  exportWh: z.int().nullable(),
  solarWh: z.int().nullable(),
});
export type ImportTotals = z.infer<typeof importTotalsSchema>;

export const importSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  /** Local dates, `to` exclusive. These and the totals are null while a question is open. */
  from: z.iso.date().nullable(),
  to: z.iso.date().nullable(),
  totals: importTotalsSchema,
  /** Null until it is applied. */
  appliedAt: instantSchema.nullable(),
  /** From 0 to 1 while it is being applied. */
  progress: z.number().nullable(),
});
export type HistoryImport = z.infer<typeof importSchema>;

export const importPreviewSchema = importSchema.extend({
  format: z.enum(['table', 'nem12', 'green_button']),
  /** Those without an answer. An answer can raise another. */
  questions: z.array(importQuestionSchema),
  /** A table's header and first rows. */
  sample: z.array(z.array(z.string())),
  /** How each column, or each channel, was understood. */
  columns: z.array(z.object({ name: z.string(), role: columnRoleSchema })),
  /** Whether some rows are longer than an hour, so that they cannot be shown as hours. */
  isCoarse: z.boolean(),
  chart: z.object({
    step: z.enum(['day', 'month', 'year']),
    bars: z.array(importTotalsSchema.extend({ date: z.iso.date() })),
  }),
  /** Days of the file on which the meter measured, and on which an earlier file brought the same. */
  overlap: z.object({ measuredDays: z.int(), importedDays: z.int() }),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importQuerySchema = z.strictObject({
  name: lineSchema(MAX_FILE_NAME_LENGTH).optional(),
});
export const importParamsSchema = z.object({ id: idSchema, importId: idSchema });
