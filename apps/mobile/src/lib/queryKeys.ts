type MeterSubject =
  | 'record'
  | 'note'
  | 'members'
  | 'openCode'
  | 'issuedCode'
  | 'recent'
  | 'buckets'
  | 'summary'
  | 'typicalDay'
  | 'insights'
  | 'phases'
  | 'imports'
  | 'importProgress'
  | 'corrections'
  | 'erasurePreview'
  | 'tariffs'
  | 'tariffPreview'
  | 'prices'
  | 'bills'
  | 'paperBills'
  | 'whatIf'
  | 'health'
  | 'findings'
  | 'solar'
  | 'supply'
  | 'commissioning';

const meter = (meterId: string) => ['meter', meterId] as const;

export const queryKeys = {
  me: ['me'],
  keys: ['keys'],
  /** Every meter at once, for pickers. The list's pages start with this key too. */
  meters: ['meters'],
  meterPages: (view: object = {}) => ['meters', 'pages', view] as const,
  leftJoin: ['leftJoin'],
  leftJoinOutcome: (sentAtMs?: number) => ['leftJoin', sentAtMs] as const,
  handovers: ['handovers'],
  alertSettings: ['alertSettings'],
  alertRules: ['alertRules'],
  alertEvents: ['alertEvents'],
  notificationPermission: ['notificationPermission'],
  priceSeries: ['priceSeries'],
  holidays: (query: unknown) => ['holidays', query] as const,
  everyMeter: ['meter'],
  /** Every key about one meter starts with this, so that its data can be dropped at once. */
  meter,
  ofMeter: (meterId: string, subject: MeterSubject, ...params: unknown[]) =>
    [...meter(meterId), subject, ...params] as const,
} as const;
