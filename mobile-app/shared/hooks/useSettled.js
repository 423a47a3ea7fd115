import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value once it has stopped changing, so that typing makes one call and not one a key. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
