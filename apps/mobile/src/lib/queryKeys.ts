export const queryKeys = {
  me: ['me'],
  meters: ['meters'],
  /** Every key about one meter starts with this, so that its data can be dropped at once. */
  meter: (meterId: string) => ['meter', meterId] as const,
  leftJoin: ['leftJoin'],
  alertRules: ['alertRules'],
  alertEvents: ['alertEvents'],
} as const;
