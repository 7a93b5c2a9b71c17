import {useEffect, useState} from 'react';

const RESOLUTION_MS = 30_000;

function getRoundedTime(): number {
  return Math.floor(Date.now() / RESOLUTION_MS) * RESOLUTION_MS;
}

/**
 * Milliseconds since the epoch, for a text such as "4 min ago". The value is rounded
 * down, so that components that mounted at different times agree.
 */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(getRoundedTime);

  useEffect(() => {
    const nextTime = currentTime + RESOLUTION_MS;
    const timer = setTimeout(
      () => setCurrentTime(Math.max(nextTime, getRoundedTime())),
      nextTime - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [currentTime]);

  return currentTime;
}
