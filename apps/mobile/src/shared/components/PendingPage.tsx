import { ErrorState } from './ErrorState';
import { LoadingCards } from './LoadingCards';
import { Page } from './Page';

interface Props {
  title: string;
  subtitle?: string;
  /** The calls that the real page waits for. */
  queries: readonly { data: unknown; error: unknown; refetch: () => unknown }[];
}

/** Stands in for a page whose data is loading or could not be loaded. */
export function PendingPage({ queries, ...header }: Props) {
  const error = queries.find((query) => !query.data && query.error)?.error;
  return (
    <Page {...header}>
      {error ? (
        <ErrorState error={error} onRetry={() => queries.forEach((query) => query.refetch())} />
      ) : (
        <LoadingCards count={2} height={280} />
      )}
    </Page>
  );
}
