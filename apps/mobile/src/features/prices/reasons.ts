import { MONEY_REASONS, type Bucket } from '@smart-meter/core/api/energy';
import { i18n } from '@/lib/i18n';

/** Why the money of these buckets is not simply energy times a price, in sentences. */
export const reasonTexts = (buckets: readonly Pick<Bucket, 'reasons'>[]) =>
  MONEY_REASONS.filter((reason) => buckets.some(({ reasons }) => reasons?.includes(reason))).map(
    (reason) => i18n.t(`prices:reasons.${reason}`),
  );
