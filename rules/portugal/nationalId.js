import { withoutSpaces } from '../text.js';

/** A national id number as it is stored and compared, whatever its leading zeros; null if it is not one. */
export function tidyNationalId(text) {
  const significant = /^0*([1-9]\d{0,11})$/.exec(withoutSpaces(text))?.[1];
  return significant?.padStart(8, '0') ?? null;
}
