import { FailedState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** Stands in for a page of which nothing is known yet. */
export function PendingScreen({ title, error, onRetry }) {
  return (
    <Screen title={title}>
      {error ? (
        <FailedState error={error} onRetry={onRetry} />
      ) : (
        <>
          <Skeleton height={160} />
          <Skeleton width="70%" height={28} />
          <Skeleton width="40%" />
          <Skeleton height={80} />
        </>
      )}
    </Screen>
  );
}
