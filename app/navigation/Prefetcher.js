import { useEffect, useState } from 'react';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { useScreens } from './useScreens';

const START_DELAY_MS = 500;

/** Once the first screen is drawn, loads the code and data that must be there when offline. */
export function Prefetcher() {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useScreens(isStarted);
  useOfflinePrefetch(isStarted);
  return null;
}
