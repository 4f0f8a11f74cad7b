import * as z from 'zod';
import { currencySchema } from '../money/currencies';
import { seriesNameSchema } from '../tariff/terms';
import { localDateSchema } from './energy';
import { instantSchema } from './fields';

/** `GET /meters/:id/prices`: one local day, today by default. 404 without a tariff. */
export const dayPricesQuerySchema = z.strictObject({ date: localDateSchema.optional() });

const priceSpanSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  /** The local date and times; `to` is `24:00` at the day's end. */
  date: z.iso.date(),
  from: z.string(),
  to: z.string(),
  /** Per kWh, before the tariff's `taxes`. With tiers, of the tier that the bill has reached. */
  importPrice: z.string(),
  exportPrice: z.string(),
  source: z.enum(['base', 'window', 'series']),
  /** Import against the base price; for a series, the cheapest and dearest third of the day's range. */
  level: z.enum(['low', 'normal', 'high']),
});
export type PriceSpan = z.infer<typeof priceSpanSchema>;

export const dayPricesSchema = z.object({
  currency: z.string(),
  date: z.iso.date(),
  /** The whole day, in order. */
  spans: z.array(priceSpanSchema),
  /** Both are null unless the date is today. `next` has the first other prices within a week. */
  now: priceSpanSchema.nullable(),
  next: priceSpanSchema.nullable(),
  /** From 1; null without tiers. */
  tier: z.int().nullable(),
  /** The tariff adds taxes to these prices. */
  beforeTax: z.boolean(),
  /** The tariff has a series, which lacks some of this day. */
  missingSeriesPrices: z.boolean(),
});
export type DayPrices = z.infer<typeof dayPricesSchema>;

export const MAX_SERIES_BYTES = 20_000_000;
export const MAX_OWN_SERIES = 10;

/** `GET /price-series` lists the caller's own and the operator's. */
export const priceSeriesSchema = z.object({
  name: z.string(),
  currency: z.string(),
  isOwn: z.boolean(),
  /** The start of its first price, and the end of its last. */
  start: instantSchema,
  end: instantSchema,
  updatedAt: instantSchema,
});
export type PriceSeries = z.infer<typeof priceSeriesSchema>;

/**
 * `PUT /price-series/:name` takes the file as its body (`text/csv`), and adds its prices to those
 * that the series has. `DELETE` is 409 while one of the caller's tariffs uses the series.
 */
export const seriesParamsSchema = z.object({ name: seriesNameSchema });
export const seriesUploadQuerySchema = z.strictObject({
  currency: currencySchema,
  /** For a file whose times have no offset. */
  timezone: z.string().max(64).optional(),
});

export const seriesUploadSchema = priceSeriesSchema.extend({
  /** What was read, per kWh, so that a wrong unit shows. */
  read: z.object({ prices: z.int(), lowest: z.string(), highest: z.string() }),
});
export type SeriesUpload = z.infer<typeof seriesUploadSchema>;

const placeSchema = z.object({ code: z.string(), name: z.string() });

/** `GET /holidays/places` */
export const holidayPlacesSchema = z.array(placeSchema.extend({ regions: z.array(placeSchema) }));
export type HolidayPlaces = z.infer<typeof holidayPlacesSchema>;

export const MAX_HOLIDAY_YEARS = 25;
const yearSchema = z.coerce.number().int().min(1970).max(2100);

/** `GET /holidays`: the public holidays of the years `fromYear` through `toYear`. */
export const holidaysQuerySchema = z
  .strictObject({
    country: z.string().max(8),
    region: z.string().max(16).optional(),
    fromYear: yearSchema,
    toYear: yearSchema,
  })
  .refine(({ fromYear, toYear }) => toYear >= fromYear && toYear - fromYear < MAX_HOLIDAY_YEARS, {
    path: ['toYear'],
    error: `expected 1 to ${MAX_HOLIDAY_YEARS} years`,
  });
export type HolidaysQuery = z.infer<typeof holidaysQuerySchema>;

export const holidaysSchema = z.array(z.object({ date: z.iso.date(), name: z.string() }));
export type Holidays = z.infer<typeof holidaysSchema>;
