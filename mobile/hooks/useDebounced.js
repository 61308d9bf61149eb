import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** `value`, once it has stood still for a moment. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
