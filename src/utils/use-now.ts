import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export const MINUTE_MS = 60_000;

/** The current time in milliseconds, renewed on each minute and on returning to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}
