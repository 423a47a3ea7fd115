import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value once it has stopped changing, so that typing makes one call and not one a key. */
export function useSettled(value, pauseMs = TYPING_PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
