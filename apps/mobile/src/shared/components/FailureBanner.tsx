import { describeFailure } from '@/lib/failure';
import { Banner } from './Banner';

/** Says why a save failed, and takes no room while none has. */
export function FailureBanner({ error, onDismiss }: { error: unknown; onDismiss?: () => void }) {
  return error ? (
    <Banner tone="danger" message={describeFailure(error)} onDismiss={onDismiss} />
  ) : null;
}
