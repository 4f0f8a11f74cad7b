import { ErrorState } from './ErrorState';
import { LoadingCards } from './LoadingCards';
import { Page } from './Page';

type Queries = readonly { data: unknown; error: unknown; refetch: () => unknown }[];

/**
 * Stands in for a page whose queries are loading or have failed. It is no component, so that React
 * keeps the `Page` when the data comes, and does not mount a second one.
 */
export function pendingPage(header: { title: string; subtitle?: string }, queries: Queries) {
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
