import * as z from 'zod';

/** A day of every year, such as `04-01`. */
export const monthDaySchema = z
  .string()
  .refine(
    (text) => z.iso.date().safeParse(`2000-${text}`).success,
    'expected a month and day, such as 04-01',
  );

/** `to` is exclusive. Before `from`, the season wraps past New Year. */
export const seasonSchema = z
  .strictObject({ from: monthDaySchema, to: monthDaySchema })
  .refine(({ from, to }) => from !== to, 'ends when it starts; leave it out for the whole year');
export type Season = z.infer<typeof seasonSchema>;

/** No season is the whole year. */
export function isInSeason(season: Season | null | undefined, monthDay: string) {
  if (!season) return true;
  const { from, to } = season;
  return from < to ? from <= monthDay && monthDay < to : from <= monthDay || monthDay < to;
}

export const seasonsMeet = (one: Season | null | undefined, other: Season | null | undefined) =>
  !one || !other || isInSeason(one, other.from) || isInSeason(other, one.from);
