// The second tap of a double tap lands on whatever the first one brought under the finger: Submit in place of Next,
// or the next file's bin. Such a tap is ignored. Tapping one control again, as on a stepper, always counts.
export const SAME_GESTURE_MS = 500;
const SAME_SPOT_POINTS = 32;

let last = null;

/** Takes the press's native event, whose own time holds even when the first tap's work has delayed it. */
export function isStrayTap(control, { pageX, pageY, timestamp, timeStamp } = {}) {
  // A keyboard's or a screen reader's press has no place on the screen.
  if (!pageX && !pageY) return false;
  const at = timestamp ?? timeStamp;
  const isStray =
    last !== null &&
    last.control !== control &&
    at - last.at < SAME_GESTURE_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT_POINTS;
  // A stray tap prolongs the gesture, so that a trembling thumb's third tap is ignored too.
  last = isStray ? { ...last, at } : { control, at, pageX, pageY };
  return isStray;
}
