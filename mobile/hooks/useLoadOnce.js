import { useState } from 'react';
import { SECOND } from '../../rules/time.js';

const RETRY_MS = 5 * SECOND;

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
