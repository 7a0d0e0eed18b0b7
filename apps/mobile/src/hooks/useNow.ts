import { useEffect, useState } from 'react';
import { useServerClock } from './useServerClock';

/** The server's time in epoch ms. Its caller re-renders at each tick, so keep the caller small. */
export function useNow(everyMs = 1000): number {
  const clock = useServerClock();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);

  return now;
}
