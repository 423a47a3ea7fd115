import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value once it has stopped changing, so that typing makes one call, not one for each key. */
export function useDebouncedValue(value, pauseMs = TYPING_PAUSE_MS) {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return debounced;
}
