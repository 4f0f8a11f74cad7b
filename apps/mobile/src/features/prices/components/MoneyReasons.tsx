import type { Bucket } from '@smart-meter/core/api/energy';
import { NoteLine } from '@/shared/components/NoteLine';
import { reasonTexts } from '../reasons';

/** Under a day's money. Takes the day's bucket, or its hours; nothing on an ordinary day. */
export function MoneyReasons({ buckets }: { buckets: readonly Pick<Bucket, 'reasons'>[] }) {
  const texts = reasonTexts(buckets);
  if (texts.length === 0) return null;
  return <NoteLine testID="money-reasons" icon="receipt-outline" text={texts.join(' ')} />;
}
