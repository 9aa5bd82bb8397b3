import { useEffect, useState } from 'react';

import { useServices } from './useAppScope';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the wall-clock time, updated often enough for ages that are shown in minutes. */
export function useCurrentTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return timeMs;
}
