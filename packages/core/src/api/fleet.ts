import * as z from 'zod';
import { meterSchema } from './meters';

export const MAX_METERS_PER_PAGE = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SEARCH_LENGTH = 100;

/** `attention`: offline, or with an open finding. */
export const METER_FILTERS = ['all', 'attention', 'offline'] as const;
export type MeterFilter = (typeof METER_FILTERS)[number];

export const METER_SORTS = ['name', 'worst', 'newest', 'serial'] as const;
export type MeterSort = (typeof METER_SORTS)[number];

export const usualSortOf = (filter: MeterFilter): MeterSort =>
  filter === 'attention' ? 'worst' : 'name';

/** `GET /meters`. With `limit` it gives a page, and without it every meter. */
export const metersQuerySchema = z
  .strictObject({
    limit: z.coerce.number().int().min(1).max(MAX_METERS_PER_PAGE),
    offset: z.coerce.number().int().min(0),
    /** Every word must be in the name, the serial or the caller's note. */
    search: z.string().max(MAX_SEARCH_LENGTH),
    filter: z.enum(METER_FILTERS),
    sort: z.enum(METER_SORTS),
  })
  .partial()
  .refine((query) => query.limit !== undefined || Object.keys(query).length === 0, {
    path: ['limit'],
    error: 'needed with offset, search, filter and sort',
  });
export type MetersQuery = z.infer<typeof metersQuerySchema>;

/** `GET` and `PUT /meters/:id/note`. Only its writer sees it, and an empty one is none. */
export const noteSchema = z.strictObject({
  note: z
    .string()
    .trim()
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .refine((text) => [...text].length <= MAX_NOTE_LENGTH, `at most ${MAX_NOTE_LENGTH} characters`)
    .refine((text) => !/(?![\n\t])[\p{Cc}\p{Cs}]/u.test(text), 'must not hold control characters'),
});
export type Note = z.infer<typeof noteSchema>;

export const listedMeterSchema = meterSchema.extend({ note: z.string() });
export type ListedMeter = z.infer<typeof listedMeterSchema>;

export const meterPageSchema = z.object({
  meters: z.array(listedMeterSchema),
  /** How many match the search, under each filter. */
  counts: z.record(z.enum(METER_FILTERS), z.int()),
  /** Null on the last page. */
  nextOffset: z.int().nullable(),
});
export type MeterPage = z.infer<typeof meterPageSchema>;
