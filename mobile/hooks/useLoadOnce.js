import { useState } from 'react';
import { RETRY_MS } from '../config/retry';

/** The data of a query that seldom changes, asked for again until it has come. */
export function useLoadOnce(useQuery) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const { data } = useQuery(undefined, {
    pollingInterval: hasLoaded ? 0 : RETRY_MS,
    skipPollingIfUnfocused: true,
  });
  if (data && !hasLoaded) setHasLoaded(true);
  return data;
}
