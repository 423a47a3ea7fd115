import { useEffect, useRef } from 'react';
import { announce } from '../../../shared/services/device/announce';
import { moveReaderTo } from '../../../shared/services/device/readerFocus';

/** Gives the ref for a step's heading. The screen reader moves to each new title, and then says the position. */
export function useHeadingFocus(title, position) {
  const heading = useRef(null);
  useEffect(() => {
    // An effect can run before its native view exists, and the focus would be lost.
    const timer = setTimeout(() => {
      if (heading.current) moveReaderTo(heading.current);
      announce(position);
    });
    return () => clearTimeout(timer);
  }, [title, position]);
  return heading;
}
