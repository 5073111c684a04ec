import { useEffect, useState } from 'react';
import { useAdapters } from './useAdapters';

/** Returns the time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = 15_000) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
