import { useEffect } from 'react';
import { announce } from '../services/device/announce';

/** Has the screen reader say a text when it appears or changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
